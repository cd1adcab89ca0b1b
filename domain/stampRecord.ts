import { isLiveRecord, type DataRecord, type Draft, type StoredRecord } from './records'

/** Returns `now`, or 1 ms after `previousTimestamp` when the clock is not past that yet. */
export function getTimestampAfter(previousTimestamp: string | undefined, now: Date): string {
  const earliestTime = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString()
}

/** Always later than `previous`, so an edit wins over its base version even on a slow clock. */
export function getNextUpdatedAt(previous: StoredRecord | undefined, now: Date): string {
  return getTimestampAfter(previous?.updatedAt, now)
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
