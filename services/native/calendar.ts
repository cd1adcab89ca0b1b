// The `...Async` functions of the package root type-check but throw.
import {
  AlarmMethod,
  Availability,
  createEventAsync,
  deleteEventAsync,
  EntityTypes,
  getCalendarsAsync,
  getDefaultCalendarAsync,
  getEventAsync,
  requestCalendarPermissionsAsync,
  updateEventAsync,
  type Calendar,
  type Event,
} from 'expo-calendar/legacy'
import { Platform } from 'react-native'

import type { CalendarPlan } from '@/domain/calendarPlan'
import { addToDate, type IsoDate } from '@/domain/dates'

import { hasErrorCode } from './hasErrorCode'
import type { CalendarService } from '../calendar'

/** Relative to the start of an all-day event: 18:00 on the previous day. */
const ALARM_OFFSET_MINUTES = -360

/** The codes of iOS and Android. No other error, such as a denied permission, means missing. */
const MISSING_EVENT_CODES = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND']

function createPlanMarker(planId: string): string {
  return `[Sward plan ${planId}]`
}

/** Android defines an all-day event in UTC; iOS reads the local date of each bound. */
function createAllDayRange(date: IsoDate): Partial<Event> {
  if (Platform.OS === 'ios') {
    return { startDate: new Date(`${date}T00:00:00`), endDate: new Date(`${date}T23:59:59`) }
  }
  return {
    startDate: new Date(`${date}T00:00:00Z`),
    endDate: new Date(`${addToDate(date, 1, 'day')}T00:00:00Z`),
    timeZone: 'UTC',
    endTimeZone: 'UTC',
  }
}

/** Returns every field, because an update resets the ones that it omits. */
function createEventDetails(plan: CalendarPlan): Partial<Event> {
  return {
    ...createAllDayRange(plan.date),
    allDay: true,
    availability: Availability.FREE,
    title: plan.title,
    notes: `${plan.description}\n\n${createPlanMarker(plan.planId)}`,
    alarms: plan.reminder
      ? [{ relativeOffset: ALARM_OFFSET_MINUTES, method: AlarmMethod.ALERT }]
      : [],
  }
}

/** Android event ids are row numbers, so after a device restore `id` can name any appointment. */
async function isPlanEvent(id: string, planId: string): Promise<boolean> {
  try {
    const { notes } = await getEventAsync(id)
    return !!notes && notes.includes(createPlanMarker(planId))
  } catch (error) {
    if (MISSING_EVENT_CODES.some((code) => hasErrorCode(error, code))) return false
    throw error
  }
}

async function findDefaultCalendar(calendars: Calendar[]): Promise<Calendar | undefined> {
  if (Platform.OS !== 'ios') return calendars.find(({ isPrimary }) => isPrimary)
  try {
    return await getDefaultCalendarAsync()
  } catch (error) {
    if (hasErrorCode(error, 'ERR_DEFAULT_CALENDAR_NOT_FOUND')) return undefined
    throw error
  }
}

export function createNativeCalendar(): CalendarService {
  return {
    requestPermission: async () => (await requestCalendarPermissionsAsync()).granted,

    async listCalendars() {
      // Without an entity type, iOS also requires the reminders permission.
      const calendars = await getCalendarsAsync(EntityTypes.EVENT)
      const writableCalendars = calendars.filter(({ allowsModifications }) => allowsModifications)
      const defaultCalendar = await findDefaultCalendar(writableCalendars)
      return writableCalendars.map(({ id, title, source }) => ({
        id,
        title,
        accountName: source.name,
        isDefault: id === defaultCalendar?.id,
      }))
    },

    createEvent: (plan, calendarId) => createEventAsync(calendarId, createEventDetails(plan)),

    async updateEvent(id, plan) {
      if (!(await isPlanEvent(id, plan.planId))) return 'missing'
      await updateEventAsync(id, createEventDetails(plan))
      return 'updated'
    },

    async deleteEvent(id, planId) {
      if (await isPlanEvent(id, planId)) await deleteEventAsync(id)
    },
  }
}
