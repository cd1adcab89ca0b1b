import { z } from 'zod/v3'

import type { AppStore } from './appStore'
import { applyRepairs } from './recoveryActions'
import { decodeValue, encodeValue } from './storageFormat'

/** Event ids belong to one device, so this key is never part of a snapshot or backup. */
export const CALENDAR_LINKS_KEY = 'sward/calendarLinks'

const linkSchema = z.object({
  eventId: z.string(),
  /** The serialized `CalendarPlan` that the event was last written with. */
  content: z.string(),
})

const linksSchema = z.record(linkSchema.nullable())

/** Null marks a closed plan that had an event; it gets a new one when it is open again. */
export type CalendarLink = z.infer<typeof linkSchema> | null

/** Keyed by plan id. */
export type CalendarLinks = Record<string, CalendarLink>

function isCalendarLinks(data: unknown): data is CalendarLinks {
  return linksSchema.safeParse(data).success
}

/**
 * Rejects when the stored value is unreadable or has a newer `schemaVersion`. A corrupt value is
 * quarantined and reads as no links: its events stay in the calendar and are no longer updated.
 */
export async function readCalendarLinks(store: AppStore): Promise<CalendarLinks> {
  const [text = null] = await store.services.storage.getItems([CALENDAR_LINKS_KEY])
  if (text === null) return {}

  const result = decodeValue(text, isCalendarLinks)
  if (result.status === 'ok') return result.value
  if (result.status === 'newerVersion')
    throw new Error(`value of ${CALENDAR_LINKS_KEY} has a newer schemaVersion`)

  const repair = { key: CALENDAR_LINKS_KEY, corruptText: text, replacementText: encodeValue({}) }
  await store.enqueueWrite(() => applyRepairs(store, [repair]))
  return {}
}

export function writeCalendarLinks(store: AppStore, links: CalendarLinks): Promise<void> {
  const text = encodeValue(links)
  return store.enqueueWrite(() => store.services.storage.setItem(CALENDAR_LINKS_KEY, text))
}
