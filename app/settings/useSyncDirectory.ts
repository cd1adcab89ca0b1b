import { useEffect, useState } from 'react'

import { useServices } from '@/hooks/useAppStore'
import { useShowToast } from '@/hooks/useOverlay'
import { useSync } from '@/hooks/useSync'
import type { SyncDirectoryInfo } from '@/services/syncStore'

export interface SyncDirectory {
  /** Null while no directory is picked, and on iOS. */
  directoryInfo: SyncDirectoryInfo | null
  /** Opens the system picker, then syncs. */
  pickDirectory(): Promise<void>
}

export function useSyncDirectory(): SyncDirectory {
  const { directoryPicker } = useServices().syncStore
  const { status, syncNow } = useSync()
  const showToast = useShowToast()
  const [directoryInfo, setDirectoryInfo] = useState<SyncDirectoryInfo | null>(null)
  const isUnavailable = status.state === 'unavailable'

  // A run follows every pick, and each completed run changes `lastSyncAt`.
  useEffect(() => {
    directoryPicker?.getDirectoryInfo().then(setDirectoryInfo, () => setDirectoryInfo(null))
  }, [directoryPicker, isUnavailable, status.lastSyncAt])

  async function pickDirectory(): Promise<void> {
    try {
      if (!(await directoryPicker?.pickDirectory())) return
    } catch {
      return showToast({ message: 'That folder can’t be used. Choose another one.' })
    }
    await syncNow()
  }

  return { directoryInfo, pickDirectory }
}
