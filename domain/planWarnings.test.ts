import {
  createApplication,
  createCap,
  createPlan,
  createProduct,
  createProperty,
  createRestock,
  PROPERTY_ID,
} from '@/test/factories'

import { createDatabase } from './database'
import { listOpenPlans } from './plans'
import { calculatePlanWarnings } from './planWarnings'

const property = createProperty()
const largeRestock = createRestock({ quantity: 1000 })

/** 20 lb on the whole property, at the default rate. */
const createRatePlan = (overrides) => createPlan({ targetRate: 4, rateUnit: 'lb', ...overrides })

function calculateWarnings(records) {
  const database = createDatabase([property, createProduct(), ...records])
  return Object.fromEntries(
    calculatePlanWarnings(database, property, listOpenPlans(database, PROPERTY_ID)),
  )
}

it('has no warning for a plan that uses exactly the stock', () => {
  expect(calculateWarnings([createRestock({ quantity: 20 }), createRatePlan()])).toEqual({})
})

it('subtracts earlier open plans from the stock', () => {
  const warnings = calculateWarnings([
    createRestock({ quantity: 30 }),
    createRatePlan({ id: 'second', date: '2027-11-01' }),
    createRatePlan({ id: 'first', date: '2027-10-01' }),
  ])

  expect(warnings).toEqual({ second: [{ kind: 'stock', missingAmount: 10, unit: 'lb' }] })
})

it('reports the missing amount in the unit of the product', () => {
  const warnings = calculateWarnings([
    createRatePlan({ id: 'plan', targetRate: 16, rateUnit: 'oz' }),
  ])

  expect(warnings.plan).toEqual([{ kind: 'stock', missingAmount: 5, unit: 'lb' }])
})

it('has no warning for an ad hoc product', () => {
  expect(calculateWarnings([createRatePlan({ productId: null })])).toEqual({})
})

it('adds the applications and earlier plans of the season to the cap usage', () => {
  const warnings = calculateWarnings([
    largeRestock,
    createCap({ capAmount: 9 }),
    createApplication({ amount: 10 }),
    createRatePlan({ id: 'first', date: '2027-10-01' }),
    createRatePlan({ id: 'second', date: '2027-11-01' }),
  ])

  expect(Object.keys(warnings)).toEqual(['second'])
  expect(warnings.second).toMatchObject([{ kind: 'cap', projectedAmount: 10 }])
})

it('has no warning for a plan that reaches the cap exactly', () => {
  expect(calculateWarnings([largeRestock, createCap({ capAmount: 4 }), createRatePlan()])).toEqual(
    {},
  )
})

it('starts the cap usage at 0 in the next season', () => {
  const warnings = calculateWarnings([
    largeRestock,
    createCap({ capAmount: 5 }),
    createRatePlan({ date: '2027-12-31' }),
    createRatePlan({ date: '2028-01-01' }),
  ])

  expect(warnings).toEqual({})
})
