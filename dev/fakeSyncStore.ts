import type { SyncStore } from '@/services/syncStore'

export class FakeSyncStore implements SyncStore {
  isAvailable = async (): Promise<boolean> => false
  pull = async (): Promise<never[]> => []
  push = async (): Promise<void> => undefined
}
