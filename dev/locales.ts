import type { DeviceLocale } from '@/services/locale'

export const US_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  defaultUnitSystem: 'us',
  decimalSeparator: '.',
  currencyCode: 'USD',
  firstWeekday: 0,
  paperSize: 'letter',
}

export const GERMAN_LOCALE: DeviceLocale = {
  languageTag: 'de-DE',
  defaultUnitSystem: 'metric',
  decimalSeparator: ',',
  currencyCode: 'EUR',
  firstWeekday: 1,
  paperSize: 'a4',
}
