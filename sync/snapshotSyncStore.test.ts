import { MemoryStorage } from '@/dev/memoryStorage'
import * as recordValidation from '@/domain/validateRecord'
import { saveRecords } from '@/store/writeRecords'
import { createMow, createProperty } from '@/test/factories'
import { launchSyncedDevice } from '@/test/syncDevices'

import * as snapshotFormat from './snapshot'

const property = createProperty()
const mow = createMow()
const createSnapshotText = (records, deviceId = 'other') =>
  snapshotFormat.serializeSnapshot({ deviceId, createdAt: mow.createdAt, records })

let files

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-09-11T12:00:00Z') })
  files = new MemoryStorage()
})

afterEach(() => jest.restoreAllMocks())

async function saveAndSync(device, record = createMow()) {
  await saveRecords(device.store, [record])
  await device.syncNow()
}

describe('a push', () => {
  it('keeps only this device’s newest file and the one before it', async () => {
    const device = await launchSyncedDevice(files, { records: [property] })

    for (let saveIndex = 0; saveIndex < 3; saveIndex++) await saveAndSync(device)

    const recordCounts = [...files.values.values()].map((text) => JSON.parse(text).records.length)
    expect(recordCounts).toEqual([3, 4])
  })

  it('never deletes another device’s file', async () => {
    files.values.set('other.json', createSnapshotText([mow]))
    const device = await launchSyncedDevice(files)

    for (let saveIndex = 0; saveIndex < 3; saveIndex++) await saveAndSync(device)

    expect(files.values.has('other.json')).toBe(true)
  })

  it('succeeds when an old file cannot be deleted', async () => {
    const device = await launchSyncedDevice(files, { records: [property] })
    jest.spyOn(device.directory, 'deleteFile').mockRejectedValue(new Error('delete failed'))

    for (let saveIndex = 0; saveIndex < 2; saveIndex++) await saveAndSync(device)

    expect(device.getStatus().state).toBe('synced')
  })

  it('writes no file from a device without records', async () => {
    await launchSyncedDevice(files)

    expect(files.values.size).toBe(0)
  })

  it.each([
    ['missing', (name) => files.values.delete(name)],
    ['truncated', (name) => files.values.set(name, files.values.get(name).slice(0, 50))],
  ])('is repeated when this device’s file is %s', async (_description, damageFile) => {
    const device = await launchSyncedDevice(files, { records: [property] })
    damageFile([...files.values.keys()][0])

    await device.syncNow()

    expect((await launchSyncedDevice(files)).listRecords()).toEqual([property])
  })

  it('loses nothing when a phone restore gives two devices one id', async () => {
    const original = await launchSyncedDevice(files, { records: [property] })
    const storage = new MemoryStorage()
    original.storage.values.forEach((value, key) => storage.values.set(key, value))
    const clone = await launchSyncedDevice(files, { storage })

    for (const device of [original, clone, original, original, clone]) await saveAndSync(device)

    expect((await launchSyncedDevice(files)).listRecords()).toHaveLength(6)
  })
})

describe.each([
  ['in the same session', async (device) => device],
  ['after a restart', (device) => device.relaunch()],
])('a sync with nothing new %s', (_description, prepareDevice) => {
  let device

  beforeEach(async () => {
    files.values.set('other.json', createSnapshotText([mow]))
    files.values.set('truncated.json', '{"format":')
    device = await prepareDevice(await launchSyncedDevice(files, { records: [property] }))
  })

  it('parses no snapshot', async () => {
    const parseSnapshot = jest.spyOn(snapshotFormat, 'parseSnapshot')

    expect(await device.syncNow()).toBe('synced')
    expect(parseSnapshot).not.toHaveBeenCalled()
  })

  it('writes nothing to the cloud or the device', async () => {
    files.remainingWriteCount = 0
    device.storage.remainingWriteCount = 0

    expect(await device.syncNow()).toBe('synced')
  })
})

describe('a pull', () => {
  it('validates only the records that this device lacks', async () => {
    const device = await launchSyncedDevice(files, { records: [property] })
    files.values.set('first.json', createSnapshotText([property, mow]))
    files.values.set('second.json', createSnapshotText([property, mow]))
    const validateRecord = jest.spyOn(recordValidation, 'validateRecord')

    await device.syncNow()

    expect(validateRecord.mock.calls).toEqual([[mow]])
  })

  it('merges a file that was incomplete at the previous run', async () => {
    const text = createSnapshotText([mow])
    files.values.set('other.json', text.slice(0, 90))
    const device = await launchSyncedDevice(files)
    files.values.set('other.json', text)

    await device.syncNow()

    expect(device.listRecords()).toEqual([mow])
  })

  it('reads everything again when the checkpoint is corrupt', async () => {
    const device = await launchSyncedDevice(files, { records: [property] })
    device.storage.values.set('sward/sync/checkpoint', '{')
    files.values.set('other.json', createSnapshotText([mow]))

    await device.syncNow()

    expect(device.listRecords()).toEqual([mow, property])
  })

  it('deletes no record when the directory is emptied', async () => {
    const device = await launchSyncedDevice(files, { records: [property] })
    files.values.clear()

    await device.syncNow()

    expect(device.listRecords()).toEqual([property])
  })
})

describe.each([
  ['a truncated file', createSnapshotText([property]).slice(0, -9), 'damaged'],
  ['an empty file', '', 'damaged'],
  ['an invalid record', createSnapshotText([property, createMow({ heightIn: 7 })]), 'damaged'],
  ['a foreign file', '{"ph":6.4}', 'foreign'],
  ['a backup', createSnapshotText([property], null), 'foreign'],
  ['a newer snapshot', '{"format":"sward","schemaVersion":2}', 'newerVersion'],
])('%s', (_description, text, reason) => {
  let device

  beforeEach(async () => {
    files.values.set('bad.json', text)
    files.values.set('good.json', createSnapshotText([mow]))
    device = await launchSyncedDevice(files)
  })

  it('adds nothing and does not block another snapshot', () => {
    expect(device.listRecords()).toEqual([mow])
  })

  it(`is reported as ${reason}`, () => {
    expect(device.getStatus().skippedSnapshots).toEqual([{ fileName: 'bad.json', reason }])
  })

  it('is never removed', async () => {
    for (let saveIndex = 0; saveIndex < 3; saveIndex++) await saveAndSync(device)

    expect(files.values.get('bad.json')).toBe(text)
  })
})
