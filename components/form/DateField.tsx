import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { useState, type ReactNode } from 'react'
import { useController, type FieldValues } from 'react-hook-form'

import { formatDate } from '@/domain/dateFormat'
import type { IsoDate } from '@/domain/dates'
import { useServices, useToday } from '@/hooks/useAppStore'
import { useTheme } from '@/hooks/useTheme'

import type { FieldProps } from './fieldProps'
import { PickerButton } from './PickerButton'
import { Button } from '../ui/Button'
import { Sheet } from '../ui/Sheet'

interface DateInputProps {
  label: string
  value: IsoDate
  error?: string
  onChange(date: IsoDate): void
}

/** A date input that is not bound to a form. */
export function DateInput({ label, value, error, onChange }: DateInputProps): ReactNode {
  const { datePicker } = useServices()
  const { colors, colorScheme } = useTheme()
  const today = useToday()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  async function openPicker(): Promise<void> {
    if (datePicker.presentation === 'inline') return setIsSheetOpen(true)
    const date = await datePicker.pickDate(value)
    if (date) onChange(date)
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={value === today ? 'Today' : formatDate(value, today)}
        icon={CalendarDays}
        error={error}
        onPress={openPicker}
      />
      {isSheetOpen && datePicker.presentation === 'inline' && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <datePicker.InlineDatePicker
            value={value}
            colorScheme={colorScheme}
            accentColor={colors.primary}
            onChange={onChange}
          />
          <Button label="Done" onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  )
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label = 'Date',
}: FieldProps<Values, Output> & { label?: string }): ReactNode {
  const { field, fieldState } = useController({ control, name })
  return (
    <DateInput
      label={label}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  )
}
