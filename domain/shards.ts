import type { StoredRecord } from './records'

/** Part of the storage format: changing the count or the hash needs a migration. */
export const SHARD_COUNT = 64

export type Shard = readonly StoredRecord[]

export function getShardIndex(id: string): number {
  let hash = 0
  for (let index = 0; index < id.length; index++) hash = (hash * 31 + id.charCodeAt(index)) % 65_521
  return hash % SHARD_COUNT
}

export function groupByShard(records: readonly StoredRecord[]): Map<number, StoredRecord[]> {
  const recordsByShard = new Map<number, StoredRecord[]>()
  for (const record of records) {
    const shardIndex = getShardIndex(record.id)
    const shardRecords = recordsByShard.get(shardIndex)
    if (shardRecords) shardRecords.push(record)
    else recordsByShard.set(shardIndex, [record])
  }
  return recordsByShard
}

/** Returns `shard` with `records` added, each replacing the record that has its id. */
export function upsertIntoShard(shard: Shard, records: readonly StoredRecord[]): Shard {
  const recordsById = new Map(records.map((record) => [record.id, record]))
  return [...shard.filter(({ id }) => !recordsById.has(id)), ...recordsById.values()]
}
