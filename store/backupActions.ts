import { getAllRecords } from '@/domain/database'
import { MAX_SNAPSHOT_BYTES } from '@/domain/limits'
import type { StoredRecord } from '@/domain/records'
import type { PickedFile } from '@/services/files'
import { selectRestoredRecords } from '@/sync/restoreRecords'
import { parseSnapshot, serializeSnapshot, type SnapshotResult } from '@/sync/snapshot'
import { orderWriteSteps } from '@/sync/writeOrder'

import type { AppStore } from './appStore'
import { writeRecords } from './writeRecords'

export async function exportBackup(store: AppStore): Promise<void> {
  const { files, getCurrentTime } = store.services
  const { database, today } = store.getState()
  await files.shareTextFile({
    fileName: `sward-backup-${today}.json`,
    mimeType: 'application/json',
    content: serializeSnapshot({
      deviceId: null,
      createdAt: getCurrentTime().toISOString(),
      records: getAllRecords(database),
    }),
  })
}

/** An oversized file is not read. Rejects when `file.readText` rejects. */
export async function readBackup(
  file: PickedFile,
  onProgress?: (ratio: number) => void,
): Promise<SnapshotResult> {
  if (file.sizeBytes > MAX_SNAPSHOT_BYTES) return { status: 'error', reason: 'oversized' }
  return parseSnapshot(await file.readText(), { onProgress })
}

/** Idempotent, so repeating an interrupted restore finishes it. */
export function restoreBackup(
  store: AppStore,
  backupRecords: readonly StoredRecord[],
  onProgress?: (ratio: number) => void,
): Promise<void> {
  return writeRecords(
    store,
    (database) =>
      orderWriteSteps(
        database,
        selectRestoredRecords(database, backupRecords, store.services.getCurrentTime()),
      ),
    { isLocalChange: true, onProgress },
  )
}
