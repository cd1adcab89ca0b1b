import { findRecord, getOwnedRecords } from '@/domain/queries'
import { copyAsAdHocProduct } from '@/domain/records'
import { compareByDate } from '@/domain/sorting'
import { createTestStore } from '@/test/createTestServices'
import {
  createPlan,
  createProduct,
  createProperty,
  PRODUCT_ID,
  PROPERTY_ID,
} from '@/test/factories'

import { deleteRecord } from './deleteActions'
import { savePlans, setPlanStatus } from './planActions'

const property = createProperty()
const product = createProduct()
const TARGET = { id: 'series', property }
const VALUES = {
  type: 'fertilizer',
  productId: PRODUCT_ID,
  adHocProduct: copyAsAdHocProduct(product),
  date: '2027-10-25',
  areaSqFt: 5000,
  targetRate: 0.5,
  rateUnit: 'lb_n',
  carrierGalPer1k: null,
  reminder: false,
  note: '',
  intervalDays: 14,
  occurrenceCount: 3,
}

const createStore = (records = []) => createTestStore({ records: [property, product, ...records] })
const listPlans = (store) =>
  [...getOwnedRecords(store.getState().database, 'plan', PROPERTY_ID)].sort(compareByDate)
const listDates = (store) => listPlans(store).map(({ date }) => date)

describe('savePlans', () => {
  it('writes one plan per occurrence', async () => {
    const store = await createStore()

    await savePlans(store, VALUES, TARGET)

    expect(listDates(store)).toEqual(['2027-10-25', '2027-11-08', '2027-11-22'])
  })

  it('leaves the other occurrences unchanged when one is edited', async () => {
    const store = await createStore()
    await savePlans(store, VALUES, TARGET)
    const [original] = listPlans(store)

    await savePlans(
      store,
      { ...VALUES, date: '2027-10-26', occurrenceCount: 1 },
      { id: original.id, property, original },
    )

    expect(listDates(store)).toEqual(['2027-10-26', '2027-11-08', '2027-11-22'])
  })

  it('finishes an interrupted save without duplicates', async () => {
    const store = await createStore()
    store.services.storage.remainingWriteCount = 1
    await expect(savePlans(store, VALUES, TARGET)).rejects.toThrow()
    store.services.storage.remainingWriteCount = Infinity

    await savePlans(store, VALUES, TARGET)

    expect(listPlans(store)).toHaveLength(3)
  })

  it('deletes the surplus occurrences of an earlier attempt', async () => {
    const store = await createStore()
    await savePlans(store, VALUES, TARGET)

    await savePlans(store, { ...VALUES, occurrenceCount: 2 }, TARGET)

    expect(listDates(store)).toEqual(['2027-10-25', '2027-11-08'])
  })

  it('stores a copy of an inventory product', async () => {
    const store = await createStore()

    await savePlans(store, VALUES, TARGET)

    expect(listPlans(store)[0].adHocProduct).toMatchObject({ name: 'Turf food 24-0-6', nPct: 24 })
  })

  it.each([
    [5000, null],
    [2000, 2000],
  ])(
    'stores an area of %d sq ft on a 5,000 sq ft property as %s',
    async (areaSqFt, expectedArea) => {
      const store = await createStore()

      await savePlans(store, { ...VALUES, areaSqFt }, TARGET)

      expect(listPlans(store)[0].areaSqFt).toBe(expectedArea)
    },
  )

  it('stores a density that the product lacked', async () => {
    const store = await createStore()
    const adHocProduct = { ...VALUES.adHocProduct, densityLbPerGal: 10.5 }

    await savePlans(store, { ...VALUES, adHocProduct }, TARGET)

    expect(findRecord(store.getState().database, 'product', PRODUCT_ID).densityLbPerGal).toBe(10.5)
  })
})

describe('setPlanStatus', () => {
  it('does not restore a deleted plan', async () => {
    const plan = createPlan()
    const store = await createStore([plan])
    await deleteRecord(store, plan)

    await setPlanStatus(store, plan.id, 'planned')

    expect(listPlans(store)).toEqual([])
  })
})
