import { useState } from 'react'

import type { Database } from '@/domain/database'
import { formatFullDate } from '@/domain/dateFormat'
import { toIsoDate } from '@/domain/dates'
import { useAppStore } from '@/hooks/useAppStore'
import { useRequestConfirmation, useShowToast } from '@/hooks/useOverlay'
import { restoreBackup } from '@/store/backupActions'
import { countVisibleChanges, selectRestoredRecords, summarizeRestore } from '@/sync/restoreRecords'
import type { Snapshot } from '@/sync/snapshot'

import { RestorePreview } from './RestorePreview'
import type { TaskProgress } from './TaskRow'
import { usePickBackup } from './usePickBackup'

/** The steps of a restore that differ between a loaded store and storage recovery. */
export interface RestoreTarget {
  /** Resolves with the records that the preview compares with, or null to end the restore. */
  loadDatabase(): Promise<Database | null>
  /** Runs after the confirmation and before the first write. */
  prepareStore?(): Promise<void>
}

/**
 * Picks a backup, previews it and writes it. The prompts are root overlays, so the restore
 * continues when the arriving records replace the screen that started it.
 */
export function useRestoreBackup(target: RestoreTarget): {
  progress: TaskProgress | null
  startRestore(): Promise<void>
} {
  const store = useAppStore()
  const requestConfirmation = useRequestConfirmation()
  const showToast = useShowToast()
  const [progress, setProgress] = useState<TaskProgress | null>(null)
  const pickBackup = usePickBackup(setProgress)

  async function confirmRestore(backup: Snapshot): Promise<boolean> {
    setProgress({ label: 'Comparing with your records' })
    const database = await target.loadDatabase()
    setProgress(null)
    if (!database) return false

    const now = store.services.getCurrentTime()
    const summary = summarizeRestore(database, selectRestoredRecords(database, backup.records, now))
    if (countVisibleChanges(summary) === 0) {
      showToast({ message: 'That backup has nothing new for this device.' })
      return false
    }
    const backupDate = formatFullDate(toIsoDate(new Date(backup.createdAt)))
    const result = await requestConfirmation({
      title: 'Restore this backup?',
      message: `Made on ${backupDate}. It is merged with your records, and newer edits stay.`,
      detail: <RestorePreview summary={summary} />,
      confirmLabel: 'Restore',
      cancelLabel: 'Cancel',
    })
    return result === 'confirmed'
  }

  async function writeBackup(backup: Snapshot): Promise<void> {
    const label = 'Restoring'
    try {
      setProgress({ label, ratio: 0 })
      await target.prepareStore?.()
      await restoreBackup(store, backup.records, (ratio) => setProgress({ label, ratio }))
      store.services.haptics.notifySuccess()
      showToast({ message: 'Backup restored' })
    } catch {
      setProgress(null)
      const result = await requestConfirmation({
        title: 'The restore didn’t finish',
        message: 'Free up some storage and try again. Nothing will be added twice.',
        confirmLabel: 'Try again',
        cancelLabel: 'Close',
      })
      if (result === 'confirmed') await writeBackup(backup)
    }
  }

  async function startRestore(): Promise<void> {
    const backup = await pickBackup()
    if (backup && (await confirmRestore(backup))) await writeBackup(backup)
    setProgress(null)
  }

  return { progress, startRestore }
}
