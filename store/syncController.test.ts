import { MemoryStorage } from '@/dev/memoryStorage'
import { createMow, createProperty } from '@/test/factories'
import { launchDevice, launchSyncedDevice } from '@/test/syncDevices'

import { eraseDevice } from './eraseActions'
import { updateSettings } from './settingsActions'
import { saveRecords } from './writeRecords'

const property = createProperty()
const mow = createMow()

let files, device

const listCloudIds = async () => (await launchSyncedDevice(files)).listRecords().map(({ id }) => id)
const setSyncEnabled = (isSyncEnabled) => updateSettings(device.store, { isSyncEnabled })

async function addRemoteMow() {
  ;(await launchSyncedDevice(files, { records: [mow] })).stop()
}

/** Resolves once the run is waiting for its first request, which takes `delayMs`. */
async function startSlowSync(delayMs = 1000) {
  device.directory.delayMs = delayMs
  const outcome = device.syncNow()
  await jest.advanceTimersByTimeAsync(1)
  return { outcome }
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-09-11T12:00:00Z') })
  files = new MemoryStorage()
  device = await launchSyncedDevice(files, { records: [property] })
})

afterEach(() => jest.clearAllTimers())

describe('scheduling', () => {
  it('syncs at launch', async () => {
    const newDevice = await launchDevice(files)

    await jest.advanceTimersByTimeAsync(0)

    expect(newDevice.listRecords()).toEqual([property])
  })

  it('syncs 5 s after the last save', async () => {
    await saveRecords(device.store, [createMow()])
    await jest.advanceTimersByTimeAsync(4000)
    await saveRecords(device.store, [createMow()])

    await jest.advanceTimersByTimeAsync(4999)
    expect(device.getStatus().state).toBe('pending')
    await jest.advanceTimersByTimeAsync(1)
    expect(device.getStatus().state).toBe('synced')
  })

  it('answers requests made during a run with one run after it', async () => {
    const listFiles = jest.spyOn(device.directory, 'listFiles')
    await startSlowSync()

    void device.syncNow()
    void device.syncNow()
    await jest.advanceTimersByTimeAsync(500)
    expect(listFiles).toHaveBeenCalledTimes(1)
    await jest.advanceTimersByTimeAsync(20_000)
    expect(listFiles).toHaveBeenCalledTimes(2)
  })

  it('syncs when the switch is turned on', async () => {
    await setSyncEnabled(false)
    await addRemoteMow()

    await setSyncEnabled(true)
    await jest.advanceTimersByTimeAsync(0)

    expect(device.findRecord(mow.id)).toEqual(mow)
  })

  it('retries a file that is still downloading', async () => {
    await addRemoteMow()
    jest.spyOn(device.directory, 'readFile').mockRejectedValueOnce(new Error('not downloaded'))
    await device.syncNow()

    await jest.advanceTimersByTimeAsync(10_000)

    expect(device.findRecord(mow.id)).toEqual(mow)
  })

  it('stops retrying a file that stays unreadable', async () => {
    await addRemoteMow()
    jest.spyOn(device.directory, 'readFile').mockRejectedValue(new Error('not downloaded'))
    await device.syncNow()

    await jest.advanceTimersByTimeAsync(60_000)

    expect(jest.getTimerCount()).toBe(0)
  })
})

describe('a save during a run', () => {
  it('wins over the earlier version that the run pulls', async () => {
    await addRemoteMow()
    await startSlowSync()

    await saveRecords(device.store, [{ ...mow, heightIn: 2 }])
    await jest.advanceTimersByTimeAsync(20_000)

    expect(device.findRecord(mow.id).heightIn).toBe(2)
  })

  it('is sent by the next run when it misses the push', async () => {
    await saveRecords(device.store, [{ ...property, name: 'Back' }])
    await startSlowSync()
    await jest.advanceTimersByTimeAsync(1500)

    await saveRecords(device.store, [mow])
    await jest.advanceTimersByTimeAsync(20_000)

    expect(await listCloudIds()).toContain(mow.id)
  })
})

describe('failures', () => {
  it('reports unavailable while signed out', async () => {
    device.directory.isSignedIn = false

    expect(await device.syncNow()).toBe('unavailable')
  })

  it('times out after 30 s', async () => {
    await startSlowSync(60_000)

    await jest.advanceTimersByTimeAsync(29_998)
    expect(device.getStatus().state).toBe('syncing')
    await jest.advanceTimersByTimeAsync(1)
    expect(device.getStatus()).toMatchObject({ state: 'failed', failureReason: 'timeout' })
  })

  it.each([
    ['cloudRead', () => (device.directory.shouldFail = true)],
    ['cloudWrite', () => (files.remainingWriteCount = 0)],
    ['deviceStorage', () => (device.storage.remainingWriteCount = 0)],
  ])('reports the reason %s', async (failureReason, injectFault) => {
    await addRemoteMow()
    injectFault()

    await device.syncNow()

    expect(device.getStatus()).toMatchObject({ state: 'failed', failureReason })
  })

  it('keeps a change queued across a failure and a restart', async () => {
    device.directory.shouldFail = true
    await saveRecords(device.store, [mow])
    await device.syncNow()

    await (await device.relaunch()).syncNow()

    expect(await listCloudIds()).toContain(mow.id)
  })

  it('reports off while the stored data is unreadable', async () => {
    device.storage.shouldFailReads = true

    expect(await (await device.relaunch()).syncNow()).toBe('off')
  })
})

describe('a run in progress', () => {
  it('resolves with off as soon as sync is turned off', async () => {
    const { outcome } = await startSlowSync()

    await setSyncEnabled(false)

    expect(await outcome).toBe('off')
  })

  it('writes no file after sync is turned off', async () => {
    await saveRecords(device.store, [mow])
    await startSlowSync()

    await setSyncEnabled(false)
    await jest.advanceTimersByTimeAsync(60_000)

    expect(await listCloudIds()).toEqual([property.id])
  })

  it('writes nothing to an erased device', async () => {
    await addRemoteMow()
    await startSlowSync()

    await eraseDevice(device.store)
    const erasedValues = new Map(device.storage.values)
    await jest.advanceTimersByTimeAsync(60_000)

    expect(device.storage.values).toEqual(erasedValues)
  })
})

describe('an erased device with sync turned on again', () => {
  beforeEach(async () => {
    await eraseDevice(device.store)
    await setSyncEnabled(true)
  })

  it('gets its records back', async () => {
    await device.syncNow()

    expect(device.listRecords()).toEqual([property])
  })

  it('gets them from files that were unreadable at first', async () => {
    jest.spyOn(device.directory, 'readFile').mockRejectedValueOnce(new Error('not downloaded'))
    await device.syncNow()

    await device.syncNow()

    expect(device.listRecords()).toEqual([property])
  })
})

it('refills an erased device whose only push was not recorded in its settings', async () => {
  const newDevice = await launchSyncedDevice(new MemoryStorage())
  await saveRecords(newDevice.store, [mow])
  // Allows the checkpoint write, and fails the settings write that follows it.
  newDevice.storage.remainingWriteCount = 1
  await newDevice.syncNow()
  newDevice.storage.remainingWriteCount = Infinity
  await eraseDevice(newDevice.store)

  await updateSettings(newDevice.store, { isSyncEnabled: true })
  await newDevice.syncNow()

  expect(newDevice.findRecord(mow.id)).toBeDefined()
})
