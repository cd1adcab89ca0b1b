import type { CalendarService, DeviceCalendar } from '@/services/calendar'

export type CalendarFailure = 'denied' | 'noCalendar' | 'failed'

/** Prompts for permission when needed. Resolves with at least one calendar, or with the failure. */
export async function requestCalendars(
  calendar: CalendarService,
): Promise<DeviceCalendar[] | CalendarFailure> {
  try {
    if (!(await calendar.requestPermission())) return 'denied'
    const calendars = await calendar.listCalendars()
    return calendars.length > 0 ? calendars : 'noCalendar'
  } catch {
    return 'failed'
  }
}

/** Falls back to the device's default, then to the first, when `calendarId` names no calendar. */
export function selectCalendar(
  calendars: readonly DeviceCalendar[],
  calendarId: string | null,
): DeviceCalendar | undefined {
  return (
    calendars.find(({ id }) => id === calendarId) ??
    calendars.find(({ isDefault }) => isDefault) ??
    calendars[0]
  )
}
