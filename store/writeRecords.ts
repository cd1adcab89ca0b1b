import { findStoredRecord, upsertRecords, type Database } from '@/domain/database'
import type { Draft, StoredRecord } from '@/domain/records'
import { dataRecordSchema } from '@/domain/recordSchemas'
import { groupByShard, upsertIntoShard } from '@/domain/shards'
import { stampRecord } from '@/domain/stampRecord'

import { assertLoaded, type AppStore } from './appStore'
import { encodeShard, getShardKey } from './storageFormat'

/** Android accepts a value above about 2 MB and then cannot read it back. */
const MAX_VALUE_BYTES = 1_900_000

function assertReadableSize(key: string, value: string): void {
  // A UTF-16 code unit takes at most 3 bytes in UTF-8, so a short value needs no encoding.
  if (value.length * 3 <= MAX_VALUE_BYTES) return
  const byteCount = new TextEncoder().encode(value).length
  if (byteCount > MAX_VALUE_BYTES) {
    throw new RangeError(
      `value of ${key} must be at most ${MAX_VALUE_BYTES} bytes, received ${byteCount}`,
    )
  }
}

interface WriteOptions {
  /** True when the user made the change on this device, which schedules a sync. */
  isLocalChange: boolean
  /** Called after each shard write with the share of records written, 0 to 1. */
  onProgress?(ratio: number): void
}

/**
 * Writes records exactly as given. `createSteps` runs inside the write queue, on the latest
 * database. A step is complete before the next one starts, so order the steps such that every
 * prefix leaves correct figures. After a failure, memory holds exactly what reached storage.
 */
export function writeRecords(
  store: AppStore,
  createSteps: (database: Database) => readonly (readonly StoredRecord[])[],
  { isLocalChange, onProgress }: WriteOptions,
): Promise<void> {
  return store.enqueueWrite(async () => {
    assertLoaded(store)
    const { database, localChangeCount } = store.getState()
    const steps = createSteps(database)
    const recordCount = steps.reduce((sum, step) => sum + step.length, 0)
    const shards = [...database.shards]
    const writtenRecords: StoredRecord[] = []
    try {
      for (const [shardIndex, records] of steps.flatMap((step) => [...groupByShard(step)])) {
        const shard = upsertIntoShard(shards[shardIndex] ?? [], records)
        const key = getShardKey(shardIndex)
        const value = encodeShard(shard)
        assertReadableSize(key, value)
        await store.services.storage.setItem(key, value)
        shards[shardIndex] = shard
        writtenRecords.push(...records)
        onProgress?.(writtenRecords.length / recordCount)
      }
    } finally {
      if (writtenRecords.length > 0) {
        store.setState({
          database: upsertRecords(database, writtenRecords),
          localChangeCount: localChangeCount + (isLocalChange ? 1 : 0),
        })
      }
    }
  })
}

/** Stamps and validates every draft, then writes the steps as `writeRecords` does. */
export function saveRecordSteps(
  store: AppStore,
  createSteps: (database: Database) => readonly (readonly Draft[])[],
): Promise<void> {
  function createStampedSteps(database: Database): StoredRecord[][] {
    const now = store.services.getCurrentTime()
    return createSteps(database).map((drafts) =>
      drafts.map((draft) =>
        dataRecordSchema.parse(stampRecord(draft, findStoredRecord(database, draft.id), now)),
      ),
    )
  }
  return writeRecords(store, createStampedSteps, { isLocalChange: true })
}

/** Creates or replaces records whose write order does not matter. */
export function saveRecords(store: AppStore, drafts: readonly Draft[]): Promise<void> {
  return saveRecordSteps(store, () => [drafts])
}
