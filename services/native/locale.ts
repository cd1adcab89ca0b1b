import { getCalendars, getLocales } from 'expo-localization'

import type { DeviceLocale } from '../locale'

const LETTER_PAPER_REGIONS = ['US', 'CA', 'MX', 'PR', 'PH', 'CL', 'CO', 'CR', 'GT', 'PA', 'VE']

export function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales()
  const [calendar] = getCalendars()
  const regionCode = locale.regionCode ?? 'US'
  const usesUsUnits = locale.measurementSystem
    ? locale.measurementSystem === 'us'
    : regionCode === 'US'
  return {
    languageTag: locale.languageTag,
    defaultUnitSystem: usesUsUnits ? 'us' : 'metric',
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    currencyCode: locale.currencyCode ?? 'USD',
    // expo-localization numbers Sunday as 1.
    firstWeekday: (calendar.firstWeekday ?? 1) - 1,
    paperSize: LETTER_PAPER_REGIONS.includes(regionCode) ? 'letter' : 'a4',
  }
}
