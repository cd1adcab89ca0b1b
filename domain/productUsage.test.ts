import {
  createApplication,
  createProduct,
  createProperty,
  createRestock,
  createStockAdjustment,
  PRODUCT_ID,
} from '@/test/factories'

import { createDatabase } from './database'
import { calculateCostPerLbN, getStockCoverage, listStockMovements } from './productUsage'

describe('calculateCostPerLbN', () => {
  // https://www.everydaybudd.com/tools/agriculture-farming/fertilizer-cost-per-nutrient-unit
  it('gives the published 0.54 for 2,000 lb of urea at 500', () => {
    expect(calculateCostPerLbN(createProduct({ nPct: 46 }), 500 / 2000)).toBeCloseTo(0.54, 2)
  })

  it('converts a volume through the density', () => {
    const product = createProduct({ nPct: 20, unit: 'gal', densityLbPerGal: 10 })

    expect(calculateCostPerLbN(product, 24)).toBeCloseTo(12)
  })

  it.each([
    ['nitrogen', { nPct: 0 }, 0.6],
    ['a density', { unit: 'gal' }, 0.6],
    ['a price', {}, null],
  ])('returns null without %s', (_description, overrides, costPerUnit) => {
    expect(calculateCostPerLbN(createProduct(overrides), costPerUnit)).toBeNull()
  })
})

describe('getStockCoverage', () => {
  const SIDE_PROPERTY = createProperty({ id: 'property-2', name: 'Side' })

  function getCoverage(applications) {
    const [product, property] = [createProduct(), createProperty()]
    const records = [product, property, SIDE_PROPERTY, createRestock(), ...applications]
    return getStockCoverage(createDatabase(records), product, property)
  }

  it('counts applications to the whole property at the last rate', () => {
    const coverage = getCoverage([
      createApplication({ date: '2027-09-02', amount: 2, areaSqFt: 1000 }),
      createApplication({ date: '2027-09-01', amount: 13 }),
    ])

    expect(coverage).toEqual({ applicationCount: 3, ratePer1k: 2, unit: 'lb' })
  })

  it('prefers the last rate on the given property', () => {
    const coverage = getCoverage([
      createApplication({ amount: 10 }),
      createApplication({ amount: 20, propertyId: SIDE_PROPERTY.id }),
    ])

    expect(coverage.ratePer1k).toBe(2)
  })

  it('falls back to the last rate on another property', () => {
    const coverage = getCoverage([createApplication({ amount: 20, propertyId: SIDE_PROPERTY.id })])

    expect(coverage.ratePer1k).toBe(4)
  })

  it('covers no application with negative stock', () => {
    expect(getCoverage([createApplication({ amount: 200 })]).applicationCount).toBe(0)
  })

  it('returns null for a product that was never used', () => {
    expect(getCoverage([])).toBeNull()
  })
})

describe('listStockMovements', () => {
  it('lists restocks, recounts and applications newest first', () => {
    const database = createDatabase([
      createProperty(),
      createRestock({ date: '2027-09-02' }),
      createStockAdjustment({ date: '2027-09-03' }),
      createApplication({ date: '2027-09-01' }),
    ])

    const recordTypes = listStockMovements(database, PRODUCT_ID).map(({ recordType }) => recordType)

    expect(recordTypes).toEqual(['stockAdjustment', 'restock', 'application'])
  })

  it('lists what a deleted property used, so that the movements add up to the stock', () => {
    const movements = [
      createApplication({ date: '2027-09-02' }),
      createStockAdjustment({ date: '2027-09-01', applicationId: 'deleted-application' }),
    ]
    const database = createDatabase([createProperty({ deleted: true }), ...movements])

    expect(listStockMovements(database, PRODUCT_ID)).toEqual(movements)
  })

  it('omits the usage adjustment of a restored application', () => {
    const application = createApplication()
    const adjustment = createStockAdjustment({ applicationId: application.id })
    const database = createDatabase([createProperty(), application, adjustment])

    expect(listStockMovements(database, PRODUCT_ID)).toEqual([application])
  })
})
