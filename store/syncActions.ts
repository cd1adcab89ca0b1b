import { findStoredRecord, getAllRecords } from '@/domain/database'
import type { StoredRecord } from '@/domain/records'
import { assertNotAborted } from '@/sync/abort'
import { getFingerprint } from '@/sync/fingerprint'
import { selectWinningRecords } from '@/sync/mergeRecords'
import { createPurgeMarkers } from '@/sync/purgeTombstones'
import { mapFailure } from '@/sync/syncError'
import { orderWriteSteps } from '@/sync/writeOrder'

import type { AppState, AppStore } from './appStore'
import { getSelectedProperty } from './selectors'
import type { Settings } from './settings'
import { updateSettings } from './settingsActions'
import { writeRecords } from './writeRecords'

export function hasUnpushedChanges({ database, settings }: AppState): boolean {
  return getFingerprint(database) !== settings.pushedFingerprint
}

export function purgeTombstones(store: AppStore): Promise<void> {
  return writeRecords(
    store,
    (database) => [createPurgeMarkers(database, store.services.getCurrentTime())],
    { isLocalChange: false },
  )
}

/** Checks `signal` inside the write queue, where an erase may have run first. */
function updateSettingsUnlessAborted(
  store: AppStore,
  change: Partial<Settings>,
  signal: AbortSignal,
): Promise<void> {
  return updateSettings(store, () => {
    assertNotAborted(signal)
    return change
  })
}

/** Without a stored selection the first property is shown, and a merge could change which that is. */
async function persistSelectedProperty(store: AppStore, signal: AbortSignal): Promise<void> {
  const state = store.getState()
  const selectedPropertyId = getSelectedProperty(state)?.id
  if (selectedPropertyId && selectedPropertyId !== state.settings.selectedPropertyId) {
    await updateSettingsUnlessAborted(store, { selectedPropertyId }, signal)
  }
}

/** Winners are selected inside the write queue, so a save made during the pull is compared too. */
async function mergeRemoteRecords(
  store: AppStore,
  remoteRecords: readonly StoredRecord[],
  signal: AbortSignal,
): Promise<void> {
  if (remoteRecords.length === 0) return
  await persistSelectedProperty(store, signal)
  await writeRecords(
    store,
    (database) => {
      assertNotAborted(signal)
      return orderWriteSteps(
        database,
        selectWinningRecords((id) => findStoredRecord(database, id), remoteRecords),
      )
    },
    { isLocalChange: false },
  )
}

/** Pulls, merges and pushes once. It rejects with a `SyncError`, and writes nothing once aborted. */
export async function exchangeRecords(
  store: AppStore,
  { isIncremental, signal }: { isIncremental: boolean; signal: AbortSignal },
): Promise<void> {
  const { syncStore, getCurrentTime } = store.services
  const findLocalRecord = (id: string): StoredRecord | undefined =>
    findStoredRecord(store.getState().database, id)

  const remoteRecords = await mapFailure(
    'cloudRead',
    syncStore.pull({ findLocalRecord, isIncremental, signal }),
  )
  await mapFailure('deviceStorage', mergeRemoteRecords(store, remoteRecords, signal))

  const state = store.getState()
  const hasChanges = hasUnpushedChanges(state)
  await mapFailure(
    'cloudWrite',
    syncStore.push(getAllRecords(state.database), { hasChanges, signal }),
  )
  if (!hasChanges) return

  const change = {
    pushedFingerprint: getFingerprint(state.database),
    lastSyncAt: getCurrentTime().toISOString(),
  }
  await mapFailure('deviceStorage', updateSettingsUnlessAborted(store, change, signal))
}
