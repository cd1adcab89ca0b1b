import { useEffect, useState, type ReactNode } from 'react'
import { AppState } from 'react-native'

import { useAppStore } from '@/hooks/useAppStore'
import { SyncControllerContext } from '@/hooks/useSync'
import { hasUnpushedChanges } from '@/store/syncActions'
import { createSyncController } from '@/store/syncController'

import { usePropertySyncNotices } from './usePropertySyncNotices'

/** Runs sync in the background for as long as the app is open. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const store = useAppStore()
  const [controller] = useState(() => createSyncController(store))
  usePropertySyncNotices(controller)

  useEffect(() => controller.startScheduling(), [controller])

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      // Timers stop in the background, so a debounced save would wait until the next launch.
      const shouldFlush = appState === 'background' && hasUnpushedChanges(store.getState())
      if (appState === 'active' || shouldFlush) void controller.syncNow()
    })
    return () => subscription.remove()
  }, [store, controller])

  return <SyncControllerContext value={controller}>{children}</SyncControllerContext>
}
