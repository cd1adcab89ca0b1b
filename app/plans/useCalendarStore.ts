import { createContext, use } from 'react'
import { useStore } from 'zustand'

import type { CalendarStore } from '@/store/calendarStore'

export const CalendarStoreContext = createContext<CalendarStore | null>(null)

export function useCalendarStore(): CalendarStore {
  const store = use(CalendarStoreContext)
  if (!store) throw new Error('useCalendarStore must be called below CalendarProvider')
  return store
}

export function useHasCalendarEvent(planId: string): boolean {
  return useStore(useCalendarStore(), ({ links }) => !!links?.[planId])
}
