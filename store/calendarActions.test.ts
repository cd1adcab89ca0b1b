import { US_LOCALE } from '@/dev/locales'
import { createDatabase, getAllRecords } from '@/domain/database'
import { createFormatter } from '@/domain/formatter'
import { createTestStore } from '@/test/createTestServices'
import { createApplication, createPlan, createProduct, createProperty } from '@/test/factories'

import { addPlanEvents, reconcilePlanEvents, removePlanEvent } from './calendarActions'
import { CALENDAR_LINKS_KEY } from './calendarLinks'
import { createCalendarStore } from './calendarStore'
import { deleteRecord, undeleteRecord } from './deleteActions'
import { eraseAllDevices, eraseDevice } from './eraseActions'
import { setPlanStatus } from './planActions'
import { deleteProperty } from './propertyActions'
import { updateSettings } from './settingsActions'
import { saveRecords, writeRecords } from './writeRecords'

const formatter = createFormatter({ ...US_LOCALE, unitSystem: 'us' })
const property = createProperty()
const product = createProduct()
const plan = createPlan({ id: 'plan-1', reminder: true })

async function createStores(options = { records: [property, product, plan] }) {
  const appStore = await createTestStore(options)
  const store = createCalendarStore(appStore)
  return {
    appStore,
    store,
    calendar: appStore.services.calendar,
    storage: appStore.services.storage,
    addEvent: () => addPlanEvents(store, ['plan-1'], formatter),
    reconcileEvents: () => reconcilePlanEvents(store, formatter),
  }
}

async function createLinkedStores() {
  const stores = await createStores()
  await stores.addEvent()
  return stores
}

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
    const { appStore, calendar, addEvent } = await createStores()
    await updateSettings(appStore, { calendarId })

    await addEvent()

    expect(calendar.listEvents()).toMatchObject([{ calendarId: expectedCalendarId }])
  })

  it('creates one event for two concurrent calls', async () => {
    const { calendar, addEvent } = await createStores()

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
    const { calendar, addEvent } = await createStores()
    Object.assign(calendar, calendarState)

    expect(await addEvent()).toBe(expectedResult)
  })

  it('removes the event again when its link cannot be stored', async () => {
    const { calendar, storage, addEvent } = await createStores()
    storage.remainingWriteCount = 0

    expect(await addEvent()).toBe('failed')
    expect(calendar.events.size).toBe(0)
  })

  it.each([
    ['corrupt', '{"schemaVersion":1,"da'],
    ['newer', '{"schemaVersion":2,"data":{}}'],
  ])('does not overwrite %s links', async (_description, text) => {
    const { storage, addEvent } = await createStores()
    storage.values.set(CALENDAR_LINKS_KEY, text)

    expect(await addEvent()).toBe('failed')
    expect(storage.values.get(CALENDAR_LINKS_KEY)).toBe(text)
  })

  it('reads the links again after a failed read', async () => {
    const { storage, addEvent } = await createStores()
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

describe('reconcilePlanEvents', () => {
  const movedPlan = { ...plan, date: '2027-10-09' }

  it('updates the event of an edited plan', async () => {
    const { appStore, calendar, reconcileEvents } = await createLinkedStores()
    await saveRecords(appStore, [{ ...movedPlan, reminder: false }])

    await reconcileEvents()

    expect(calendar.listEvents()).toMatchObject([{ date: '2027-10-09', reminder: false }])
  })

  it('updates the event of a plan merged from another device', async () => {
    const { appStore, calendar, reconcileEvents } = await createLinkedStores()
    await writeRecords(appStore, () => [[movedPlan]], { isLocalChange: false })

    await reconcileEvents()

    expect(calendar.listEvents()).toMatchObject([{ date: '2027-10-09' }])
  })

  it('uses the stored links after a relaunch', async () => {
    const { storage, calendar } = await createLinkedStores()
    const { appStore, reconcileEvents } = await createStores({ storage, calendar })
    await saveRecords(appStore, [movedPlan])

    await reconcileEvents()

    expect(calendar.listEvents()).toMatchObject([{ date: '2027-10-09' }])
  })

  it('makes no calendar call for an unchanged plan', async () => {
    const { calendar, reconcileEvents } = await createLinkedStores()
    const updateEvent = jest.spyOn(calendar, 'updateEvent')

    await reconcileEvents()

    expect(updateEvent).not.toHaveBeenCalled()
  })

  it('creates no event for a plan with a reminder that this device never added', async () => {
    const { calendar, reconcileEvents } = await createStores()
    calendar.permission = 'granted'

    await reconcileEvents()

    expect(calendar.events.size).toBe(0)
  })

  it.each([
    ['the plan is skipped', (appStore) => setPlanStatus(appStore, 'plan-1', 'skipped')],
    ['the plan is deleted', (appStore) => deleteRecord(appStore, plan)],
    [
      'the plan is done',
      (appStore) => saveRecords(appStore, [createApplication({ id: 'plan-1:done' })]),
    ],
    ['the property is deleted', (appStore) => deleteProperty(appStore, property)],
    ['this device is erased', eraseDevice],
    ['every device is erased', eraseAllDevices],
  ])('removes the event after %s', async (_description, changeRecords) => {
    const { appStore, calendar, reconcileEvents } = await createLinkedStores()
    await changeRecords(appStore)

    await reconcileEvents()

    expect(calendar.events.size).toBe(0)
  })

  it('keeps no link to an erased plan', async () => {
    const { appStore, store, reconcileEvents } = await createLinkedStores()
    await eraseAllDevices(appStore)

    await reconcileEvents()

    expect(store.getState().links).toEqual({})
  })

  it('restores the event when a deletion is undone', async () => {
    const { appStore, calendar, reconcileEvents } = await createLinkedStores()
    await deleteRecord(appStore, plan)
    await reconcileEvents()
    await undeleteRecord(appStore, plan)

    await reconcileEvents()

    expect(calendar.listEvents()).toMatchObject([{ planId: 'plan-1', reminder: true }])
  })

  it('clears the link of a missing event without a failure', async () => {
    const { appStore, store, calendar, reconcileEvents } = await createLinkedStores()
    calendar.events.clear()
    await saveRecords(appStore, [movedPlan])

    await reconcileEvents()

    expect(store.getState()).toEqual({ links: {}, isOutdated: false })
  })

  it('keeps the link and does not prompt after permission is revoked', async () => {
    const { appStore, store, calendar, reconcileEvents } = await createLinkedStores()
    Object.assign(calendar, { permission: 'denied', permissionRequestCount: 0 })
    await saveRecords(appStore, [movedPlan])

    await reconcileEvents()

    expect(store.getState()).toMatchObject({
      links: { 'plan-1': { eventId: 'event-1' } },
      isOutdated: true,
    })
    expect(calendar.permissionRequestCount).toBe(0)
  })

  it('finishes a failed removal on the next run', async () => {
    const { appStore, calendar, reconcileEvents } = await createLinkedStores()
    await deleteRecord(appStore, plan)
    calendar.shouldFail = true
    await reconcileEvents()
    calendar.shouldFail = false

    await reconcileEvents()

    expect(calendar.events.size).toBe(0)
  })

  it('keeps the events while the database has failed to load', async () => {
    const { appStore, calendar, reconcileEvents } = await createLinkedStores()
    appStore.setState({ loadStatus: 'corrupt', database: createDatabase() })

    await reconcileEvents()

    expect(calendar.events.size).toBe(1)
  })
})
