import { FakeSyncStore } from '@/dev/fakeSyncStore'
import { US_LOCALE } from '@/dev/locales'
import { MemoryStorage } from '@/dev/memoryStorage'
import { toLocalNoon } from '@/domain/dates'
import { createAppStore } from '@/store/appStore'
import { loadStore } from '@/store/loadStore'

import { TODAY } from './factories'
import { FakeCalendar } from './fakeCalendar'

let idCount = 0

/** `records` seeds the storage and `today` starts the clock; other options replace a service. */
export function createTestServices({ records = [], today = TODAY, ...overrides } = {}) {
  let currentTimeMs = toLocalNoon(today).getTime()
  return {
    storage: new MemoryStorage(records),
    syncStore: new FakeSyncStore(),
    calendar: new FakeCalendar(),
    datePicker: { presentation: 'dialog', pickDate: jest.fn(async () => null) },
    printer: { sharePdf: jest.fn(async () => undefined) },
    files: { shareTextFile: jest.fn(async () => undefined), pickFile: jest.fn(async () => null) },
    haptics: { notifySuccess: jest.fn(), notifyWarning: jest.fn() },
    systemUi: {
      hideSplashScreen: jest.fn(),
      applyAppearance: jest.fn(),
      moveScreenReaderFocus: jest.fn(),
    },
    locale: US_LOCALE,
    appVersion: '1.0.0',
    openSystemSettings: jest.fn(async () => undefined),
    // Each reading is 1 ms later than the last, so records have a creation order.
    getCurrentTime: () => new Date((currentTimeMs += 1)),
    createId: () => `generated-${(idCount += 1)}`,
    ...overrides,
  }
}

/** Returns a loaded store. It takes the options of `createTestServices`. */
export async function createTestStore(options) {
  const store = createAppStore(createTestServices(options))
  await loadStore(store)
  return store
}

/** Returns what a relaunch would load from `storage`. */
export async function readStoredDatabase(storage) {
  return (await createTestStore({ storage })).getState().database
}
