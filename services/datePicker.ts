import type { ComponentType } from 'react'

import type { IsoDate } from '@/domain/dates'

export interface InlineDatePickerProps {
  value: IsoDate
  colorScheme: 'light' | 'dark'
  accentColor: string
  onChange(date: IsoDate): void
}

/** Android has a system dialog; iOS has a view that the app presents in a sheet. */
export type DatePickerService =
  | { presentation: 'dialog'; pickDate(initialDate: IsoDate): Promise<IsoDate | null> }
  | { presentation: 'inline'; InlineDatePicker: ComponentType<InlineDatePickerProps> }
