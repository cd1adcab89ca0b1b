import { getAllRecords } from '@/domain/database'
import { MAX_SNAPSHOT_BYTES } from '@/domain/limits'
import { createTestStore } from '@/test/createTestServices'
import { createMow } from '@/test/factories'
import { generateRecords, getRecordsById } from '@/test/faults/crashHarness'
import { createPickedFile } from '@/test/pickedFiles'

import { exportBackup, readBackup, restoreBackup } from './backupActions'
import { eraseAllDevices, eraseDevice } from './eraseActions'

const LIVE_RECORDS = generateRecords(29)
const RECORDS = [
  ...LIVE_RECORDS,
  createMow({ deleted: true }),
  { id: 'purged-1', updatedAt: '2027-01-01T00:00:00.000Z', deleted: true },
]

async function exportRecords(store) {
  await exportBackup(store)
  const { content } = store.services.files.shareTextFile.mock.lastCall[0]
  return (await readBackup(createPickedFile(content))).snapshot.records
}

it('restores every record, tombstone and marker after a device erase', async () => {
  const store = await createTestStore({ records: RECORDS })
  const expectedRecords = getRecordsById(store)
  const backupRecords = await exportRecords(store)

  await eraseDevice(store)
  await restoreBackup(store, backupRecords)

  expect(getRecordsById(store)).toEqual(expectedRecords)
})

it('restores every live record after an erase of all devices', async () => {
  const store = await createTestStore({ records: RECORDS })
  const backupRecords = await exportRecords(store)

  await eraseAllDevices(store)
  await restoreBackup(store, backupRecords)

  const recordsById = getRecordsById(store)
  expect(LIVE_RECORDS.map(({ id }) => recordsById[id])).toEqual(
    LIVE_RECORDS.map((record) => ({ ...record, updatedAt: expect.any(String) })),
  )
})

it('writes nothing when the same backup is restored again', async () => {
  const store = await createTestStore({ records: RECORDS })
  await eraseAllDevices(store)
  await restoreBackup(store, RECORDS)
  const setItem = jest.spyOn(store.services.storage, 'setItem')

  await restoreBackup(store, RECORDS)

  expect(setItem).not.toHaveBeenCalled()
})

it('reports restore progress up to 1', async () => {
  const onProgress = jest.fn()

  await restoreBackup(await createTestStore(), RECORDS, onProgress)

  expect(onProgress).toHaveBeenLastCalledWith(1)
})

it('rejects an oversized file without reading it', async () => {
  const file = { sizeBytes: MAX_SNAPSHOT_BYTES + 1, readText: jest.fn() }

  expect(await readBackup(file)).toEqual({ status: 'error', reason: 'oversized' })
  expect(file.readText).not.toHaveBeenCalled()
})

it('removes record and quarantine keys in a device erase, and keeps the others', async () => {
  const store = await createTestStore({ records: RECORDS })
  const { storage } = store.services
  storage.values.set('sward/quarantine/2027/sward/records/0', '{')
  storage.values.set('sward/other', 'kept')

  await eraseDevice(store)

  expect((await storage.getAllKeys()).sort()).toEqual(['sward/other', 'sward/settings'])
})

it('leaves no content in any record after an erase of all devices', async () => {
  const store = await createTestStore({ records: RECORDS })

  await eraseAllDevices(store)

  expect(getAllRecords(store.getState().database)).toEqual(
    RECORDS.map(() => ({ id: expect.any(String), updatedAt: expect.any(String), deleted: true })),
  )
})
