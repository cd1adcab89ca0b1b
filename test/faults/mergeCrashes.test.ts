import { FakeSyncStore } from '@/dev/fakeSyncStore'
import { getAllRecords } from '@/domain/database'
import { restoreBackup } from '@/store/backupActions'
import { eraseAllDevices } from '@/store/eraseActions'
import { deleteProperty } from '@/store/propertyActions'
import { exchangeRecords } from '@/store/syncActions'

import {
  generateRecords,
  getNitrogenByProperty,
  getRecordsById,
  getStockByProduct,
  runWithCrashes,
} from './crashHarness'
import { createTestStore } from '../createTestServices'

const RECORDS = generateRecords(53)
const PROPERTY = RECORDS.find(({ recordType }) => recordType === 'property')

async function syncWithRecords(store, remoteRecords) {
  store.services.syncStore = new FakeSyncStore(
    new Map(remoteRecords.map((record) => [record.id, record])),
  )
  const options = { isIncremental: false, signal: new AbortController().signal }
  // The harness identifies a crash by the storage error, which a SyncError wraps.
  await exchangeRecords(store, options).catch((error) => Promise.reject(error.cause))
}

async function createRecordsAfterDeletion() {
  const store = await createTestStore({ records: RECORDS })
  await deleteProperty(store, PROPERTY)
  return getAllRecords(store.getState().database)
}

describe.each([
  ['a restore', restoreBackup],
  ['a merge', syncWithRecords],
])('%s, interrupted after any write,', (_name, mergeIntoStore) => {
  it('shows a new product or property only with its complete figures', async () => {
    const sourceStore = await createTestStore({ records: RECORDS })

    const { crashedStores } = await runWithCrashes([], (store) => mergeIntoStore(store, RECORDS))

    for (const store of crashedStores) {
      expect(getStockByProduct(sourceStore)).toMatchObject(getStockByProduct(store))
      expect(getNitrogenByProperty(sourceStore)).toMatchObject(getNitrogenByProperty(store))
    }
  })

  it('finishes when it is repeated', async () => {
    const expectedRecords = getRecordsById(await createTestStore({ records: RECORDS }))

    const { crashedStores } = await runWithCrashes([], (store) => mergeIntoStore(store, RECORDS))

    for (const store of crashedStores) {
      await mergeIntoStore(store, RECORDS)
      expect(getRecordsById(store)).toEqual(expectedRecords)
    }
  })

  it('leaves the stock unchanged while the deletion of a property arrives', async () => {
    const expectedStock = getStockByProduct(await createTestStore({ records: RECORDS }))
    const incomingRecords = await createRecordsAfterDeletion()

    const { crashedStores } = await runWithCrashes(RECORDS, (store) =>
      mergeIntoStore(store, incomingRecords),
    )

    for (const store of crashedStores) expect(getStockByProduct(store)).toEqual(expectedStock)
  })
})

it('leaves the stock unchanged at every write while a restore brings a property back', async () => {
  const expectedStock = getStockByProduct(await createTestStore({ records: RECORDS }))

  const { crashedStores, completedStore } = await runWithCrashes(
    await createRecordsAfterDeletion(),
    (store) => restoreBackup(store, RECORDS),
  )

  for (const store of [...crashedStores, completedStore]) {
    expect(getStockByProduct(store)).toEqual(expectedStock)
  }
})

it('leaves every remaining product with its stock at every write while an erase arrives', async () => {
  const records = await createRecordsAfterDeletion()
  const erasingStore = await createTestStore({ records })
  const expectedStock = getStockByProduct(erasingStore)
  await eraseAllDevices(erasingStore)
  const markers = getAllRecords(erasingStore.getState().database)

  const { crashedStores } = await runWithCrashes(records, (store) =>
    syncWithRecords(store, markers),
  )

  for (const store of crashedStores) expect(expectedStock).toMatchObject(getStockByProduct(store))
})
