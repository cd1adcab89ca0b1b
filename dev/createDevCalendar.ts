import type { CalendarService } from '@/services/calendar'
import { FakeCalendar } from '@/test/fakeCalendar'

/**
 * `?calendar=denied` denies permission, `failing` rejects every call after the permission request,
 * and `none` has no writable calendar.
 */
export function createDevCalendar(parameters: URLSearchParams): CalendarService {
  const state = parameters.get('calendar')
  const calendar = new FakeCalendar()
  calendar.permission = state === 'denied' ? 'denied' : 'granted'
  calendar.shouldFail = state === 'failing'
  if (state === 'none') calendar.calendars = []
  return calendar
}
