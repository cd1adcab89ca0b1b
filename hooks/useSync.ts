import { createContext, use } from 'react'
import { useStore } from 'zustand'

import type { SyncController, SyncOutcome, SyncStatus } from '@/store/syncController'

export const SyncControllerContext = createContext<SyncController | null>(null)

function useSyncController(): SyncController {
  const controller = use(SyncControllerContext)
  if (!controller) throw new Error('useSyncController must be called below SyncProvider')
  return controller
}

/** Re-renders only when the result of `selector` changes. */
export function useSyncStatus<Value>(selector: (status: SyncStatus) => Value): Value {
  return useStore(useSyncController().statusStore, selector)
}

/** `syncNow` never rejects, and resolves after a run that includes every earlier save. */
export function useSync(): { status: SyncStatus; syncNow(): Promise<SyncOutcome> } {
  const { statusStore, syncNow } = useSyncController()
  return { status: useStore(statusStore), syncNow }
}
