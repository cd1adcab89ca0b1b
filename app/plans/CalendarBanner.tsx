import CalendarX from 'lucide-react-native/icons/calendar-x'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { AlertRow } from '@/components/ui/AlertRow'

import { useCalendarActions } from './useCalendarActions'
import { useCalendarStore } from './useCalendarStore'

/** Shown while an event does not match its plan. */
export function CalendarBanner(): ReactNode {
  const isOutdated = useStore(useCalendarStore(), (state) => state.isOutdated)
  const { updateCalendar } = useCalendarActions()
  if (!isOutdated) return null
  return (
    <AlertRow
      tone="warning"
      icon={CalendarX}
      title="Calendar not updated"
      message="Your plans are saved."
      action={{ label: 'Update', onPress: updateCalendar }}
    />
  )
}
