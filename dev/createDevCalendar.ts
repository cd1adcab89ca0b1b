import type { CalendarService } from '@/services/calendar'
import { FakeCalendar } from '@/test/fakeCalendar'

export function createDevCalendar(_parameters: URLSearchParams): CalendarService {
  return new FakeCalendar()
}
