import { findStoredRecord, type Database } from '@/domain/database'
import { isLiveRecord, type RecordType, type StoredRecord } from '@/domain/records'
import { getNextUpdatedAt } from '@/domain/stampRecord'

import { selectWinningRecords } from './mergeRecords'

/**
 * Returns the records that restoring a backup writes. The backup is merged with its own
 * timestamps; only a record that is live in it and deleted in `database` becomes a new version.
 */
export function selectRestoredRecords(
  database: Database,
  backupRecords: readonly StoredRecord[],
  now: Date,
): StoredRecord[] {
  const findLocalRecord = (id: string): StoredRecord | undefined => findStoredRecord(database, id)
  const latestBackupRecords = selectWinningRecords(() => undefined, backupRecords)
  const candidates = latestBackupRecords.map((record) => {
    const localRecord = findLocalRecord(record.id)
    const isUndeleted = !record.deleted && localRecord?.deleted
    if (!isUndeleted) return record
    return { ...record, updatedAt: getNextUpdatedAt(localRecord, now) }
  })
  return selectWinningRecords(findLocalRecord, candidates)
}

/** What the user will see change. A tombstone for a record that is not live here is not counted. */
export interface RestoreSummary {
  addedCounts: Partial<Record<RecordType, number>>
  addedCount: number
  /** The part of `addedCount` that is deleted on this device. */
  undeletedCount: number
  updatedCount: number
  deletedCount: number
}

export function summarizeRestore(
  database: Database,
  restoredRecords: readonly StoredRecord[],
): RestoreSummary {
  const summary: RestoreSummary = {
    addedCounts: {},
    addedCount: 0,
    undeletedCount: 0,
    updatedCount: 0,
    deletedCount: 0,
  }
  for (const record of restoredRecords) {
    const localRecord = findStoredRecord(database, record.id)
    if (isLiveRecord(localRecord)) {
      summary[record.deleted ? 'deletedCount' : 'updatedCount'] += 1
    } else if (isLiveRecord(record)) {
      summary.addedCount += 1
      if (localRecord) summary.undeletedCount += 1
      summary.addedCounts[record.recordType] = (summary.addedCounts[record.recordType] ?? 0) + 1
    }
  }
  return summary
}

export function countVisibleChanges(summary: RestoreSummary): number {
  return summary.addedCount + summary.updatedCount + summary.deletedCount
}
