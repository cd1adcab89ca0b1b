import { findStoredRecord, getAllRecords } from '@/domain/database'
import { createTestStore, readStoredDatabase } from '@/test/createTestServices'
import { createMow } from '@/test/factories'

import { saveRecords } from './writeRecords'

it('loads a saved record after a relaunch', async () => {
  const store = await createTestStore()

  await saveRecords(store, [createMow({ id: 'mow-1', heightIn: 0.375 })])

  expect(findStoredRecord(await readStoredDatabase(store.services.storage), 'mow-1').heightIn).toBe(
    0.375,
  )
})

it('writes one key for one record', async () => {
  const store = await createTestStore({ records: Array.from({ length: 500 }, () => createMow()) })
  const setItem = jest.spyOn(store.services.storage, 'setItem')

  await saveRecords(store, [createMow()])

  expect(setItem).toHaveBeenCalledTimes(1)
})

it('keeps every record of concurrent saves', async () => {
  const store = await createTestStore()

  await Promise.all(Array.from({ length: 200 }, () => saveRecords(store, [createMow()])))

  expect(getAllRecords(await readStoredDatabase(store.services.storage))).toHaveLength(200)
})

it('sets updatedAt 1 ms after the previous version when the clock is behind', async () => {
  const mow = createMow({ updatedAt: '2030-01-01T00:00:00.000Z' })
  const store = await createTestStore({ records: [mow] })

  await saveRecords(store, [mow])

  expect(findStoredRecord(store.getState().database, mow.id).updatedAt).toBe(
    '2030-01-01T00:00:00.001Z',
  )
})

it('leaves memory unchanged when the write fails', async () => {
  const store = await createTestStore()
  store.services.storage.remainingWriteCount = 0

  await expect(saveRecords(store, [createMow()])).rejects.toThrow('remainingWriteCount is 0')

  expect(getAllRecords(store.getState().database)).toEqual([])
})

it('writes nothing when one draft fails its schema', async () => {
  const store = await createTestStore()

  await expect(saveRecords(store, [createMow(), createMow({ heightIn: NaN })])).rejects.toThrow(
    'heightIn',
  )

  expect(store.services.storage.values.size).toBe(0)
})
