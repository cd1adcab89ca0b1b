import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { openSettings } from 'expo-linking'

import type { Services } from '../services'
import { createNativeCalendar } from './calendar'
import { createNativeDatePicker } from './datePicker'
import { nativeFiles } from './files'
import { nativeHaptics } from './haptics'
import { readDeviceLocale } from './locale'
import { nativePrinter } from './printer'
import { nativeStorage } from './storage'
import { createNativeSyncStore } from './syncStore'
import { createNativeSystemUi } from './systemUi'

export function createNativeServices(): Services {
  return {
    storage: nativeStorage,
    syncStore: createNativeSyncStore(),
    calendar: createNativeCalendar(),
    datePicker: createNativeDatePicker(),
    printer: nativePrinter,
    files: nativeFiles,
    haptics: nativeHaptics,
    systemUi: createNativeSystemUi(),
    locale: readDeviceLocale(),
    appVersion: Constants.expoConfig?.version ?? '',
    openSystemSettings: () => openSettings(),
    getCurrentTime: () => new Date(),
    createId: () => randomUUID(),
  }
}
