import type { StoredRecord } from '@/domain/records'
import type { PullOptions, PushOptions, SkippedSnapshot, SyncStore } from '@/services/syncStore'
import { assertNotAborted } from '@/sync/abort'
import { mergeRecords } from '@/sync/mergeRecords'

import { FakeConnection } from './fakeConnection'

/** The records of one cloud account, by id. Devices that share it sync with each other. */
type FakeCloudAccount = Map<string, StoredRecord>

/** One device's connection to an in-memory cloud account. */
export class FakeSyncStore extends FakeConnection implements SyncStore {
  readonly account: FakeCloudAccount
  skippedSnapshots: readonly SkippedSnapshot[] = []

  constructor(account: FakeCloudAccount = new Map()) {
    super()
    this.account = account
  }

  async pull({ signal }: PullOptions = {}): Promise<StoredRecord[]> {
    await this.simulateRequest()
    assertNotAborted(signal)
    return [...this.account.values()]
  }

  async push(records: readonly StoredRecord[], { signal }: PushOptions = {}): Promise<void> {
    await this.simulateRequest()
    assertNotAborted(signal)
    for (const record of mergeRecords([...this.account.values()], records)) {
      this.account.set(record.id, record)
    }
  }

  getSkippedSnapshots(): readonly SkippedSnapshot[] {
    return this.skippedSnapshots
  }
}
