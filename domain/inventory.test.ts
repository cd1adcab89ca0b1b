import { mergeRecords } from '@/sync/mergeRecords'
import {
  createApplication,
  createProduct,
  createRestock,
  createStockAdjustment,
} from '@/test/factories'

import { createDatabase } from './database'
import { calculateAverageCost, getProductStock, previewRestock } from './inventory'

function getStock(records, product = createProduct()) {
  return getProductStock(createDatabase([product, ...records]), product)
}

describe('calculateAverageCost', () => {
  // https://www.instantcertcredit.com/courses/5/lesson/318
  it('gives the published 2.77 for 100 units at 350 on top of 200 at 2.40', () => {
    const input = { onHand: 200, costPerUnit: 2.4, quantity: 100, totalCost: 350 }

    expect(calculateAverageCost(input)).toBeCloseTo(2.77, 2)
  })

  it.each([0, -20])('gives stock of %d no weight', (onHand) => {
    expect(calculateAverageCost({ onHand, costPerUnit: 9, quantity: 50, totalCost: 40 })).toBe(0.8)
  })
})

describe('getProductStock', () => {
  it('ends at 30 when two offline devices each use 10 lb of 50', () => {
    const restock = createRestock()

    const records = mergeRecords([restock, createApplication()], [restock, createApplication()])

    expect(getStock(records).onHand).toBe(30)
  })

  it('replays records in creation order, whatever their dates', () => {
    const records = [
      createRestock({ date: '2027-09-03', quantity: 50, totalCost: 30 }),
      createApplication({ date: '2027-09-02', amount: 25 }),
      createRestock({ date: '2027-09-01', quantity: 25, totalCost: 25 }),
    ]

    expect(getStock(records).costPerUnit).toBeCloseTo(0.8)
  })

  it('converts each quantity from its own unit', () => {
    const records = [
      createRestock({ quantity: 10, unit: 'kg' }),
      createApplication({ amount: 16, unit: 'oz' }),
      createStockAdjustment({ quantity: -453.59237, unit: 'g' }),
    ]

    expect(getStock(records).onHand).toBeCloseTo(20.0462, 4)
  })

  it('converts a weight of a liquid with the density stored on the application', () => {
    const product = createProduct({ form: 'liquid', unit: 'gal', densityLbPerGal: 12 })
    const records = [
      createRestock({ quantity: 3, unit: 'gal' }),
      createApplication({ amount: 10, unit: 'lb', densityLbPerGal: 10 }),
    ]

    expect(getStock(records, product).onHand).toBeCloseTo(2)
  })

  it('gives negative stock a value of 0', () => {
    const records = [createRestock(), createApplication({ amount: 52 })]

    expect(getStock(records)).toEqual({ onHand: -2, costPerUnit: 0.6, value: 0 })
  })

  it('is exactly 0 when decimal amounts use up the stock', () => {
    const records = [
      createRestock({ quantity: 0.3 }),
      createApplication({ amount: 0.1 }),
      createApplication({ amount: 0.2 }),
    ]

    expect(getStock(records).onHand).toBe(0)
  })

  it('keeps the average cost after a restock without a cost', () => {
    const records = [createRestock({ totalCost: 40 }), createRestock({ totalCost: null })]

    expect(getStock(records)).toEqual({ onHand: 100, costPerUnit: 0.8, value: 80 })
  })

  it('weights stock from before the first cost at the package price', () => {
    const records = [createRestock({ totalCost: null }), createRestock({ totalCost: 40 })]

    expect(getStock(records).costPerUnit).toBeCloseTo(0.7)
  })

  it('has no cost and no value without any price', () => {
    const stock = getStock(
      [createRestock({ totalCost: null })],
      createProduct({ packageCost: null }),
    )

    expect(stock).toEqual({ onHand: 50, costPerUnit: null, value: null })
  })

  it.each([
    ['live', false],
    ['deleted', true],
  ])('counts a %s application with a usage adjustment once', (_state, deleted) => {
    const restock = createRestock()
    const application = createApplication({ amount: 10, deleted })
    const adjustment = createStockAdjustment({ quantity: -10, applicationId: application.id })

    expect(getStock([restock, application, adjustment]).onHand).toBe(40)
  })
})

describe('previewRestock', () => {
  const product = createProduct()
  const restock = createRestock({ quantity: 50, totalCost: 30 })
  const database = createDatabase([product, restock, createApplication({ amount: 25 })])

  it('adds a new restock after every stored record', () => {
    const draft = createRestock({ quantity: 25, totalCost: 25, createdAt: undefined })

    expect(previewRestock(database, product, draft)).toEqual({
      onHand: 50,
      costPerUnit: 0.8,
      value: 40,
    })
  })

  it('replaces the stored version of an edited restock', () => {
    expect(previewRestock(database, product, { ...restock, quantity: 60 })).toEqual({
      onHand: 35,
      costPerUnit: 0.5,
      value: 17.5,
    })
  })
})
