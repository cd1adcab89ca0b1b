import { createStore, type StoreApi } from 'zustand/vanilla'

import type { AppStore } from './appStore'
import {
  readCalendarLinks,
  writeCalendarLinks,
  type CalendarLink,
  type CalendarLinks,
} from './calendarLinks'
import { createSerialQueue } from './serialQueue'

export interface CalendarState {
  /** Null until the stored links are read. */
  links: CalendarLinks | null
  /** True when the last reconciliation left an event that does not match its plan. */
  isOutdated: boolean
}

export interface CalendarStore extends StoreApi<CalendarState> {
  appStore: AppStore
  /**
   * Runs `task` with the current links after every earlier task has settled. It rejects without
   * running `task` when the links cannot be read, so an unreadable value is never overwritten.
   */
  enqueueTask(task: (links: CalendarLinks) => Promise<void>): Promise<void>
  /** Call it from a task. Undefined removes the link. */
  saveLink(planId: string, link: CalendarLink | undefined): Promise<void>
}

/** It has its own queue, so that a slow calendar never delays the saving of a record. */
export function createCalendarStore(appStore: AppStore): CalendarStore {
  const store = createStore<CalendarState>(() => ({ links: null, isOutdated: false }))

  async function loadLinks(): Promise<CalendarLinks> {
    const links = store.getState().links ?? (await readCalendarLinks(appStore))
    store.setState({ links })
    return links
  }

  const enqueue = createSerialQueue()
  function enqueueTask(task: (links: CalendarLinks) => Promise<void>): Promise<void> {
    return enqueue(async () => task(await loadLinks()))
  }

  async function saveLink(planId: string, link: CalendarLink | undefined): Promise<void> {
    const links = { ...(await loadLinks()) }
    if (link === undefined) delete links[planId]
    else links[planId] = link
    await writeCalendarLinks(appStore, links)
    store.setState({ links })
  }

  return { ...store, appStore, enqueueTask, saveLink }
}
