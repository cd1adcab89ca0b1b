import { getProductStock } from '@/domain/inventory'
import { findRecord, getOwnedRecords } from '@/domain/queries'
import { createTestStore } from '@/test/createTestServices'
import {
  createApplication,
  createProduct,
  createProperty,
  createRestock,
  PRODUCT_ID,
} from '@/test/factories'
import { logApplication } from '@/test/logApplication'

import { deleteRecord, undeleteRecord } from './deleteActions'
import { deleteProperty } from './propertyActions'
import { recountStock, saveRestock } from './stockActions'

const PRODUCT = createProduct()
const PROPERTY = createProperty()

/** The store starts with 50 lb at 0.60. */
const createStockedStore = () => createTestStore({ records: [PROPERTY, PRODUCT, createRestock()] })
const getStock = (store) => getProductStock(store.getState().database, PRODUCT)
const getAdjustments = (store) =>
  getOwnedRecords(store.getState().database, 'stockAdjustment', PRODUCT_ID)
const addRestock = (store, overrides) =>
  saveRestock(store, createRestock({ ...overrides, createdAt: undefined }))

describe('a recount', () => {
  it('is stored as the difference to the recorded stock', async () => {
    const store = await createStockedStore()

    await recountStock(store, PRODUCT, { id: 'recount', countedQuantity: 42 })

    expect(getAdjustments(store)).toMatchObject([{ quantity: -8, unit: 'lb' }])
  })

  it('keeps the average cost', async () => {
    const store = await createStockedStore()

    await recountStock(store, PRODUCT, { id: 'recount', countedQuantity: 100 })

    expect(getStock(store)).toEqual({ onHand: 100, costPerUnit: 0.6, value: 60 })
  })

  it('writes nothing when it matches the recorded stock', async () => {
    const store = await createStockedStore()

    await recountStock(store, PRODUCT, { id: 'recount', countedQuantity: 50 })

    expect(getAdjustments(store)).toEqual([])
  })
})

describe('the cost of an application', () => {
  it('stays as saved after a restock at another price', async () => {
    const store = await createStockedStore()
    const { id } = await logApplication(store, { amount: 10 })

    await addRestock(store, { totalCost: 500 })

    expect(findRecord(store.getState().database, 'application', id).cost).toBe(6)
  })

  it('keeps its unit price when the amount is edited', async () => {
    const store = await createStockedStore()
    const { id } = await logApplication(store, { amount: 10 })
    await addRestock(store, { totalCost: 500 })

    const application = await logApplication(store, { id, amount: 20 })

    expect(application.cost).toBe(12)
  })
})

describe('deleting a property', () => {
  async function deletePropertyAfterUse() {
    const store = await createStockedStore()
    const application = await logApplication(store, { amount: 25 })
    await addRestock(store, { quantity: 25, totalCost: 25 })
    await deleteProperty(store, PROPERTY)
    return { store, application }
  }

  it('changes neither the stock nor its average cost', async () => {
    const { store } = await deletePropertyAfterUse()

    expect(getStock(store)).toEqual({ onHand: 50, costPerUnit: 0.8, value: 40 })
  })

  it('writes one adjustment whose id derives from the application', async () => {
    const { store, application } = await deletePropertyAfterUse()

    expect(getAdjustments(store)).toMatchObject([{ id: `${application.id}:usage`, quantity: -25 }])
  })

  it('counts a restored application once', async () => {
    const { store, application } = await deletePropertyAfterUse()

    await undeleteRecord(store, application)

    expect(getStock(store).onHand).toBe(50)
  })

  it('returns the amount of a restored application that is then deleted', async () => {
    const { store, application } = await deletePropertyAfterUse()
    await undeleteRecord(store, application)

    await deleteRecord(store, application)

    expect(getStock(store).onHand).toBe(75)
  })
})

it('keeps the use of a deleted property out of stock when its deleted product returns', async () => {
  const store = await createTestStore({
    records: [PROPERTY, PRODUCT, createRestock(), createApplication({ amount: 10 })],
  })
  await deleteRecord(store, PRODUCT)
  await deleteProperty(store, PROPERTY)

  await undeleteRecord(store, PRODUCT)

  expect(getStock(store).onHand).toBe(40)
})
