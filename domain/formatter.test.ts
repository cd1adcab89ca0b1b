import * as fc from 'fast-check'

import { createFormatter } from './formatter'
import { parseDecimal } from './parseDecimal'

const usFormatter = createFormatter({
  unitSystem: 'us',
  languageTag: 'en-US',
  decimalSeparator: '.',
  currencyCode: 'USD',
})
const metricFormatter = createFormatter({
  unitSystem: 'metric',
  languageTag: 'de-DE',
  decimalSeparator: ',',
  currencyCode: 'EUR',
})

it.each([
  [0, '0.00'],
  [0.4992, '0.50'],
  [0.020025, '0.020'],
  [0.0999, '0.10'],
  [12, '12.00'],
])('formats %d lb N as %s', (rate, expectedText) => {
  expect(usFormatter.formatNitrogen(rate)).toBe(expectedText)
})

it.each([
  [0.0611, '0.0611'],
  [1.125, '1.125'],
  [4.347826, '4.35'],
  [39.0625, '39.06'],
  [0.00123456, '0.00123'],
  [1250.5, '1,250.5'],
  [-2, '−2'],
  [-1e-12, '0'],
])('formats the number %d as %s', (value, expectedText) => {
  expect(usFormatter.formatNumber(value)).toBe(expectedText)
})

it('shows 1 lb N per 1,000 sq ft as 4.88 g per m²', () => {
  expect(metricFormatter.formatNitrogen(1)).toBe('4,88')
})

it.each([
  [5000, 'area', '465 m²'],
  [3.5, 'height', '88,9 mm'],
  [1, 'carrier', '4,07 L / 100 m²'],
  [10, 'density', '1,2 kg / L'],
])('formats %d as a metric %s', (value, measureName, expectedText) => {
  expect(metricFormatter.formatMeasure(value, measureName)).toBe(expectedText)
})

it('keeps the entered unit of a product rate in metric', () => {
  expect(metricFormatter.formatProductRate(2, 'fl_oz')).toBe('2,15 fl oz')
})

it('shows more decimals for a unit cost below 0.10', () => {
  expect(usFormatter.formatUnitCost(0.0034, 'g')).toBe('$0.0034 / g')
})

it.each([usFormatter, metricFormatter])(
  'prints numbers that parse back in $languageTag',
  (formatter) => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 99_999 }),
        fc.integer({ min: -4, max: 3 }),
        (digits, exponent) => {
          const value = Number(`${digits}e${exponent}`)
          const text = formatter.formatNumber(value)
          expect(parseDecimal(text, formatter.decimalSeparator)).toBe(value)
        },
      ),
      { seed: 1 },
    )
  },
)
