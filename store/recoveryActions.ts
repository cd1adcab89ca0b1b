import type { StoredRecord } from '@/domain/records'
import { createRecoveredProperties } from '@/domain/recoveredProperties'
import { groupByShard } from '@/domain/shards'
import { validateRecord } from '@/domain/validateRecord'
import type { KeyValueStorage } from '@/services/storage'

import type { AppStore } from './appStore'
import { loadStore } from './loadStore'
import { DEFAULT_SETTINGS } from './settings'
import {
  decodeSettings,
  decodeShard,
  encodeSettings,
  encodeShard,
  SETTINGS_KEY,
  SHARD_KEYS,
} from './storageFormat'

const QUARANTINE_KEY_PREFIX = 'sward/quarantine/'

/** The user may have turned sync off, so lost settings must not turn it on. */
const REPLACEMENT_SETTINGS = { ...DEFAULT_SETTINGS, isSyncEnabled: false }

interface ValueRepair {
  key: string
  corruptText: string
  replacementText: string
}

export interface StorageInspection {
  /** Every stored record that passes its schema. */
  validRecords: StoredRecord[]
  /** True when the repair adds a replacement for a lost property. */
  hasRecoveredProperty: boolean
  repairs: ValueRepair[]
}

function assertNotNewer(key: string, status: string): void {
  if (status === 'newerVersion') throw new Error(`value of ${key} has a newer schemaVersion`)
}

function inspectSettings(text: string | null): ValueRepair[] {
  const { status } = decodeSettings(text)
  assertNotNewer(SETTINGS_KEY, status)
  if (text === null || status === 'ok') return []
  const replacementText = encodeSettings(REPLACEMENT_SETTINGS)
  return [{ key: SETTINGS_KEY, corruptText: text, replacementText }]
}

interface ShardInspection {
  key: string
  validRecords: StoredRecord[]
  /** Null when the value is intact or absent. */
  corruptText: string | null
}

function inspectShard(key: string, text: string | null): ShardInspection {
  const result = decodeShard(text)
  assertNotNewer(key, result.status)
  const records = result.status === 'ok' ? result.value : []
  const validRecords = records.filter((record) => validateRecord(record).success)
  const isIntact = result.status === 'ok' && validRecords.length === records.length
  return { key, validRecords, corruptText: isIntact ? null : text }
}

/** Writes nothing. Rejects when a read fails or a value has a newer `schemaVersion`. */
export async function inspectStorage(storage: KeyValueStorage): Promise<StorageInspection> {
  const [settingsText = null, ...shardTexts] = await storage.getItems([SETTINGS_KEY, ...SHARD_KEYS])
  const shards = SHARD_KEYS.map((key, shardIndex) =>
    inspectShard(key, shardTexts[shardIndex] ?? null),
  )
  const validRecords = shards.flatMap((shard) => shard.validRecords)
  // Without its property, an intact record in another shard would stay hidden.
  const recoveredProperties = createRecoveredProperties(validRecords)
  const propertiesByShard = groupByShard(recoveredProperties)
  const shardRepairs = shards.flatMap((shard, shardIndex) => {
    const { key, corruptText } = shard
    if (corruptText === null) return []
    const records = [...shard.validRecords, ...(propertiesByShard.get(shardIndex) ?? [])]
    return { key, corruptText, replacementText: encodeShard(records) }
  })
  return {
    validRecords,
    hasRecoveredProperty: recoveredProperties.length > 0,
    repairs: [...inspectSettings(settingsText), ...shardRepairs],
  }
}

/** Copies each corrupt value to a quarantine key and replaces it. Call it in the write queue. */
export async function applyRepairs(store: AppStore, repairs: ValueRepair[]): Promise<void> {
  const { storage, getCurrentTime } = store.services
  const keyPrefix = `${QUARANTINE_KEY_PREFIX}${getCurrentTime().toISOString()}/`
  for (const { key, corruptText, replacementText } of repairs) {
    await storage.setItem(keyPrefix + key, corruptText)
    await storage.setItem(key, replacementText)
  }
}

/** Replaces each corrupt value with its valid part, and reloads. */
export async function repairStorage(store: AppStore): Promise<void> {
  await store.enqueueWrite(async () => {
    const { repairs } = await inspectStorage(store.services.storage)
    await applyRepairs(store, repairs)
  })
  await loadStore(store)
}

export async function listQuarantineKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(QUARANTINE_KEY_PREFIX))
}

/** Shares every stored value as it is. Rejects when no value can be read. */
export async function exportRawData(store: AppStore): Promise<void> {
  const { storage, files } = store.services
  const values: Record<string, string | null> = {}
  const unreadableKeys: string[] = []
  // One read per key, because one unreadable value fails a whole batch.
  for (const key of await storage.getAllKeys()) {
    try {
      values[key] = (await storage.getItems([key]))[0] ?? null
    } catch {
      unreadableKeys.push(key)
    }
  }
  if (Object.keys(values).length === 0) {
    throw new Error(`no value was readable, unreadableKeys.length is ${unreadableKeys.length}`)
  }
  await files.shareTextFile({
    fileName: `sward-raw-data-${store.getState().today}.json`,
    mimeType: 'application/json',
    content: JSON.stringify({ values, unreadableKeys }),
  })
}
