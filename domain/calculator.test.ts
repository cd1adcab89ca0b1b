import * as fc from 'fast-check'

import {
  calculateGranularAmount,
  calculateLiquidMix,
  calculateProductAmount,
  calculateTankLoads,
  countPackagesToBuy,
} from './calculator'
import { calculateNitrogenRate } from './nitrogen'
import { UNITS } from './units'

describe('calculateGranularAmount', () => {
  it.each([
    { source: 'Nebraska Extension', nPct: 28, areaSqFt: 1000, publishedLb: 3.57, tolerance: 0.005 },
    { source: 'Nebraska Extension', nPct: 28, areaSqFt: 6000, publishedLb: 21.42, tolerance: 0.01 },
    { source: 'Country Gardener', nPct: 20, areaSqFt: 1000, publishedLb: 5, tolerance: 0.005 },
    { source: 'Country Gardener', nPct: 20, areaSqFt: 12_000, publishedLb: 60, tolerance: 0.005 },
  ])(
    'gives the $publishedLb lb that $source publishes for $areaSqFt sq ft',
    ({ nPct, areaSqFt, publishedLb, tolerance }) => {
      const amountLb = calculateGranularAmount({ targetNLbPer1k: 1, nPct, areaSqFt })

      expect(Math.abs(amountLb - publishedLb)).toBeLessThanOrEqual(tolerance)
    },
  )

  it('throws when nPct is 0', () => {
    expect(() => calculateGranularAmount({ targetNLbPer1k: 1, nPct: 0, areaSqFt: 1000 })).toThrow(
      'nPct must be greater than 0, received 0',
    )
  })
})

it('gives the 28.8 oz that GroMax publishes for 6 oz per 1,000 on 4,800 sq ft', () => {
  const mix = calculateLiquidMix({ ratePer1k: 6, carrierGalPer1k: 1, areaSqFt: 4800 })

  expect(mix.productAmount).toBeCloseTo(28.8)
})

it('returns the target N when a calculated amount is logged', () => {
  const createNumber = (min, max) => fc.double({ min, max, noNaN: true })
  const inputs = fc.record({
    quantity: createNumber(0.01, 5),
    nPct: createNumber(0.1, 100),
    areaSqFt: createNumber(1, 100_000_000),
    densityLbPerGal: createNumber(4, 20),
    unit: fc.constantFrom(...UNITS),
  })

  fc.assert(
    fc.property(inputs, (input) => {
      const amount = calculateProductAmount({ ...input, quantityMode: 'targetN' })

      expect(calculateNitrogenRate({ ...input, amount })).toBeCloseTo(input.quantity, 9)
    }),
    { seed: 20_270_911, numRuns: 500 },
  )
})

describe('calculateTankLoads', () => {
  const SPRAYER = { ratePer1k: 2, carrierGalPer1k: 1, tankSizeGal: 4 }

  it('gives the 8 oz for 4,000 sq ft that Obsessed Lawn publishes for a 4 gal tank', () => {
    const { fullTank } = calculateTankLoads({ ...SPRAYER, areaSqFt: 4000 })

    expect(fullTank).toEqual({ waterGal: 4, areaSqFt: 4000, productAmount: 8 })
  })

  it('puts the remainder in a partial tank', () => {
    expect(calculateTankLoads({ ...SPRAYER, areaSqFt: 9000 })).toMatchObject({
      fullTankCount: 2,
      partialTank: { waterGal: 1, areaSqFt: 1000, productAmount: 2 },
    })
  })

  it('does not turn floating-point error into a partial tank', () => {
    const input = { ratePer1k: 1, carrierGalPer1k: 0.7, tankSizeGal: 2.1, areaSqFt: 3000 }

    expect(calculateTankLoads(input)).toMatchObject({ fullTankCount: 1, partialTank: null })
  })
})

it.each([
  [60, 0, 2],
  [60, 10, 1],
  [60, 60, 0],
  [50, -20, 1],
])('for %d lb with %d on hand, buys %d packages of 50', (amount, onHand, expectedCount) => {
  expect(countPackagesToBuy({ amount, onHand, packageSize: 50 })).toBe(expectedCount)
})
