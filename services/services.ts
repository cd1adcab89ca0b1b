import type { CalendarService } from './calendar'
import type { DatePickerService } from './datePicker'
import type { FileService } from './files'
import type { HapticsService } from './haptics'
import type { DeviceLocale } from './locale'
import type { PdfPrinter } from './printer'
import type { KeyValueStorage } from './storage'
import type { SyncStore } from './syncStore'
import type { SystemUiService } from './systemUi'

/** Everything that the app needs from the device. An entry point constructs it once. */
export interface Services {
  storage: KeyValueStorage
  syncStore: SyncStore
  calendar: CalendarService
  datePicker: DatePickerService
  printer: PdfPrinter
  files: FileService
  haptics: HapticsService
  systemUi: SystemUiService
  locale: DeviceLocale
  appVersion: string
  openSystemSettings(): Promise<void>
  getCurrentTime(): Date
  createId(): string
}
