import { useState } from 'react'

import { createDatabase, type Database } from '@/domain/database'
import { formatCount } from '@/domain/labels'
import { isLiveRecord } from '@/domain/records'
import { useAppStore } from '@/hooks/useAppStore'
import { useRequestConfirmation, useShowToast } from '@/hooks/useOverlay'
import { useRunWrite } from '@/hooks/useRunWrite'
import { useSync } from '@/hooks/useSync'
import { loadStore } from '@/store/loadStore'
import { inspectStorage, repairStorage, type StorageInspection } from '@/store/recoveryActions'

import type { TaskProgress } from '../settings/TaskRow'
import type { RestoreTarget } from '../settings/useRestoreBackup'

interface RecoveryActions {
  retryLoad(): Promise<void>
  /** Asks first, then repairs storage and loads its valid records. */
  openValidRecords(): Promise<void>
  repairProgress: TaskProgress | null
  restoreTarget: RestoreTarget
}

export function useRecoveryActions(): RecoveryActions {
  const store = useAppStore()
  const requestConfirmation = useRequestConfirmation()
  const showToast = useShowToast()
  const runWrite = useRunWrite()
  const { syncNow } = useSync()
  const [repairProgress, setRepairProgress] = useState<TaskProgress | null>(null)

  async function retryLoad(): Promise<void> {
    await loadStore(store)
    if (store.getState().loadStatus !== 'ready')
      showToast({ message: 'Your records still didn’t open.' })
  }

  /** Resolves with null when storage cannot be read and the user stops trying. */
  async function requestInspection(): Promise<StorageInspection | null> {
    try {
      return await inspectStorage(store.services.storage)
    } catch {
      const result = await requestConfirmation({
        title: 'Storage still can’t be read',
        message:
          'Sward won’t write over records that it can’t copy first, so nothing was changed. If restarting your phone doesn’t help, reinstall Sward and restore your backup from the first screen.',
        confirmLabel: 'Try again',
        cancelLabel: 'Close',
      })
      return result === 'confirmed' ? requestInspection() : null
    }
  }

  async function confirmRepair(inspection: StorageInspection): Promise<boolean> {
    const { validRecords, hasRecoveredProperty } = inspection
    const propertyNote = hasRecoveredProperty
      ? ' A lawn’s own details were damaged, so its entries open under “Recovered lawn”. Check its name and area.'
      : ''
    const recordCount = formatCount(validRecords.filter(isLiveRecord).length, 'record')
    const result = await requestConfirmation({
      title: 'Open what’s readable?',
      message: `Sward can read ${recordCount}. The damaged part is set aside, and you can export it from Settings. Totals may be off until sync or a backup brings back what is missing.${propertyNote}`,
      confirmLabel: 'Open my records',
      cancelLabel: 'Cancel',
    })
    return result === 'confirmed'
  }

  async function openValidRecords(): Promise<void> {
    setRepairProgress({ label: 'Checking your records' })
    const inspection = await requestInspection()
    setRepairProgress(null)
    if (inspection && (await confirmRepair(inspection))) await runWrite(repairStorage(store))
  }

  async function loadDatabase(): Promise<Database | null> {
    const inspection = await requestInspection()
    return inspection && createDatabase(inspection.validRecords)
  }

  async function prepareStore(): Promise<void> {
    await repairStorage(store)
    // The repair closes the recovery screen, and with it the row that shows the progress.
    showToast({ message: 'Restoring your backup…' })
    await syncNow()
  }

  return {
    retryLoad,
    openValidRecords,
    repairProgress,
    restoreTarget: { loadDatabase, prepareStore },
  }
}
