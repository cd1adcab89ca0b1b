import { getAllRecords } from '@/domain/database'
import { getProperties } from '@/domain/queries'
import { eraseAllDevices, eraseDevice } from '@/store/eraseActions'

import { generateRecords, getRecordsById, getStockByProduct, runWithCrashes } from './crashHarness'
import { createTestStore } from '../createTestServices'

const RECORDS = generateRecords(61)

function listLiveRecords(store) {
  return getAllRecords(store.getState().database).filter(({ deleted }) => !deleted)
}

describe.each([
  ['eraseDevice', eraseDevice],
  ['eraseAllDevices', eraseAllDevices],
])('%s, interrupted after any write,', (_name, erase) => {
  it('leaves every remaining product with its original stock', async () => {
    const originalStock = getStockByProduct(await createTestStore({ records: RECORDS }))

    const { crashedStores } = await runWithCrashes(RECORDS, erase)

    for (const store of crashedStores) expect(originalStock).toMatchObject(getStockByProduct(store))
  })

  it('keeps a property while any live record remains, so that Settings is reachable', async () => {
    const { crashedStores } = await runWithCrashes(RECORDS, erase)

    for (const store of crashedStores.filter((store) => listLiveRecords(store).length > 0)) {
      expect(getProperties(store.getState().database)).not.toHaveLength(0)
    }
  })

  it('finishes when it is repeated', async () => {
    const { crashedStores } = await runWithCrashes(RECORDS, erase)

    for (const store of crashedStores) {
      await erase(store)
      expect(listLiveRecords(store)).toEqual([])
    }
  })
})

it('eraseDevice removes no record while sync is on', async () => {
  const { crashedStores } = await runWithCrashes(RECORDS, eraseDevice)

  const recordCounts = crashedStores
    .filter((store) => store.getState().settings.isSyncEnabled)
    .map((store) => listLiveRecords(store).length)
  expect(recordCounts).toEqual([RECORDS.length])
})

it('eraseAllDevices keeps a record or a marker for every id', async () => {
  const { crashedStores, completedStore } = await runWithCrashes(RECORDS, eraseAllDevices)

  for (const store of [...crashedStores, completedStore]) {
    expect(Object.keys(getRecordsById(store))).toHaveLength(RECORDS.length)
  }
})
