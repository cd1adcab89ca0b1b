import { createStore, type StoreApi } from 'zustand/vanilla'

import type { SkippedSnapshot } from '@/services/syncStore'
import { assertNotAborted, runWithTimeout } from '@/sync/abort'
import { createScheduler } from '@/sync/scheduler'
import { SyncError, type SyncFailureReason } from '@/sync/syncError'

import type { AppState, AppStore } from './appStore'
import { exchangeRecords, hasUnpushedChanges, purgeTombstones } from './syncActions'

const SAVE_DEBOUNCE_MS = 5000
const SYNC_TIMEOUT_MS = 30_000
/** A pull only starts an iCloud download, so an unreadable file is tried again shortly. */
const DOWNLOAD_RETRY_DELAY_MS = 10_000
const MAX_DOWNLOAD_RETRY_COUNT = 6

export type SyncOutcome = 'synced' | 'off' | 'unavailable' | 'failed'

export interface SyncStatus {
  /** `pending` means that saved changes wait for the next run. */
  state: SyncOutcome | 'syncing' | 'pending'
  /** The reason for the latest failure; meaningful while `state` is `failed`. */
  failureReason: SyncFailureReason
  lastSyncAt: string | null
  skippedSnapshots: readonly SkippedSnapshot[]
}

export interface SyncController {
  statusStore: StoreApi<SyncStatus>
  /** Never rejects. */
  syncNow(): Promise<SyncOutcome>
  /** Schedules the first run and follows the app store. The returned function undoes both. */
  startScheduling(): () => void
}

function isSyncActive({ loadStatus, settings }: AppState): boolean {
  return loadStatus === 'ready' && settings.isSyncEnabled
}

function createInitialStatus(state: AppState): SyncStatus {
  return {
    state: isSyncActive(state) ? 'syncing' : 'off',
    failureReason: 'cloudRead',
    lastSyncAt: state.settings.lastSyncAt,
    skippedSnapshots: [],
  }
}

/** Decides when the app syncs, and reports how each run ended. */
export function createSyncController(store: AppStore): SyncController {
  const { syncStore, getCurrentTime } = store.services
  const statusStore = createStore(() => createInitialStatus(store.getState()))
  const scheduler = createScheduler(runSync)
  let abortController = new AbortController()
  let downloadRetryCount = 0
  // True while the records are known to include the last push. Only an erase or a recovery can
  // remove records, and both deactivate sync first.
  let isIncremental = false

  function scheduleDownloadRetry(skippedSnapshots: readonly SkippedSnapshot[]): void {
    const isDownloading = skippedSnapshots.some(({ reason }) => reason === 'unreadable')
    downloadRetryCount = isDownloading ? downloadRetryCount + 1 : 0
    if (isDownloading && downloadRetryCount <= MAX_DOWNLOAD_RETRY_COUNT) {
      scheduler.runAfter(DOWNLOAD_RETRY_DELAY_MS)
    }
  }

  async function attemptSync(signal: AbortSignal): Promise<SyncOutcome> {
    const isAvailable = await syncStore.isAvailable()
    assertNotAborted(signal)
    if (!isAvailable) {
      statusStore.setState({ state: 'unavailable', skippedSnapshots: [] })
      return 'unavailable'
    }

    statusStore.setState({ state: 'syncing' })
    isIncremental ||= !hasUnpushedChanges(store.getState())
    await exchangeRecords(store, { isIncremental, signal })
    assertNotAborted(signal)
    isIncremental = true

    const isPending = hasUnpushedChanges(store.getState())
    const skippedSnapshots = syncStore.getSkippedSnapshots()
    statusStore.setState({
      state: isPending ? 'pending' : 'synced',
      lastSyncAt: getCurrentTime().toISOString(),
      skippedSnapshots,
    })
    if (!isPending) scheduleDownloadRetry(skippedSnapshots)
    return 'synced'
  }

  async function runSync(): Promise<SyncOutcome> {
    // The purge also runs with sync off. After a failed write, the next run repeats it.
    await purgeTombstones(store).catch(() => undefined)
    if (!isSyncActive(store.getState())) return 'off'

    abortController = new AbortController()
    try {
      return await runWithTimeout(attemptSync, abortController, SYNC_TIMEOUT_MS)
    } catch (error) {
      if (!isSyncActive(store.getState())) return 'off'
      const failureReason = error instanceof SyncError ? error.reason : 'cloudRead'
      statusStore.setState({ state: 'failed', failureReason })
      return 'failed'
    }
  }

  function handleStoreChange(state: AppState, previousState: AppState): void {
    if (isSyncActive(state) !== isSyncActive(previousState)) {
      abortController.abort()
      isIncremental = false
      statusStore.setState(createInitialStatus(state))
      scheduler.runAfter(0)
    } else if (isSyncActive(state) && state.localChangeCount !== previousState.localChangeCount) {
      if (statusStore.getState().state === 'synced') statusStore.setState({ state: 'pending' })
      scheduler.runAfter(SAVE_DEBOUNCE_MS)
    }
  }

  function startScheduling(): () => void {
    const unsubscribe = store.subscribe(handleStoreChange)
    // A timer, so that the first screen is drawn before any sync work starts.
    scheduler.runAfter(0)
    return () => {
      unsubscribe()
      scheduler.cancelDelayedRun()
      abortController.abort()
    }
  }

  return { statusStore, syncNow: scheduler.runNow, startScheduling }
}
