import { createCalendarPlan, type CalendarPlan } from '@/domain/calendarPlan'
import { findStoredRecord } from '@/domain/database'
import type { Formatter } from '@/domain/formatter'
import type { DeviceCalendar } from '@/services/calendar'

import { requestCalendars, selectCalendar, type CalendarFailure } from './calendarAccess'
import type { CalendarLink, CalendarLinks } from './calendarLinks'
import type { CalendarStore } from './calendarStore'

async function createLinkedEvent(
  store: CalendarStore,
  plan: CalendarPlan,
  calendars: readonly DeviceCalendar[],
): Promise<void> {
  const { calendar } = store.appStore.services
  const target = selectCalendar(calendars, store.appStore.getState().settings.calendarId)
  if (!target) throw new Error('calendars must contain a writable calendar, received none')

  const eventId = await calendar.createEvent(plan, target.id)
  try {
    await store.saveLink(plan.planId, { eventId, content: JSON.stringify(plan) })
  } catch (error) {
    // Without its link, the event could never be updated or removed.
    await calendar.deleteEvent(eventId, plan.planId)
    throw error
  }
}

/** Prompts for permission when needed. It skips plans that have an event, so it can be repeated. */
export async function addPlanEvents(
  store: CalendarStore,
  planIds: readonly string[],
  formatter: Formatter,
): Promise<'added' | CalendarFailure> {
  const calendars = await requestCalendars(store.appStore.services.calendar)
  if (typeof calendars === 'string') return calendars
  try {
    await store.enqueueTask(async (links) => {
      for (const planId of planIds) {
        const plan = createCalendarPlan(store.appStore.getState().database, planId, formatter)
        if (plan && !links[planId]) await createLinkedEvent(store, plan, calendars)
      }
    })
    return 'added'
  } catch {
    return 'failed'
  }
}

/** Removes the event and its link, and leaves the plan as it is. */
export async function removePlanEvent(
  store: CalendarStore,
  planId: string,
): Promise<'removed' | CalendarFailure> {
  const { calendar } = store.appStore.services
  try {
    if (!(await calendar.requestPermission())) return 'denied'
    await store.enqueueTask(async ({ [planId]: link }) => {
      if (link) await calendar.deleteEvent(link.eventId, planId)
      await store.saveLink(planId, undefined)
    })
    return 'removed'
  } catch {
    return 'failed'
  }
}

async function reconcileOpenPlan(
  store: CalendarStore,
  plan: CalendarPlan,
  link: CalendarLink,
): Promise<void> {
  const { calendar } = store.appStore.services
  if (!link) return createLinkedEvent(store, plan, await calendar.listCalendars())

  const content = JSON.stringify(plan)
  if (content === link.content) return
  const result = await calendar.updateEvent(link.eventId, plan)
  await store.saveLink(plan.planId, result === 'missing' ? undefined : { ...link, content })
}

async function reconcileClosedPlan(
  store: CalendarStore,
  planId: string,
  link: CalendarLink,
): Promise<void> {
  if (link) await store.appStore.services.calendar.deleteEvent(link.eventId, planId)

  // A done, skipped or deleted plan still has its content; an erased or purged one does not.
  const record = findStoredRecord(store.appStore.getState().database, planId)
  const canReopen = record !== undefined && 'recordType' in record
  if (!canReopen) await store.saveLink(planId, undefined)
  else if (link) await store.saveLink(planId, null)
}

/**
 * Makes each linked event match its plan: an open plan has a current event, any other has none.
 * It never prompts and never rejects. A failed link is kept for the next run and sets `isOutdated`.
 */
export function reconcilePlanEvents(store: CalendarStore, formatter: Formatter): Promise<void> {
  async function reconcileLinks(links: CalendarLinks): Promise<void> {
    let isOutdated = false
    for (const [planId, link] of Object.entries(links)) {
      const { loadStatus, database } = store.appStore.getState()
      // A database that failed to load is empty, which does not mean that its plans are deleted.
      if (loadStatus !== 'ready') return
      const plan = createCalendarPlan(database, planId, formatter)
      try {
        if (plan) await reconcileOpenPlan(store, plan, link)
        else await reconcileClosedPlan(store, planId, link)
      } catch {
        isOutdated = true
      }
    }
    store.setState({ isOutdated })
  }

  return store.enqueueTask(reconcileLinks).catch(() => store.setState({ isOutdated: true }))
}
