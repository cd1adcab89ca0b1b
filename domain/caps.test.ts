import { createApplication, createCap, createProduct, PROPERTY_ID } from '@/test/factories'

import { calculateCapUsage, getCapStatus, listCapUsages } from './caps'
import { createDatabase } from './database'

const SEASON = { startDate: '2027-01-01', endDate: '2027-12-31' }

function calculateUsage(capOverrides, applicationOverrides) {
  const applications = applicationOverrides.map((overrides) => createApplication(overrides))
  return calculateCapUsage(createCap(capOverrides), applications, SEASON)
}

describe('getCapStatus', () => {
  it.each([
    [1.59, 'ok'],
    [1.6, 'warning'],
    [2, 'warning'],
    [2.001, 'exceeded'],
  ])('reports %d of 2 as %s', (usedAmount, expectedStatus) => {
    expect(getCapStatus({ usedAmount, capAmount: 2 })).toBe(expectedStatus)
  })

  it('does not count floating-point error as exceeding the cap', () => {
    expect(getCapStatus({ usedAmount: 0.28 + 0.55, capAmount: 0.83 })).toBe('warning')
  })
})

describe('calculateCapUsage', () => {
  it('adds each rate to a per1k cap without weighting it by area', () => {
    const usage = calculateUsage({ basis: 'per1k' }, [
      { amount: 10, areaSqFt: 5000 },
      { amount: 1.5, areaSqFt: 500 },
    ])

    expect(usage.usedAmount).toBeCloseTo(5)
  })

  it('adds each amount to a total cap', () => {
    const usage = calculateUsage({ basis: 'total' }, [
      { amount: 10, areaSqFt: 5000 },
      { amount: 1.5, areaSqFt: 500 },
    ])

    expect(usage.usedAmount).toBeCloseTo(11.5)
  })

  it('converts an amount to the unit of the cap', () => {
    const usage = calculateUsage({ basis: 'total', unit: 'oz' }, [{ amount: 0.5, unit: 'lb' }])

    expect(usage.usedAmount).toBeCloseTo(8)
  })

  it('converts a weight to a volume cap with the density stored on the application', () => {
    const usage = calculateUsage({ basis: 'total', unit: 'gal' }, [
      { amount: 5, unit: 'lb', densityLbPerGal: 10 },
    ])

    expect(usage.usedAmount).toBeCloseTo(0.5)
  })

  it('ignores applications outside the season', () => {
    const usage = calculateUsage({ basis: 'total' }, [
      { amount: 1, date: '2026-12-31' },
      { amount: 2, date: '2027-01-01' },
      { amount: 4, date: '2027-12-31' },
      { amount: 8, date: '2028-01-01' },
    ])

    expect(usage.usedAmount).toBe(6)
  })

  it('ignores applications of other products', () => {
    expect(calculateUsage({}, [{ productId: 'product-2' }]).usedAmount).toBe(0)
  })

  it('reaches the published Celsius maximum of 0.17 oz with two rates of 0.085', () => {
    const application = { amount: 0.085, unit: 'oz', areaSqFt: 1000 }

    const usage = calculateUsage({ capAmount: 0.17, unit: 'oz' }, [application, application])

    expect(usage).toMatchObject({ usedAmount: expect.closeTo(0.17, 3), status: 'warning' })
  })
})

describe('listCapUsages', () => {
  const listUsages = (records) => listCapUsages(createDatabase(records), PROPERTY_ID, SEASON)

  it('lists the most used cap first', () => {
    const usages = listUsages([
      createProduct(),
      createProduct({ id: 'product-2' }),
      createCap(),
      createCap({ productId: 'product-2' }),
      createApplication({ productId: 'product-2' }),
    ])

    expect(usages.map(({ product }) => product.id)).toEqual(['product-2', 'product-1'])
  })

  it('omits the cap of a deleted product', () => {
    expect(listUsages([createProduct({ deleted: true }), createCap()])).toEqual([])
  })

  it.each([
    ['a deleted application', { deleted: true }],
    ['an application on another property', { propertyId: 'property-2' }],
  ])('does not count %s', (_, overrides) => {
    const [usage] = listUsages([createProduct(), createCap(), createApplication(overrides)])

    expect(usage.usedAmount).toBe(0)
  })
})
