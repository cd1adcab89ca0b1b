import { US_LOCALE } from '@/dev/locales'

import { createFormatter } from './formatter'
import { formatSmallAmount } from './smallAmount'

const formatter = createFormatter({ ...US_LOCALE, unitSystem: 'us' })

it.each([
  [1.5, 'fl_oz', '44.4 ml or 9 tsp'],
  [2.5, 'ml', '0.507 tsp'],
  [0.113, 'oz', '3.2 g'],
  [3.2, 'g', null],
  [8, 'fl_oz', null],
])('formats %d %s as %s', (amount, unit, expectedText) => {
  expect(formatSmallAmount(amount, unit, formatter)).toBe(expectedText)
})
