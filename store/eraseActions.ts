import { createDatabaseFromShards, getAllRecords, type Database } from '@/domain/database'
import type { DataRecord, DeletionMarker, RecordType } from '@/domain/records'
import { groupByShard } from '@/domain/shards'
import { getNextUpdatedAt } from '@/domain/stampRecord'

import { assertLoaded, type AppStore } from './appStore'
import { listQuarantineKeys } from './recoveryActions'
import { updateSettings } from './settingsActions'
import { encodeShard, getShardKey, SHARD_KEYS } from './storageFormat'
import { writeRecords } from './writeRecords'

/**
 * Products go before their stock movements, so no stock is computed from a part of them.
 * Properties go last, so Settings stays reachable and an interrupted erase can be repeated.
 */
const ERASE_STEP_INDEXES: Record<RecordType, number> = {
  plan: 0,
  cap: 0,
  product: 1,
  restock: 2,
  stockAdjustment: 2,
  application: 2,
  mow: 2,
  seasonGoal: 2,
  property: 3,
}

/** Groups live records and tombstones into steps. Deletion markers are left out. */
function createEraseSteps(database: Database): DataRecord[][] {
  const steps: DataRecord[][] = [[], [], [], []]
  for (const record of getAllRecords(database)) {
    if ('recordType' in record) steps[ERASE_STEP_INDEXES[record.recordType]]?.push(record)
  }
  return steps
}

function removeQuarantinedValues(store: AppStore): Promise<void> {
  const { storage } = store.services
  return store.enqueueWrite(async () => {
    const keys = await listQuarantineKeys(storage)
    if (keys.length > 0) await storage.removeItems(keys)
  })
}

/** Removing the keys is not atomic on iOS, so the shards are first emptied step by step. */
function removeAllRecords(store: AppStore): Promise<void> {
  const { storage } = store.services
  return store.enqueueWrite(async () => {
    assertLoaded(store)
    const { database } = store.getState()
    const shards = [...database.shards]
    const shardRemovals = createEraseSteps(database).flatMap((step) => [...groupByShard(step)])
    try {
      for (const [shardIndex, records] of shardRemovals) {
        const removedIds = new Set(records.map(({ id }) => id))
        const shard = shards[shardIndex]?.filter(({ id }) => !removedIds.has(id)) ?? []
        await storage.setItem(getShardKey(shardIndex), encodeShard(shard))
        shards[shardIndex] = shard
      }
      await storage.removeItems(SHARD_KEYS)
      shards.fill([])
    } finally {
      store.setState({ database: createDatabaseFromShards(shards) })
    }
  })
}

/**
 * Turns sync off first, so that the cloud does not refill the device. Without `pushedFingerprint`,
 * a later sync reads every file again. Other devices keep their records.
 */
export async function eraseDevice(store: AppStore): Promise<void> {
  await updateSettings(store, { isSyncEnabled: false, lastSyncAt: null, pushedFingerprint: null })
  await removeQuarantinedValues(store)
  await removeAllRecords(store)
}

/** Replaces every record with a deletion marker, which the next sync carries to other devices. */
export async function eraseAllDevices(store: AppStore): Promise<void> {
  function createMarkerSteps(database: Database): DeletionMarker[][] {
    const now = store.services.getCurrentTime()
    return createEraseSteps(database).map((step) =>
      step.map((record) => ({
        id: record.id,
        updatedAt: getNextUpdatedAt(record, now),
        deleted: true,
      })),
    )
  }
  await removeQuarantinedValues(store)
  await writeRecords(store, createMarkerSteps, { isLocalChange: true })
}
