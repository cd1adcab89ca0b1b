import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'

import { toIsoDate, toLocalNoon, type IsoDate } from '@/domain/dates'

import type { DatePickerService, InlineDatePickerProps } from '../datePicker'

function pickDate(initialDate: IsoDate): Promise<IsoDate | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(initialDate),
      onValueChange: (_event, date) => resolve(toIsoDate(date)),
      onDismiss: () => resolve(null),
    })
  })
}

function InlineDatePicker({
  value,
  colorScheme,
  accentColor,
  onChange,
}: InlineDatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalNoon(value)}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(toIsoDate(date))}
      style={{ alignSelf: 'center' }}
    />
  )
}

export function createNativeDatePicker(): DatePickerService {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', pickDate }
    : { presentation: 'inline', InlineDatePicker }
}
