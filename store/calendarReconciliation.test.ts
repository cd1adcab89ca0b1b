import { createDatabase } from '@/domain/database'
import {
  createCalendarStores,
  createLinkedStores,
  PLAN,
  PROPERTY,
} from '@/test/createCalendarStores'
import { createApplication } from '@/test/factories'

import { deleteRecord, undeleteRecord } from './deleteActions'
import { eraseAllDevices, eraseDevice } from './eraseActions'
import { setPlanStatus } from './planActions'
import { deleteProperty } from './propertyActions'
import { saveRecords, writeRecords } from './writeRecords'

describe('reconcilePlanEvents', () => {
  const movedPlan = { ...PLAN, date: '2027-10-09' }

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
    const { appStore, reconcileEvents } = await createCalendarStores({ storage, calendar })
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
    const { calendar, reconcileEvents } = await createCalendarStores()
    calendar.permission = 'granted'

    await reconcileEvents()

    expect(calendar.events.size).toBe(0)
  })

  it.each([
    ['the plan is skipped', (appStore) => setPlanStatus(appStore, 'plan-1', 'skipped')],
    ['the plan is deleted', (appStore) => deleteRecord(appStore, PLAN)],
    [
      'the plan is done',
      (appStore) => saveRecords(appStore, [createApplication({ id: 'plan-1:done' })]),
    ],
    ['the property is deleted', (appStore) => deleteProperty(appStore, PROPERTY)],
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
    await deleteRecord(appStore, PLAN)
    await reconcileEvents()
    await undeleteRecord(appStore, PLAN)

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
    await deleteRecord(appStore, PLAN)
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
