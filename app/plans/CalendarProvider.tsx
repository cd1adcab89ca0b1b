import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { useStore } from 'zustand'

import { useAppState, useAppStore, useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useOverlayStore } from '@/hooks/useOverlay'
import { reconcilePlanEvents } from '@/store/calendarActions'
import { createCalendarStore } from '@/store/calendarStore'

import { CalendarStoreContext } from './useCalendarStore'

/** Keeps reconciliation out of start-up and out of the transition that follows a save. */
const RECONCILE_DELAY_MS = 500

/** Keeps linked calendar events equal to their plans, whatever changed the database. */
export function CalendarProvider({ children }: { children: ReactNode }): ReactNode {
  const appStore = useAppStore()
  const overlayStore = useOverlayStore()
  const [store] = useState(() => createCalendarStore(appStore))
  const isReady = useAppState((state) => state.loadStatus === 'ready')
  const isOutdated = useStore(store, (state) => state.isOutdated)
  const database = useDatabase()
  const formatter = useFormatter()

  useEffect(() => {
    if (!isReady) return undefined
    const timer = setTimeout(() => reconcilePlanEvents(store, formatter), RECONCILE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [store, isReady, database, formatter])

  // The Plan tab always shows the failure. The toast follows an edit and never replaces an Undo.
  const reportFailure = useEffectEvent(() => {
    if (appStore.getState().localChangeCount === 0 || overlayStore.getState().toast?.action) return
    overlayStore.setState({ toast: { message: 'Saved, but your calendar wasn’t updated.' } })
  })
  useEffect(() => {
    if (isOutdated) reportFailure()
  }, [isOutdated])

  return <CalendarStoreContext value={store}>{children}</CalendarStoreContext>
}
