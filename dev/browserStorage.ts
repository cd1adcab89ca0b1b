import type { KeyValueStorage } from '@/services/storage'

/** Keeps data in `localStorage`; `keyPrefix` separates simulated devices. */
export function createBrowserStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItems: async (keys) => keys.map((key) => localStorage.getItem(keyPrefix + key)),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItems: async (keys) => keys.forEach((key) => localStorage.removeItem(keyPrefix + key)),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length)),
  }
}
