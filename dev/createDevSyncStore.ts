import type { SyncStore } from '@/services/syncStore'

export function createDevSyncStore(_parameters: URLSearchParams): SyncStore {
  return { isAvailable: async () => false, pull: async () => [], push: async () => undefined }
}
