import type { SyncStore } from '@/services/syncStore'

import { FakeSyncStore } from './fakeSyncStore'

export function createDevSyncStore(_parameters: URLSearchParams): SyncStore {
  return new FakeSyncStore()
}
