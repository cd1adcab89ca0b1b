import type { StoredRecord } from '@/domain/records'
import { groupByShard } from '@/domain/shards'
import type { KeyValueStorage } from '@/services/storage'
import { encodeShard, getShardKey } from '@/store/storageFormat'

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>()
  shouldFailReads = false
  /** Writes that succeed before every later write rejects. */
  remainingWriteCount = Infinity

  constructor(records: readonly StoredRecord[] = []) {
    for (const [shardIndex, shard] of groupByShard(records)) {
      this.values.set(getShardKey(shardIndex), encodeShard(shard))
    }
  }

  async getItems(keys: readonly string[]): Promise<(string | null)[]> {
    if (this.shouldFailReads) throw new Error('storage read failed: shouldFailReads is true')
    return keys.map((key) => this.values.get(key) ?? null)
  }

  async setItem(key: string, value: string): Promise<void> {
    this.consumeWrite(key)
    this.values.set(key, value)
  }

  async removeItems(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.consumeWrite(key)
      this.values.delete(key)
    }
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()]
  }

  private consumeWrite(key: string): void {
    if (this.remainingWriteCount <= 0)
      throw new Error(`write of ${key} failed: remainingWriteCount is 0`)
    this.remainingWriteCount -= 1
  }
}
