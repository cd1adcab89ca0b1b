import type { UnitSystem } from '@/domain/measures'

/** Device-local values. They are never part of a snapshot or backup. */
export interface Settings {
  /** Null follows the locale. */
  unitSystem: UnitSystem | null
  appearance: 'system' | 'light' | 'dark'
  selectedPropertyId: string | null
  isSyncEnabled: boolean
  lastSyncAt: string | null
  /** The fingerprint of the records in the last push; see `getFingerprint`. */
  pushedFingerprint: string | null
  /** Null uses the device's default calendar. */
  calendarId: string | null
  tankSizeGal: number | null
  carrierGalPer1k: number | null
}

export const DEFAULT_SETTINGS: Settings = {
  unitSystem: null,
  appearance: 'system',
  selectedPropertyId: null,
  isSyncEnabled: true,
  lastSyncAt: null,
  pushedFingerprint: null,
  calendarId: null,
  tankSizeGal: null,
  carrierGalPer1k: null,
}
