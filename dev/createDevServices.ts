import { toIsoDate, toLocalNoon } from '@/domain/dates'
import type { Services } from '@/services/services'

import appConfig from '../app.json'
import { BrowserDatePicker } from './BrowserDatePicker'
import { browserFiles, browserPrinter } from './browserFiles'
import { createDevCalendar } from './createDevCalendar'
import { createDevStorage } from './createDevStorage'
import { createDevSyncStore } from './createDevSyncStore'
import { GERMAN_LOCALE, US_LOCALE } from './locales'
import { addStorageFault } from './storageFaults'

/** `parameters` is the page's query string; docs/development.md lists what it accepts. */
export function createDevServices(parameters: URLSearchParams): Services {
  const today = parameters.get('today')
  const clockOffsetMs = today ? toLocalNoon(today).getTime() - Date.now() : 0
  const getCurrentTime = (): Date => new Date(Date.now() + clockOffsetMs)

  return {
    storage: addStorageFault(
      createDevStorage(parameters, toIsoDate(getCurrentTime())),
      parameters.get('storage'),
    ),
    syncStore: createDevSyncStore(parameters),
    calendar: createDevCalendar(parameters),
    datePicker: { presentation: 'inline', InlineDatePicker: BrowserDatePicker },
    printer: browserPrinter,
    files: browserFiles,
    haptics: {
      notifySuccess: () => console.info('haptic feedback: success'),
      notifyWarning: () => console.info('haptic feedback: warning'),
    },
    systemUi: {
      hideSplashScreen: () => undefined,
      moveScreenReaderFocus: () => undefined,
      applyAppearance: (_appearance, backgroundColor) =>
        document.body.style.setProperty('background', backgroundColor),
    },
    locale: parameters.get('locale') === 'de' ? GERMAN_LOCALE : US_LOCALE,
    appVersion: appConfig.expo.version,
    openSystemSettings: async () => window.alert('On a phone, the system settings open here.'),
    getCurrentTime,
    createId: () => crypto.randomUUID(),
  }
}
