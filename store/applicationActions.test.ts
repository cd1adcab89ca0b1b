import { findRecord } from '@/domain/queries'
import { createTestStore } from '@/test/createTestServices'
import { createApplication, createProduct, createProperty, PRODUCT_ID } from '@/test/factories'

import { saveApplication } from './applicationActions'

const LIQUID = { form: 'liquid', unit: 'gal', nPct: 20 }
const UNCOUNTED_APPLICATION = createApplication({ ...LIQUID, amount: 2 })
const NEW_APPLICATION = createApplication({ ...LIQUID, amount: 1, densityLbPerGal: 10 })
const RECORDS = [createProperty(), createProduct(LIQUID), UNCOUNTED_APPLICATION]

it('does not copy a stored density to the product', async () => {
  const store = await createTestStore({ records: RECORDS })

  await saveApplication(store, NEW_APPLICATION, { isDensityEntered: false })

  expect(findRecord(store.getState().database, 'product', PRODUCT_ID).densityLbPerGal).toBeNull()
})

it.each([0, 1, 2])('completes on a retry after a failure at write %d', async (writeCount) => {
  const store = await createTestStore({ records: RECORDS })
  const saveWithDensity = () => saveApplication(store, NEW_APPLICATION, { isDensityEntered: true })
  store.services.storage.remainingWriteCount = writeCount
  await expect(saveWithDensity()).rejects.toThrow()
  store.services.storage.remainingWriteCount = Infinity

  await saveWithDensity()

  const { database } = store.getState()
  expect(findRecord(database, 'product', PRODUCT_ID).densityLbPerGal).toBe(10)
  expect(findRecord(database, 'application', UNCOUNTED_APPLICATION.id).nLbPer1k).toBeCloseTo(0.8)
  expect(findRecord(database, 'application', NEW_APPLICATION.id).nLbPer1k).toBeCloseTo(0.4)
})
