import type { UnitSystem } from '@/domain/measures'

import type { PaperSize } from './printer'

export interface DeviceLocale {
  languageTag: string
  defaultUnitSystem: UnitSystem
  decimalSeparator: string
  currencyCode: string
  /** 0 is Sunday. */
  firstWeekday: number
  paperSize: PaperSize
}
