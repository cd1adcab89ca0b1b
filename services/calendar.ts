import type { CalendarPlan } from '@/domain/calendarPlan'

export interface DeviceCalendar {
  id: string
  title: string
  accountName: string
  /** True for the calendar that the device uses for new events. */
  isDefault: boolean
}

/**
 * Only `requestPermission` prompts; the other methods reject without permission. An event is
 * missing when its id is unknown or names an event that does not belong to the plan.
 */
export interface CalendarService {
  /** Resolves with whether access is granted. */
  requestPermission(): Promise<boolean>
  /** Resolves with the writable calendars; there may be none. */
  listCalendars(): Promise<DeviceCalendar[]>
  /** Creates an all-day event and resolves with its id. */
  createEvent(plan: CalendarPlan, calendarId: string): Promise<string>
  updateEvent(id: string, plan: CalendarPlan): Promise<'updated' | 'missing'>
  /** Also resolves when the event is missing. */
  deleteEvent(id: string, planId: string): Promise<void>
}
