import type { CalendarService } from '@/services/calendar'
import { FakeCalendar } from '@/test/fakeCalendar'

/**
 * `?calendar=denied` denies permission, `failing` rejects every call after the permission request,
 * `none` has no writable calendar, and `outdated` creates events but rejects their updates.
 */
export function createDevCalendar(parameters: URLSearchParams): CalendarService {
  const state = parameters.get('calendar')
  const calendar = new FakeCalendar()
  calendar.permission = state === 'denied' ? 'denied' : 'granted'
  calendar.shouldFail = state === 'failing'
  if (state === 'none') calendar.calendars = []
  if (state === 'outdated')
    calendar.updateEvent = () => Promise.reject(new Error('updateEvent failed: calendar=outdated'))
  return calendar
}
