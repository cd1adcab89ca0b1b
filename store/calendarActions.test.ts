import { getAllRecords } from '@/domain/database'
import { createCalendarStores, createLinkedStores } from '@/test/createCalendarStores'

import { removePlanEvent } from './calendarActions'
import { CALENDAR_LINKS_KEY } from './calendarLinks'
import { listQuarantineKeys } from './recoveryActions'
import { updateSettings } from './settingsActions'

describe('addPlanEvents', () => {
  it('writes the event to the default calendar', async () => {
    const { calendar } = await createLinkedStores()

    expect(calendar.listEvents()).toEqual([
      {
        planId: 'plan-1',
        calendarId: 'home',
        title: 'Apply Turf food 24-0-6 · Front',
        description: '0.75 lb N per 1,000 · 15.625 lb in all',
        date: '2027-10-02',
        reminder: true,
      },
    ])
  })

  it.each([
    ['work', 'work'],
    ['removed-calendar', 'home'],
  ])('with calendarId "%s" writes to "%s"', async (calendarId, expectedCalendarId) => {
    const { appStore, calendar, addEvent } = await createCalendarStores()
    await updateSettings(appStore, { calendarId })

    await addEvent()

    expect(calendar.listEvents()).toMatchObject([{ calendarId: expectedCalendarId }])
  })

  it('creates one event for two concurrent calls', async () => {
    const { calendar, addEvent } = await createCalendarStores()

    await Promise.all([addEvent(), addEvent()])

    expect(calendar.events.size).toBe(1)
  })

  it('keeps the event id out of the records that are synced and backed up', async () => {
    const { appStore, storage } = await createLinkedStores()

    expect(JSON.stringify(getAllRecords(appStore.getState().database))).not.toContain('event-1')
    expect(storage.values.get(CALENDAR_LINKS_KEY)).toContain('event-1')
  })

  it.each([
    ['denied', { permission: 'denied' }],
    ['noCalendar', { calendars: [] }],
    ['failed', { shouldFail: true }],
  ])('resolves with "%s" for a calendar with %j', async (expectedResult, calendarState) => {
    const { calendar, addEvent } = await createCalendarStores()
    Object.assign(calendar, calendarState)

    expect(await addEvent()).toBe(expectedResult)
  })

  it('removes the event again when its link cannot be stored', async () => {
    const { calendar, storage, addEvent } = await createCalendarStores()
    storage.remainingWriteCount = 0

    expect(await addEvent()).toBe('failed')
    expect(calendar.events.size).toBe(0)
  })

  it('does not overwrite links with a newer schemaVersion', async () => {
    const { storage, addEvent } = await createCalendarStores()
    storage.values.set(CALENDAR_LINKS_KEY, '{"schemaVersion":2,"data":{}}')

    expect(await addEvent()).toBe('failed')
    expect(storage.values.get(CALENDAR_LINKS_KEY)).toBe('{"schemaVersion":2,"data":{}}')
  })

  it('quarantines corrupt links and adds the event', async () => {
    const { storage, addEvent } = await createCalendarStores()
    storage.values.set(CALENDAR_LINKS_KEY, '{"schemaVersion":1,"da')

    expect(await addEvent()).toBe('added')
    expect(await storage.getItems(await listQuarantineKeys(storage))).toEqual([
      '{"schemaVersion":1,"da',
    ])
  })

  it('does not overwrite corrupt links that cannot be quarantined', async () => {
    const { storage, addEvent } = await createCalendarStores()
    storage.values.set(CALENDAR_LINKS_KEY, '{"schemaVersion":1,"da')
    storage.remainingWriteCount = 0

    expect(await addEvent()).toBe('failed')
    expect(storage.values.get(CALENDAR_LINKS_KEY)).toBe('{"schemaVersion":1,"da')
  })

  it('reads the links again after a failed read', async () => {
    const { storage, addEvent } = await createCalendarStores()
    storage.shouldFailReads = true
    await addEvent()
    storage.shouldFailReads = false

    expect(await addEvent()).toBe('added')
  })
})

describe('removePlanEvent', () => {
  it('removes the event, and reconciliation does not restore it', async () => {
    const { store, calendar, reconcileEvents } = await createLinkedStores()

    await removePlanEvent(store, 'plan-1')
    await reconcileEvents()

    expect(calendar.events.size).toBe(0)
  })
})
