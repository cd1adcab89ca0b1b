import * as fc from 'fast-check'

import { convertAmount, getConvertibleUnits, UNITS } from './units'

it.each([
  [1, 'lb', 'oz', 16],
  [1, 'gal', 'fl_oz', 128],
  [1, 'kg', 'g', 1000],
  [1, 'l', 'ml', 1000],
  [1, 'lb', 'g', 453.59237],
  [1, 'gal', 'l', 3.785411784],
])('converts %d %s to %s', (amount, fromUnit, toUnit, expectedAmount) => {
  expect(convertAmount({ amount, fromUnit, toUnit })).toBeCloseTo(expectedAmount, 9)
})

it('converts 0.113 oz to the 3.2 g of the Celsius backpack sprayer chart', () => {
  expect(convertAmount({ amount: 0.113, fromUnit: 'oz', toUnit: 'g' })).toBeCloseTo(3.2, 1)
})

it.each([undefined, null, 0])(
  'returns null from fl oz to oz when the density is %s',
  (densityLbPerGal) => {
    expect(
      convertAmount({ amount: 1, fromUnit: 'fl_oz', toUnit: 'oz', densityLbPerGal }),
    ).toBeNull()
  },
)

it('converts a volume to a weight through the density', () => {
  expect(
    convertAmount({ amount: 64, fromUnit: 'fl_oz', toUnit: 'lb', densityLbPerGal: 10.68 }),
  ).toBeCloseTo(5.34, 9)
})

it('offers only the same dimension without a density', () => {
  expect(getConvertibleUnits('gal')).toEqual(['fl_oz', 'gal', 'ml', 'l'])
})

it('offers all eight units with a density', () => {
  expect(getConvertibleUnits('gal', 10)).toHaveLength(8)
})

it('gives the same amount directly and through any third unit', () => {
  const unit = fc.constantFrom(...UNITS)
  const amount = fc.double({ min: 0.001, max: 1e7, noNaN: true })
  const density = fc.double({ min: 4, max: 20, noNaN: true })

  fc.assert(
    fc.property(
      amount,
      density,
      unit,
      unit,
      unit,
      (amount, densityLbPerGal, fromUnit, viaUnit, toUnit) => {
        const intermediateAmount = convertAmount({
          amount,
          fromUnit,
          toUnit: viaUnit,
          densityLbPerGal,
        })
        const indirectAmount = convertAmount({
          amount: intermediateAmount,
          fromUnit: viaUnit,
          toUnit,
          densityLbPerGal,
        })
        expect(
          indirectAmount / convertAmount({ amount, fromUnit, toUnit, densityLbPerGal }),
        ).toBeCloseTo(1, 12)
      },
    ),
    { seed: 1 },
  )
})
