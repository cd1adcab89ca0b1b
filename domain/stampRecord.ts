import { isLiveRecord, type DataRecord, type Draft, type StoredRecord } from './records'

/** Always later than `previous`, so an edit wins over its base version even on a slow clock. */
export function getNextUpdatedAt(previous: StoredRecord | undefined, now: Date): string {
  const earliestTime = previous ? Date.parse(previous.updatedAt) + 1 : 0
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString()
}

/** Sets the sync fields of a new version. `previous` is the stored record with the same id. */
export function stampRecord(
  draft: Draft,
  previous: StoredRecord | undefined,
  now: Date,
): DataRecord {
  return {
    ...draft,
    createdAt: draft.createdAt ?? (isLiveRecord(previous) ? previous.createdAt : now.toISOString()),
    updatedAt: getNextUpdatedAt(previous, now),
    deleted: draft.deleted ?? false,
  }
}

export function toTombstone<Item extends DataRecord>(record: Item): Item {
  return { ...record, deleted: true }
}
