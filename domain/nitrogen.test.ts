import { createApplication } from '@/test/factories'

import { MEASURES } from './measures'
import { applyAnalysis, calculateNitrogenRate, calculateSeasonNitrogen } from './nitrogen'

const SEASON = { startDate: '2027-01-01', endDate: '2027-12-31' }
const LIQUID = { form: 'liquid', unit: 'gal', amount: 1, nPct: 18 }

/** 1.0 lb N per 1,000 sq ft on `areaSqFt` of a 5,000 sq ft property. */
function createUnitRateApplication(areaSqFt, overrides) {
  return createApplication({ nPct: 20, amount: areaSqFt / 200, areaSqFt, ...overrides })
}

function calculateTotal(...applications) {
  return calculateSeasonNitrogen(applications, SEASON).totalLbPer1k
}

describe('calculateNitrogenRate', () => {
  it('gives 0.50 for 10.4 lb of 24% N on 5,000 sq ft', () => {
    expect(
      calculateNitrogenRate({ amount: 10.4, unit: 'lb', nPct: 24, areaSqFt: 5000 }),
    ).toBeCloseTo(0.4992, 10)
  })

  // Source: http://byf.unl.edu/LawnFertCalc
  it('gives the published 1 lb for 21.42 lb of 28% N on 6,000 sq ft', () => {
    expect(
      calculateNitrogenRate({ amount: 21.42, unit: 'lb', nPct: 28, areaSqFt: 6000 }),
    ).toBeCloseTo(1, 2)
  })

  // Source: https://www.blog.asianturfgrass.com/2015/03/calculating-how-much-of-an-element-is-applied-in-a-liquid-fertilizer.html
  it('gives the published 0.02 lb for 6 fl oz of a 4% liquid at 10.68 lb per gallon', () => {
    const input = { amount: 6, unit: 'fl_oz', nPct: 4, densityLbPerGal: 10.68, areaSqFt: 1000 }

    expect(calculateNitrogenRate(input)).toBeCloseTo(0.02, 3)
  })

  // Source: http://www.landscapeontario.com/how-to-use-fertilizer (0.5 kg N per 100 m²)
  it('gives the published 5 g per m² for 18 kg of 20% N on 720 m²', () => {
    const { area, nitrogenRate } = MEASURES.metric
    const input = { amount: 18, unit: 'kg', nPct: 20, areaSqFt: 720 / area.scale }

    expect(calculateNitrogenRate(input) * nitrogenRate.scale).toBeCloseTo(5, 6)
  })

  // Source: github:micahwoods/atcweb3,
  // content/post/adding-potassium-does-not-increase-soil-ability-to-store-it/index.md
  it('gives the published 1.5 lb for 7.3 g of nutrient on 1 m²', () => {
    const input = { amount: 7.3, unit: 'g', nPct: 100, areaSqFt: 1 / MEASURES.metric.area.scale }

    expect(calculateNitrogenRate(input)).toBeCloseTo(1.5, 2)
  })

  it('reads oz as a weight, which needs no density', () => {
    expect(calculateNitrogenRate({ amount: 32, unit: 'oz', nPct: 25, areaSqFt: 1000 })).toBe(0.5)
  })

  it('returns 0 for a liquid without nitrogen and without a density', () => {
    expect(calculateNitrogenRate({ ...LIQUID, nPct: 0, areaSqFt: 1000 })).toBe(0)
  })

  it('returns null for a liquid with nitrogen and no density', () => {
    expect(calculateNitrogenRate({ ...LIQUID, areaSqFt: 1000 })).toBeNull()
  })

  it('throws for an area of 0', () => {
    expect(() => calculateNitrogenRate({ ...LIQUID, areaSqFt: 0 })).toThrow(
      'areaSqFt must be greater than 0, received 0',
    )
  })
})

describe('calculateSeasonNitrogen', () => {
  it.each(['fertilizer', 'herbicide', 'pgr'])('counts a %s with nitrogen', (type) => {
    expect(calculateTotal(createUnitRateApplication(5000, { type }))).toBeCloseTo(1)
  })

  it('counts an ad hoc product by the analysis on its entry', () => {
    const adHocFields = { productId: null, productName: null, adHocName: 'Compost' }

    expect(calculateTotal(createUnitRateApplication(5000, adHocFields))).toBeCloseTo(1)
  })

  it('adds two halves at 1.0 each up to 1.0', () => {
    expect(
      calculateTotal(createUnitRateApplication(2500), createUnitRateApplication(2500)),
    ).toBeCloseTo(1)
  })

  it('does not weight an area larger than the property above 100%', () => {
    expect(calculateTotal(createUnitRateApplication(8000))).toBeCloseTo(1)
  })

  it('keeps both the own rate and the added rate of a partial application', () => {
    const { contributions } = calculateSeasonNitrogen([createUnitRateApplication(1000)], SEASON)

    expect(contributions).toMatchObject([{ application: { nLbPer1k: 1 }, addedLbPer1k: 0.2 }])
  })

  it('lists a liquid without a density as uncounted', () => {
    const liquid = createApplication(LIQUID)

    expect(calculateSeasonNitrogen([liquid], SEASON)).toEqual({
      totalLbPer1k: 0,
      contributions: [],
      uncountedApplications: [liquid],
    })
  })

  it('lists a product without nitrogen neither as counted nor as uncounted', () => {
    expect(calculateSeasonNitrogen([createApplication({ ...LIQUID, nPct: 0 })], SEASON)).toEqual({
      totalLbPer1k: 0,
      contributions: [],
      uncountedApplications: [],
    })
  })

  it('ignores a deleted application', () => {
    expect(calculateTotal(createApplication({ deleted: true }))).toBe(0)
  })

  it('accumulates in date order, whatever the order of entry', () => {
    const applications = [
      createUnitRateApplication(5000, { date: '2027-09-01' }),
      createUnitRateApplication(2500, { date: '2027-04-01' }),
    ]

    const { contributions } = calculateSeasonNitrogen(applications, SEASON)

    expect(contributions.map(({ cumulativeLbPer1k }) => cumulativeLbPer1k)).toEqual([0.5, 1.5])
  })

  it.each([
    ['2026-12-31', 0],
    ['2027-01-01', 1],
    ['2027-12-31', 1],
    ['2028-01-01', 0],
  ])('counts an application on %s as %d in the 2027 season', (date, expectedTotal) => {
    expect(calculateTotal(createUnitRateApplication(5000, { date }))).toBeCloseTo(expectedTotal)
  })
})

describe('applyAnalysis', () => {
  it('computes the rate of an uncounted liquid once it has a density', () => {
    const liquid = createApplication(LIQUID)

    expect(applyAnalysis(liquid, { ...liquid, densityLbPerGal: 10 }).nLbPer1k).toBeCloseTo(0.36)
  })

  it('recomputes the rate for a corrected nitrogen percentage', () => {
    const application = createApplication({ amount: 10, nPct: 24 })

    expect(applyAnalysis(application, { ...application, nPct: 30 }).nLbPer1k).toBeCloseTo(0.6)
  })
})
