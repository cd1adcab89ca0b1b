import { useEffect, useState } from 'react'

import { useServices } from '@/hooks/useAppStore'
import { useShowToast } from '@/hooks/useOverlay'
import { useSync } from '@/hooks/useSync'
import type { SyncDirectoryInfo } from '@/services/syncStore'

interface SyncDirectory {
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
  const [pickCount, setPickCount] = useState(0)
  const isUnavailable = status.state === 'unavailable'

  useEffect(() => {
    directoryPicker?.getDirectoryInfo().then(setDirectoryInfo, () => setDirectoryInfo(null))
  }, [directoryPicker, isUnavailable, pickCount])

  async function pickDirectory(): Promise<void> {
    try {
      if (!(await directoryPicker?.pickDirectory())) return
    } catch {
      return showToast({ message: 'That folder can’t be used. Choose another one.' })
    }
    setPickCount((count) => count + 1)
    await syncNow()
  }

  return { directoryInfo, pickDirectory }
}
