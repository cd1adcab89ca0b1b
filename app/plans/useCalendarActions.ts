import { useFormatter } from '@/hooks/useFormatter'
import { useShowToast } from '@/hooks/useOverlay'
import { requestCalendars } from '@/store/calendarAccess'
import { addPlanEvents, reconcilePlanEvents, removePlanEvent } from '@/store/calendarActions'

import { useCalendarStore } from './useCalendarStore'
import { useReportCalendarFailure } from './useReportCalendarFailure'

/** Each action may prompt for permission, and reports its outcome to the user. */
interface CalendarActions {
  addToCalendar(planIds: readonly string[]): Promise<void>
  removeFromCalendar(planId: string): Promise<void>
  updateCalendar(): Promise<void>
}

export function useCalendarActions(): CalendarActions {
  const store = useCalendarStore()
  const formatter = useFormatter()
  const showToast = useShowToast()
  const reportFailure = useReportCalendarFailure()

  async function addToCalendar(planIds: readonly string[]): Promise<void> {
    const result = await addPlanEvents(store, planIds, formatter)
    if (result === 'added') return showToast({ message: 'Added to your calendar' })
    const isPartial = planIds.some((planId) => store.getState().links?.[planId])
    await reportFailure({
      failure: result,
      title: isPartial ? 'Some calendar events weren’t created' : 'No calendar event was created',
      introduction: planIds.length === 1 ? 'Your plan is saved.' : 'Your plans are saved.',
      onRetry: () => addToCalendar(planIds),
    })
  }

  async function removeFromCalendar(planId: string): Promise<void> {
    const result = await removePlanEvent(store, planId)
    if (result === 'removed') return showToast({ message: 'Removed from your calendar' })
    await reportFailure({
      failure: result,
      title: 'The event wasn’t removed',
      onRetry: () => removeFromCalendar(planId),
    })
  }

  async function updateCalendar(): Promise<void> {
    const calendars = await requestCalendars(store.appStore.services.calendar)
    await reconcilePlanEvents(store, formatter)
    if (!store.getState().isOutdated) return showToast({ message: 'Calendar updated' })
    await reportFailure({
      failure: typeof calendars === 'string' ? calendars : 'failed',
      title: 'Your calendar wasn’t updated',
      onRetry: updateCalendar,
    })
  }

  return { addToCalendar, removeFromCalendar, updateCalendar }
}
