import { createSeasonSummary, createUncountedApplication } from '@/test/createSeasonSummary'
import { createApplication } from '@/test/factories'

import { calculateSeasonFigures } from './seasonFigures'

function calculateFigures(...applications) {
  return calculateSeasonFigures(applications, createSeasonSummary(applications))
}

const closeFigure = (value, omittedCount = 0) => ({ value: expect.closeTo(value, 2), omittedCount })

// Source: https://paperzz.com/doc/8583758/another-set-of-calculations-for-fertilizer
it('gives the published 7.2 lb N, 0.6 lb P and 2.4 lb K for 30 lb of 24-2-8', () => {
  const areas = { areaSqFt: 1000, propertyAreaSqFt: 1000 }
  const application = createApplication({ amount: 30, nPct: 24, pPct: 2, kPct: 8, ...areas })

  expect(calculateFigures(application)).toMatchObject({
    nitrogenLb: closeFigure(7.2),
    phosphateLbPer1k: closeFigure(0.6),
    potashLbPer1k: closeFigure(2.4),
  })
})

// Source: https://www.everydaybudd.com/tools/agriculture-farming/fertilizer-cost-per-nutrient-unit
it('gives the published 0.54 per lb N for 2,000 lb of urea at 500', () => {
  const urea = createApplication({ amount: 2000, nPct: 46, cost: 500 })

  expect(calculateFigures(urea).costPerLbN).toEqual(closeFigure(0.54))
})

it('weights potash by area', () => {
  const application = createApplication({ amount: 10, kPct: 10, areaSqFt: 2500 })

  expect(calculateFigures(application).potashLbPer1k).toEqual(closeFigure(0.2))
})

it('counts the potash of a product without nitrogen', () => {
  const application = createApplication({ amount: 10, nPct: 0, kPct: 50 })

  expect(calculateFigures(application).potashLbPer1k).toEqual(closeFigure(1))
})

it('returns null, not 0, when the only potash is in a liquid without a density', () => {
  const figures = calculateFigures(
    createApplication({ kPct: 0 }),
    createUncountedApplication({ kPct: 1 }),
  )

  expect(figures.potashLbPer1k).toEqual({ value: null, omittedCount: 1 })
})

it('returns 0 for a nutrient that no product contains', () => {
  const figures = calculateFigures(createUncountedApplication({ pPct: 0 }))

  expect(figures.phosphateLbPer1k).toEqual({ value: 0, omittedCount: 0 })
})

it('weights the slow-release share by nitrogen', () => {
  const figures = calculateFigures(
    createApplication({ amount: 30, slowReleasePct: 40 }),
    createApplication({ amount: 10, slowReleasePct: 0 }),
  )

  expect(figures.slowReleaseRatio).toEqual(closeFigure(0.3))
})

it('leaves an unknown slow-release share out of the ratio', () => {
  const figures = calculateFigures(
    createApplication({ slowReleasePct: 40 }),
    createApplication({ slowReleasePct: null }),
  )

  expect(figures.slowReleaseRatio).toEqual(closeFigure(0.4, 1))
})

it('leaves the nitrogen of an unpriced application out of the cost per lb N', () => {
  const figures = calculateFigures(
    createApplication({ amount: 10, nPct: 20, cost: 6 }),
    createApplication({ cost: null }),
  )

  expect(figures.costPerLbN).toEqual(closeFigure(3, 1))
})

it('returns null for the cost when no application has a price', () => {
  expect(calculateFigures(createApplication({ cost: null })).fertilizerCost.value).toBeNull()
})

it('includes the cost of a herbicide only when it contains a nutrient', () => {
  const figures = calculateFigures(
    createApplication({ type: 'herbicide', nPct: 28, cost: 20 }),
    createApplication({ type: 'herbicide', nPct: 0, kPct: 0, cost: 5 }),
  )

  expect(figures.fertilizerCost.value).toBe(20)
})

it('returns null for a season without fertilizer', () => {
  expect(calculateFigures(createApplication({ date: '2026-05-01' }))).toBeNull()
})
