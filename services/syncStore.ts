import type { StoredRecord } from '@/domain/records'

export interface PullOptions {
  /** Lets the store omit, and not validate, the versions that this device already has. */
  findLocalRecord?(id: string): StoredRecord | undefined
  /** True when this device still has everything that it last pushed, which may then be omitted. */
  isIncremental?: boolean
  signal?: AbortSignal
}

export interface PushOptions {
  /** False when the records equal the last push. The store then writes only if that copy is lost. */
  hasChanges?: boolean
  /** Once it is aborted, the store starts no further write. */
  signal?: AbortSignal
}

/** `unreadable` is usually a file that has not been downloaded yet. */
export type SkipReason = 'unreadable' | 'damaged' | 'foreign' | 'newerVersion' | 'oversized'

export interface SkippedSnapshot {
  /** Null when the provider exposes only an opaque id. */
  fileName: string | null
  reason: SkipReason
}

/** True when a file holds another device's changes that a later pull can still deliver. */
export function hasUnmergedSnapshot(snapshots: readonly SkippedSnapshot[]): boolean {
  return snapshots.some(({ reason }) => reason === 'unreadable' || reason === 'newerVersion')
}

export interface SyncDirectoryInfo {
  isReachable: boolean
  /** True for a directory in the device's own storage, which no other device sees. */
  isLocalOnly: boolean
}

export interface SyncDirectoryPicker {
  /** Resolves with null until a directory has been picked. */
  getDirectoryInfo(): Promise<SyncDirectoryInfo | null>
  /** Resolves with false on cancel. */
  pickDirectory(): Promise<boolean>
}

export interface SyncStore {
  isAvailable(): Promise<boolean>
  /** Resolves with the winning version of each record in the cloud account. */
  pull(options?: PullOptions): Promise<StoredRecord[]>
  /** `records` is this device's whole state, with the result of the last `pull` merged in. */
  push(records: readonly StoredRecord[], options?: PushOptions): Promise<void>
  /** The files that the last `pull` could not use. */
  getSkippedSnapshots(): readonly SkippedSnapshot[]
  /** Present where the user chooses the location (Android); absent for iCloud. */
  directoryPicker?: SyncDirectoryPicker
}
