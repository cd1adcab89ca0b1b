import { SCHEMA_VERSION } from '@/domain/records'
import type { KeyValueStorage } from '@/services/storage'
import type { SyncDirectoryPicker, SyncStore } from '@/services/syncStore'
import { createSnapshotSyncStore } from '@/sync/snapshotSyncStore'

import { createBrowserStorage } from './browserStorage'
import { FakeCloudDirectory } from './fakeCloudDirectory'
import { MemoryStorage } from './memoryStorage'

const SYNC_MODES = ['on', 'off', 'failing', 'slow', 'skipped']
const DIRECTORY_MODES = ['none', 'cloud', 'local', 'missing']
const SLOW_REQUEST_DURATION_MS = 5000

function readMode(parameters: URLSearchParams, name: string, modes: string[]): string | null {
  const mode = parameters.get(name)
  if (mode === null || modes.includes(mode)) return mode
  throw new RangeError(`${name} must be one of ${modes.join(', ')}, received ${mode}`)
}

function createInvalidFiles(): KeyValueStorage {
  const files = new MemoryStorage()
  files.values.set('sward-7c9e6679-7425-40de-944b-e07fc1f90ae7.json', '{"format":"sward","sche')
  files.values.set(
    'sward-1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed.json',
    JSON.stringify({ format: 'sward', schemaVersion: SCHEMA_VERSION + 1 }),
  )
  files.values.set('soil-test.json', '{"ph":6.4}')
  return files
}

/** Starts in `initialMode`; picking always yields a reachable cloud directory. */
function createDirectoryPicker(
  directory: FakeCloudDirectory,
  initialMode: string,
): SyncDirectoryPicker {
  let mode = initialMode
  directory.isSignedIn = mode === 'cloud' || mode === 'local'
  return {
    getDirectoryInfo: async () =>
      mode === 'none' ? null : { isReachable: mode !== 'missing', isLocalOnly: mode === 'local' },
    async pickDirectory() {
      mode = 'cloud'
      directory.isSignedIn = true
      return true
    },
  }
}

/**
 * Runs the real snapshot protocol over `localStorage`, so tabs with different `device` values and
 * one `account` sync. `syncDirectory` previews Android's flow. docs/sync.md lists the parameters.
 */
export function createDevSyncStore(parameters: URLSearchParams): SyncStore {
  const syncMode = readMode(parameters, 'sync', SYNC_MODES)
  const directoryMode = readMode(parameters, 'syncDirectory', DIRECTORY_MODES)
  const createStorage = (keyPrefix: string): KeyValueStorage =>
    parameters.has('scenario') ? new MemoryStorage() : createBrowserStorage(keyPrefix)

  const directory = new FakeCloudDirectory(
    syncMode === 'skipped'
      ? createInvalidFiles()
      : createStorage(`cloud-${parameters.get('account') ?? '1'}/`),
  )
  directory.isSignedIn = syncMode !== 'off'
  directory.shouldFail = syncMode === 'failing'
  directory.delayMs = syncMode === 'slow' ? SLOW_REQUEST_DURATION_MS : 0

  const syncStore = createSnapshotSyncStore(directory, {
    storage: createStorage(`device-${parameters.get('device') ?? '1'}/`),
    createId: () => crypto.randomUUID(),
    getCurrentTime: () => new Date(),
  })
  if (directoryMode === null) return syncStore
  return { ...syncStore, directoryPicker: createDirectoryPicker(directory, directoryMode) }
}
