import { z } from 'zod/v3'

import { SCHEMA_VERSION } from '@/domain/records'

import type { AppStore } from './appStore'

/** Event ids belong to one device, so this key is never part of a snapshot or backup. */
export const CALENDAR_LINKS_KEY = 'sward/calendarLinks'

const linkSchema = z.object({
  eventId: z.string(),
  /** The serialized `CalendarPlan` that the event was last written with. */
  content: z.string(),
})

const storedLinksSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  data: z.record(linkSchema.nullable()),
})

/** Null marks a closed plan that had an event; it gets a new one when it is open again. */
export type CalendarLink = z.infer<typeof linkSchema> | null

/** Keyed by plan id. */
export type CalendarLinks = Record<string, CalendarLink>

/** Rejects when the stored value is unreadable, corrupt or from a newer version. */
export async function readCalendarLinks(store: AppStore): Promise<CalendarLinks> {
  const [text = null] = await store.services.storage.getItems([CALENDAR_LINKS_KEY])
  return text === null ? {} : storedLinksSchema.parse(JSON.parse(text)).data
}

export function writeCalendarLinks(store: AppStore, links: CalendarLinks): Promise<void> {
  const text = JSON.stringify({ schemaVersion: SCHEMA_VERSION, data: links })
  return store.enqueueWrite(() => store.services.storage.setItem(CALENDAR_LINKS_KEY, text))
}
