import type { StoredRecord } from '@/domain/records'
import { compareStrings } from '@/domain/sorting'
import { getTimestampAfter } from '@/domain/stampRecord'
import type { CloudDirectory } from '@/services/cloudDirectory'

import { assertNotAborted } from './abort'
import type { Checkpoint } from './checkpoint'
import { serializeSnapshot } from './snapshot'

interface PushRequest {
  deviceId: string
  fileName: string
  now: Date
  records: readonly StoredRecord[]
  signal: AbortSignal | undefined
}

/** Returns the merged files that `deviceId` wrote, newest first. */
function listDeviceFiles(
  { summariesByFileId }: Checkpoint,
  deviceId: string,
): { fileId: string; createdAt: string }[] {
  return Object.entries(summariesByFileId)
    .flatMap(([fileId, summary]) =>
      'deviceId' in summary && summary.deviceId === deviceId
        ? { fileId, createdAt: summary.createdAt }
        : [],
    )
    .sort((left, right) => compareStrings(right.createdAt, left.createdAt))
}

/** Compares the length of the last pushed file, without parsing it. */
export async function isLastPushIntact(
  directory: CloudDirectory,
  checkpoint: Checkpoint,
  deviceId: string,
): Promise<boolean> {
  const { lastPush } = checkpoint
  const file = listDeviceFiles(checkpoint, deviceId).find(
    ({ createdAt }) => createdAt === lastPush?.createdAt,
  )
  if (!file || !lastPush) return false
  // A listed file that cannot be read has only been evicted from this device's cache.
  const content = await directory.readFile(file.fileId).catch(() => null)
  return !content || !('text' in content) || content.text.length === lastPush.textLength
}

/**
 * Writes `records` to a new file and returns the next checkpoint. The previous file stays, because
 * a delete can reach other devices before the upload does. Only merged files are deleted, so
 * nothing is lost when a phone restore has given two devices one id.
 */
export async function pushSnapshot(
  directory: CloudDirectory,
  checkpoint: Checkpoint,
  { deviceId, fileName, now, records, signal }: PushRequest,
): Promise<Checkpoint> {
  // `createdAt` identifies and orders this device's files, so it increases even on a slow clock.
  const createdAt = getTimestampAfter(checkpoint.lastPush?.createdAt, now)
  const text = serializeSnapshot({ deviceId, createdAt, records })

  assertNotAborted(signal)
  const newFileId = await directory.writeFile(fileName, text)
  const summariesByFileId = {
    ...checkpoint.summariesByFileId,
    [newFileId]: { deviceId, createdAt },
  }

  for (const { fileId } of listDeviceFiles(checkpoint, deviceId).slice(1)) {
    assertNotAborted(signal)
    try {
      await directory.deleteFile(fileId)
      delete summariesByFileId[fileId]
    } catch {
      // The file stays in the checkpoint, so the next push tries again.
    }
  }
  return { ...checkpoint, summariesByFileId, lastPush: { createdAt, textLength: text.length } }
}
