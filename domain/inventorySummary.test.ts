import {
  createApplication,
  createProduct,
  createProperty,
  createRestock,
  TODAY,
} from '@/test/factories'

import { createDatabase } from './database'
import { getInventorySummary } from './inventorySummary'

const getSummary = (records) => getInventorySummary(createDatabase(records), TODAY)

it('adds nothing to the total value for negative stock', () => {
  const summary = getSummary([
    createProduct(),
    createRestock({ totalCost: 30 }),
    createProduct({ id: 'product-2' }),
    createApplication({ productId: 'product-2' }),
  ])

  expect(summary.stockValue).toBe(30)
})

it('has an unknown value when no product in stock has a price', () => {
  const summary = getSummary([
    createProduct({ packageCost: null }),
    createRestock({ totalCost: null }),
  ])

  expect(summary).toMatchObject({ stockValue: null, unpricedProductCount: 1 })
})

it('sums the cost used on each property in its own season', () => {
  const summary = getSummary([
    createProperty(),
    createApplication({ date: '2027-03-01', cost: 6 }),
    createProperty({ id: 'property-2', seasonStartMonth: 9 }),
    createApplication({ propertyId: 'property-2', date: '2027-03-01', cost: 100 }),
    createApplication({ propertyId: 'property-2', date: '2027-09-01', cost: 4 }),
  ])

  expect(summary.usedCost.knownCost).toBe(10)
})

it('excludes ad hoc applications from the cost used', () => {
  const summary = getSummary([createProperty(), createApplication({ productId: null, cost: 6 })])

  expect(summary.usedCost.knownCost).toBe(0)
})
