import { SCHEMA_VERSION } from '@/domain/records'
import type { KeyValueStorage } from '@/services/storage'
import { getShardKey } from '@/store/storageFormat'

const FAULTY_KEY = getShardKey(0)

const FAULTY_VALUES: Record<string, string> = {
  corrupt: `{"schemaVersion":${SCHEMA_VERSION},"data":[{"id":"`,
  newer: JSON.stringify({ schemaVersion: SCHEMA_VERSION + 1, data: [] }),
}

/** Simulates `?storage=corrupt|unreadable|newer|full`. A faulty value lasts until it is replaced. */
export function addStorageFault(storage: KeyValueStorage, fault: string | null): KeyValueStorage {
  if (fault === null) return storage
  let faultyValue = FAULTY_VALUES[fault]
  return {
    async getItems(keys) {
      if (fault === 'unreadable') throw new Error('storage read failed: storage=unreadable')
      const values = await storage.getItems(keys)
      return values.map((value, index) =>
        keys[index] === FAULTY_KEY ? (faultyValue ?? value) : value,
      )
    },
    async setItem(key, value) {
      if (fault === 'full') throw new Error(`write of ${key} failed: storage=full`)
      await storage.setItem(key, value)
      if (key === FAULTY_KEY) faultyValue = undefined
    },
    removeItems: (keys) => storage.removeItems(keys),
    getAllKeys: () => storage.getAllKeys(),
  }
}
