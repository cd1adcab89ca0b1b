import { getCalendars, getLocales } from 'expo-localization'

import { readDeviceLocale } from './locale'

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }))

function mockLocalization(locale, firstWeekday = null) {
  const nullFields = {
    regionCode: null,
    measurementSystem: null,
    decimalSeparator: null,
    currencyCode: null,
  }
  getLocales.mockReturnValue([{ languageTag: 'en', ...nullFields, ...locale }])
  getCalendars.mockReturnValue([{ firstWeekday }])
}

it('uses US values for every field that the system leaves null', () => {
  mockLocalization({})

  expect(readDeviceLocale()).toEqual({
    languageTag: 'en',
    defaultUnitSystem: 'us',
    decimalSeparator: '.',
    currencyCode: 'USD',
    firstWeekday: 0,
    paperSize: 'letter',
  })
})

it('maps the UK measurement system to metric', () => {
  mockLocalization({ regionCode: 'GB', measurementSystem: 'uk' })

  expect(readDeviceLocale().defaultUnitSystem).toBe('metric')
})

it.each([
  ['CA', 'letter'],
  ['DE', 'a4'],
])('uses the paper size of region %s', (regionCode, expectedSize) => {
  mockLocalization({ regionCode })

  expect(readDeviceLocale().paperSize).toBe(expectedSize)
})

it('numbers Monday as 1', () => {
  mockLocalization({}, 2)

  expect(readDeviceLocale().firstWeekday).toBe(1)
})
