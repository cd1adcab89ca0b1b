import { US_LOCALE } from '@/dev/locales'
import { createFormatter } from '@/domain/formatter'
import { addPlanEvents, reconcilePlanEvents } from '@/store/calendarActions'
import { createCalendarStore } from '@/store/calendarStore'

import { createTestStore } from './createTestServices'
import { createPlan, createProduct, createProperty } from './factories'

const formatter = createFormatter({ ...US_LOCALE, unitSystem: 'us' })

export const PROPERTY = createProperty()
export const PLAN = createPlan({ id: 'plan-1', reminder: true })

export async function createCalendarStores(
  options = { records: [PROPERTY, createProduct(), PLAN] },
) {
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

/** `PLAN` has the event `event-1`. */
export async function createLinkedStores() {
  const stores = await createCalendarStores()
  await stores.addEvent()
  return stores
}
