import type { CloudDirectory } from '@/services/cloudDirectory'
import type { Services } from '@/services/services'
import type { SkippedSnapshot, SyncStore } from '@/services/syncStore'

import { assertNotAborted } from './abort'
import { readCheckpoint, writeCheckpoint, type Checkpoint } from './checkpoint'
import { hasEqualContent } from './mergeRecords'
import { pullSnapshots } from './pullSnapshots'
import { isLastPushIntact, pushSnapshot } from './pushSnapshot'
import { mapFailure } from './syncError'

const DEVICE_ID_KEY = 'sward/sync/deviceId'

/** The `SyncStore` of both platforms: immutable snapshot files in `directory`. See docs/sync.md. */
export function createSnapshotSyncStore(
  directory: CloudDirectory,
  { storage, createId, getCurrentTime }: Pick<Services, 'storage' | 'createId' | 'getCurrentTime'>,
): SyncStore {
  // A pulled file counts as merged only once `push` confirms that its records were stored.
  let pulledSummaries: Checkpoint['summariesByFileId'] = {}
  let skippedSnapshots: readonly SkippedSnapshot[] = []

  async function ensureDeviceId(signal: AbortSignal | undefined): Promise<string> {
    const [storedId] = await storage.getItems([DEVICE_ID_KEY])
    if (storedId) return storedId
    assertNotAborted(signal)
    const deviceId = createId()
    await storage.setItem(DEVICE_ID_KEY, deviceId)
    return deviceId
  }

  return {
    isAvailable: () => directory.isAvailable(),
    getSkippedSnapshots: () => skippedSnapshots,

    async pull(options = {}) {
      const previousSummaries = options.isIncremental
        ? (await readCheckpoint(storage)).summariesByFileId
        : {}
      const result = await pullSnapshots(directory, previousSummaries, options)
      assertNotAborted(options.signal)
      pulledSummaries = result.summariesByFileId
      skippedSnapshots = result.skippedSnapshots
      return result.records
    },

    async push(records, { hasChanges = true, signal } = {}) {
      const deviceId = await mapFailure('deviceStorage', ensureDeviceId(signal))
      const storedCheckpoint = await readCheckpoint(storage)
      let checkpoint = { ...storedCheckpoint, summariesByFileId: pulledSummaries }

      const isWriteRequired =
        records.length > 0 &&
        (hasChanges || !(await isLastPushIntact(directory, checkpoint, deviceId)))
      if (isWriteRequired) {
        const fileName = `sward-${createId()}.json`
        const request = { deviceId, fileName, now: getCurrentTime(), records, signal }
        checkpoint = await pushSnapshot(directory, checkpoint, request)
      }

      assertNotAborted(signal)
      pulledSummaries = checkpoint.summariesByFileId
      if (!hasEqualContent(checkpoint, storedCheckpoint)) {
        await mapFailure('deviceStorage', writeCheckpoint(storage, checkpoint))
      }
    },
  }
}
