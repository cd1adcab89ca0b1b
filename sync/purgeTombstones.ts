import type { Database } from '@/domain/database'
import type { DeletionMarker } from '@/domain/records'

const TOMBSTONE_RETENTION_MS = 90 * 24 * 60 * 60 * 1000

/**
 * Returns a marker for every tombstone older than 90 days. The marker keeps `updatedAt`, so it
 * still wins over the live copy on a device that was away for longer.
 */
export function createPurgeMarkers(database: Database, now: Date): DeletionMarker[] {
  const cutoff = new Date(now.getTime() - TOMBSTONE_RETENTION_MS).toISOString()
  return database.shards
    .flatMap((shard) =>
      shard.filter(
        (record) => record.deleted && 'recordType' in record && record.updatedAt < cutoff,
      ),
    )
    .map(({ id, updatedAt }) => ({ id, updatedAt, deleted: true }))
}
