import type { CalendarService } from '@/services/calendar'

export class FakeCalendar implements CalendarService {
  requestPermission = async (): Promise<boolean> => false
  listCalendars = async (): Promise<never[]> => []
  createEvent = async (): Promise<string> => ''
  updateEvent = async (): Promise<void> => undefined
  deleteEvent = async (): Promise<void> => undefined
}
