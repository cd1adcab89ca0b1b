import { useState, type ReactNode } from 'react'
import { useController, type FieldValues } from 'react-hook-form'

import type { FieldProps } from './fieldProps'
import { PickerButton } from './PickerButton'
import { OptionSheet, type Option } from '../ui/OptionSheet'

interface SelectProps {
  label: string
  options: readonly Option<unknown>[]
  hint?: string
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  hint,
}: FieldProps<Values, Output> & SelectProps): ReactNode {
  const { field, fieldState } = useController({ control, name })
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption = options.find((option) => option.value === field.value)
  return (
    <>
      <PickerButton
        label={label}
        valueText={selectedOption?.label ?? null}
        error={fieldState.error?.message}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
