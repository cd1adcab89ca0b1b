import { useServices } from '@/hooks/useAppStore'
import { useRequestConfirmation } from '@/hooks/useOverlay'
import type { CalendarFailure } from '@/store/calendarAccess'

const FAILURE_MESSAGES: Record<CalendarFailure, string> = {
  denied: 'Sward doesn’t have access to your calendar. Allow full access in your phone’s settings.',
  noCalendar:
    'This phone has no calendar that Sward can add to. Set one up in your calendar app, then try again.',
  failed: 'Sward couldn’t reach your calendar just now.',
}

interface FailureReport {
  failure: CalendarFailure
  title: string
  /** Precedes the explanation of `failure`. */
  introduction?: string
  onRetry(): void
}

/** Returns a function that explains a failure in a sheet, and offers system settings or a retry. */
export function useReportCalendarFailure(): (report: FailureReport) => Promise<void> {
  const { openSystemSettings } = useServices()
  const requestConfirmation = useRequestConfirmation()

  return async function reportFailure({ failure, title, introduction, onRetry }) {
    const choice = await requestConfirmation({
      title,
      message: [introduction, FAILURE_MESSAGES[failure]].filter(Boolean).join(' '),
      confirmLabel: failure === 'denied' ? 'Open Settings' : 'Try again',
      cancelLabel: 'Not now',
    })
    if (choice !== 'confirmed') return
    if (failure === 'denied') await openSystemSettings()
    else onRetry()
  }
}
