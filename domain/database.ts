import { memoizeByReference } from './memoize'
import { createRecordIndex, updateRecordIndex, type RecordIndex } from './recordIndex'
import type { StoredRecord } from './records'
import { getShardIndex, groupByShard, SHARD_COUNT, upsertIntoShard, type Shard } from './shards'

/** Every record in memory, immutable. `shards` mirrors storage; `index` serves the queries. */
export interface Database {
  shards: readonly Shard[]
  index: RecordIndex
}

export function createDatabaseFromShards(shards: readonly Shard[]): Database {
  return { shards, index: createRecordIndex(shards) }
}

export function createDatabase(records: readonly StoredRecord[] = []): Database {
  const recordsByShard = groupByShard(records)
  return createDatabaseFromShards(
    Array.from({ length: SHARD_COUNT }, (_, shardIndex) => recordsByShard.get(shardIndex) ?? []),
  )
}

export const getRecordsById = memoizeByReference(
  (records: readonly StoredRecord[]) => new Map(records.map((record) => [record.id, record])),
)

/** Finds a record in any state: live, tombstone or deletion marker. */
export function findStoredRecord(database: Database, id: string): StoredRecord | undefined {
  const shard = database.shards[getShardIndex(id)]
  return shard && getRecordsById(shard).get(id)
}

export function getAllRecords(database: Database): StoredRecord[] {
  return database.shards.flat()
}

/** Returns a new database in which `records` replace the stored records that have their ids. */
export function upsertRecords(database: Database, records: readonly StoredRecord[]): Database {
  const latestRecords = [...new Map(records.map((record) => [record.id, record])).values()]
  const replacedRecords = latestRecords.flatMap(({ id }) => findStoredRecord(database, id) ?? [])
  const recordsByShard = groupByShard(latestRecords)
  return {
    shards: database.shards.map((shard, shardIndex) => {
      const shardRecords = recordsByShard.get(shardIndex)
      return shardRecords ? upsertIntoShard(shard, shardRecords) : shard
    }),
    index: updateRecordIndex(database.index, replacedRecords, latestRecords),
  }
}
