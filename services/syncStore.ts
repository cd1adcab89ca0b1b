import type { StoredRecord } from '@/domain/records'

export interface SyncStore {
  isAvailable(): Promise<boolean>
  pull(): Promise<StoredRecord[]>
  push(records: readonly StoredRecord[]): Promise<void>
}
