import { MemoryStorage } from '@/dev/memoryStorage'
import { getShardIndex } from '@/domain/shards'
import { eraseAllDevices, eraseDevice } from '@/store/eraseActions'
import { exportRawData, listQuarantineKeys, repairStorage } from '@/store/recoveryActions'
import { updateSettings } from '@/store/settingsActions'
import { encodeShard, getShardKey, SETTINGS_KEY } from '@/store/storageFormat'
import { saveRecords } from '@/store/writeRecords'

import { generateRecords, getRecordsById } from './crashHarness'
import { createTestStore } from '../createTestServices'
import { createMow } from '../factories'

const RECORDS = generateRecords(67)
const FAULTY_SHARD_INDEX = getShardIndex(RECORDS[0].id)
const FAULTY_KEY = getShardKey(FAULTY_SHARD_INDEX)
const isInFaultyShard = ({ id }) => getShardIndex(id) === FAULTY_SHARD_INDEX
const TRUNCATED_TEXT = encodeShard(RECORDS.filter(isInFaultyShard)).slice(0, -30)
const NEWER_TEXT = '{"schemaVersion":2,"data":{}}'

function createStorage(valuesByKey = {}) {
  const storage = new MemoryStorage(RECORDS)
  for (const [key, value] of Object.entries(valuesByKey)) storage.values.set(key, value)
  return storage
}

function createUnreadableStorage() {
  return Object.assign(createStorage(), { shouldFailReads: true })
}

async function readQuarantinedValues(storage) {
  return storage.getItems(await listQuarantineKeys(storage))
}

const getRecordSet = (store) => new Set(Object.values(getRecordsById(store)))

it('rejects a save on full storage and keeps the earlier records in memory', async () => {
  const store = await createTestStore({ records: RECORDS })
  store.services.storage.remainingWriteCount = 0

  await expect(saveRecords(store, [createMow()])).rejects.toThrow('remainingWriteCount')

  expect(getRecordSet(store)).toEqual(new Set(RECORDS))
})

it.each([
  ['unreadable', createUnreadableStorage],
  ['corrupt', () => createStorage({ [FAULTY_KEY]: TRUNCATED_TEXT })],
  ['newerVersion', () => createStorage({ [FAULTY_KEY]: NEWER_TEXT })],
])('refuses every write while loadStatus is %s', async (loadStatus, createFaultyStorage) => {
  const store = await createTestStore({ storage: createFaultyStorage() })

  const results = await Promise.allSettled([
    saveRecords(store, [RECORDS[0]]),
    updateSettings(store, { unitSystem: 'metric' }),
    eraseDevice(store),
    eraseAllDevices(store),
  ])

  expect(store.getState().loadStatus).toBe(loadStatus)
  expect(results.filter(({ status }) => status === 'fulfilled')).toEqual([])
  expect(store.services.storage.values).toEqual(createFaultyStorage().values)
})

describe('repairStorage', () => {
  async function createRepairedStore(valuesByKey) {
    const store = await createTestStore({ storage: createStorage(valuesByKey) })
    await repairStorage(store)
    return store
  }

  it('loads the records of the other shards', async () => {
    const store = await createRepairedStore({ [FAULTY_KEY]: TRUNCATED_TEXT })

    expect(getRecordSet(store)).toEqual(
      new Set(RECORDS.filter((record) => !isInFaultyShard(record))),
    )
  })

  it('keeps the valid records of a shard that holds an invalid one', async () => {
    const shard = [...RECORDS.filter(isInFaultyShard), { id: 'unknown-1', recordType: 'unknown' }]

    const store = await createRepairedStore({ [FAULTY_KEY]: encodeShard(shard) })

    expect(getRecordSet(store)).toEqual(new Set(RECORDS))
  })

  it('replaces corrupt settings without turning sync on', async () => {
    const store = await createRepairedStore({ [SETTINGS_KEY]: '{' })

    expect(store.getState()).toMatchObject({
      loadStatus: 'ready',
      settings: { isSyncEnabled: false },
    })
  })

  it.each([0, 1, 2])(
    'keeps the corrupt value when storage fails after %d writes',
    async (writeCount) => {
      const storage = createStorage({ [FAULTY_KEY]: TRUNCATED_TEXT })
      storage.remainingWriteCount = writeCount

      await Promise.allSettled([repairStorage(await createTestStore({ storage }))])

      expect([...storage.values.values()]).toContain(TRUNCATED_TEXT)
    },
  )

  it('keeps the quarantined value of an earlier repair', async () => {
    const store = await createRepairedStore({ [FAULTY_KEY]: 'first' })
    store.services.storage.values.set(FAULTY_KEY, 'second')

    await repairStorage(store)

    expect(await readQuarantinedValues(store.services.storage)).toEqual(['first', 'second'])
  })

  it.each([
    ['a read fails', createUnreadableStorage],
    ['a value is newer', () => createStorage({ [SETTINGS_KEY]: '{', [FAULTY_KEY]: NEWER_TEXT })],
  ])('writes nothing when %s', async (_name, createFaultyStorage) => {
    const store = await createTestStore({ storage: createFaultyStorage() })

    await expect(repairStorage(store)).rejects.toThrow()

    expect(store.services.storage.values).toEqual(createFaultyStorage().values)
  })
})

describe('exportRawData', () => {
  async function readRawExport(storage) {
    const store = await createTestStore({ storage })
    await exportRawData(store)
    return JSON.parse(store.services.files.shareTextFile.mock.calls[0][0].content)
  }

  it('shares every value as it is stored', async () => {
    const storage = createStorage({ [FAULTY_KEY]: TRUNCATED_TEXT })

    expect((await readRawExport(storage)).values).toEqual(Object.fromEntries(storage.values))
  })

  it('lists an unreadable key and shares the other values', async () => {
    const storage = createStorage()
    const getItems = storage.getItems.bind(storage)
    storage.getItems = (keys) =>
      keys.includes(FAULTY_KEY) ? Promise.reject(new Error('row too large')) : getItems(keys)

    const { values, unreadableKeys } = await readRawExport(storage)

    expect(unreadableKeys).toEqual([FAULTY_KEY])
    expect(Object.keys(values)).toHaveLength(storage.values.size - 1)
  })
})
