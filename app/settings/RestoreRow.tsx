import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import type { ReactNode } from 'react'

import { useAppStore } from '@/hooks/useAppStore'
import { useSync } from '@/hooks/useSync'

import { TaskRow } from './TaskRow'
import { useRestoreBackup, type RestoreTarget } from './useRestoreBackup'

/** Syncs first, so that a record deleted on another device is restored as a newer version. */
function useSyncedTarget(): RestoreTarget {
  const store = useAppStore()
  const { syncNow } = useSync()
  return {
    async loadDatabase() {
      await syncNow()
      return store.getState().database
    },
  }
}

interface RestoreRowProps {
  subtitle: string
  /** Defaults to the loaded store. */
  target?: RestoreTarget
}

export function RestoreRow({ subtitle, target }: RestoreRowProps): ReactNode {
  const syncedTarget = useSyncedTarget()
  const { progress, startRestore } = useRestoreBackup(target ?? syncedTarget)
  return (
    <TaskRow
      icon={ArchiveRestore}
      tone="mow"
      title="Restore a backup"
      subtitle={subtitle}
      progress={progress}
      onPress={startRestore}
    />
  )
}
