import type { StoredRecord } from '@/domain/records'
import type { PullOptions, PushOptions, SkippedSnapshot, SyncStore } from '@/services/syncStore'
import { assertNotAborted } from '@/sync/abort'
import { mergeRecords } from '@/sync/mergeRecords'

/** The records of one cloud account, by id. Devices that share it sync with each other. */
export type FakeCloudAccount = Map<string, StoredRecord>

/** One device's connection to an in-memory cloud account. */
export class FakeSyncStore implements SyncStore {
  readonly account: FakeCloudAccount
  isSignedIn = true
  /** Makes `pull` and `push` reject, as in airplane mode. */
  shouldFail = false
  /** The duration of each `pull` and `push`. */
  delayMs = 0
  skippedSnapshots: readonly SkippedSnapshot[] = []

  constructor(account: FakeCloudAccount = new Map()) {
    this.account = account
  }

  async isAvailable(): Promise<boolean> {
    return this.isSignedIn
  }

  async pull({ signal }: PullOptions = {}): Promise<StoredRecord[]> {
    await this.simulateRequest(signal)
    return [...this.account.values()]
  }

  async push(records: readonly StoredRecord[], { signal }: PushOptions = {}): Promise<void> {
    await this.simulateRequest(signal)
    for (const record of mergeRecords([...this.account.values()], records)) {
      this.account.set(record.id, record)
    }
  }

  getSkippedSnapshots(): readonly SkippedSnapshot[] {
    return this.skippedSnapshots
  }

  private async simulateRequest(signal: AbortSignal | undefined): Promise<void> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs))
    assertNotAborted(signal)
    if (!this.isSignedIn) throw new Error('request failed: isSignedIn is false')
    if (this.shouldFail) throw new Error('request failed: shouldFail is true')
  }
}
