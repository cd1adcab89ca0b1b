import { createDatabaseFromShards } from '@/domain/database'
import type { KeyValueStorage } from '@/services/storage'

import type { AppState, AppStore } from './appStore'
import { decodeSettings, decodeShard, SETTINGS_KEY, SHARD_KEYS } from './storageFormat'

async function readState(storage: KeyValueStorage): Promise<Partial<AppState>> {
  let values: (string | null)[]
  try {
    values = await storage.getItems([SETTINGS_KEY, ...SHARD_KEYS])
  } catch {
    return { loadStatus: 'unreadable' }
  }

  const [settingsText = null, ...shardTexts] = values
  const settings = decodeSettings(settingsText)
  const shardResults = shardTexts.map(decodeShard)
  if ([settings, ...shardResults].some(({ status }) => status === 'newerVersion')) {
    return { loadStatus: 'newerVersion' }
  }

  const shards = shardResults.flatMap((result) => (result.status === 'ok' ? [result.value] : []))
  if (settings.status !== 'ok' || shards.length < SHARD_KEYS.length)
    return { loadStatus: 'corrupt' }
  try {
    return {
      loadStatus: 'ready',
      settings: settings.value,
      database: createDatabaseFromShards(shards),
    }
  } catch {
    // Indexing throws on a record whose recordType is unknown.
    return { loadStatus: 'corrupt' }
  }
}

/** Reads storage into the store. It never writes, and reports a failure through `loadStatus`. */
export function loadStore(store: AppStore): Promise<void> {
  return store.enqueueWrite(async () => store.setState(await readState(store.services.storage)))
}
