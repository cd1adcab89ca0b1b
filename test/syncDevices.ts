import { FakeCloudDirectory } from '@/dev/fakeCloudDirectory'
import { MemoryStorage } from '@/dev/memoryStorage'
import { findStoredRecord, getAllRecords } from '@/domain/database'
import { createSyncController } from '@/store/syncController'
import { createSnapshotSyncStore } from '@/sync/snapshotSyncStore'

import { createTestStore } from './createTestServices'

let idCount = 0

/** The real store over `files`, the `MemoryStorage` that holds one account's cloud directory. */
export function createFileSyncStore(
  files,
  { storage = new MemoryStorage(), getCurrentTime = () => new Date() } = {},
) {
  const directory = new FakeCloudDirectory(files)
  const createId = () => `sync-${(idCount += 1)}`
  return {
    directory,
    storage,
    syncStore: createSnapshotSyncStore(directory, { storage, createId, getCurrentTime }),
  }
}

/**
 * Starts the app's store and sync controller on the real file protocol, under Jest's fake timers.
 * The first run is due at once, and starts when the timers advance.
 */
export async function launchDevice(
  files,
  { records = [], storage = new MemoryStorage(records), clockSkewMs = 0 } = {},
) {
  const getCurrentTime = () => new Date(Date.now() + clockSkewMs)
  const { directory, syncStore } = createFileSyncStore(files, { storage, getCurrentTime })
  const store = await createTestStore({ storage, syncStore, getCurrentTime })
  const controller = createSyncController(store)
  const stop = controller.startScheduling()
  return {
    store,
    storage,
    directory,
    stop,
    syncNow: controller.syncNow,
    getStatus: controller.statusStore.getState,
    findRecord: (id) => findStoredRecord(store.getState().database, id),
    listRecords: () =>
      getAllRecords(store.getState().database).sort((a, b) => a.id.localeCompare(b.id)),
    relaunch() {
      stop()
      return launchDevice(files, { storage, clockSkewMs })
    },
  }
}

/** Takes the options of `launchDevice`, and resolves after the first run. */
export async function launchSyncedDevice(files, options) {
  const device = await launchDevice(files, options)
  await device.syncNow()
  return device
}
