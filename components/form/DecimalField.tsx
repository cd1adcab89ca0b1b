import type { ReactNode } from 'react'
import { useController, type FieldValues } from 'react-hook-form'

import type { DecimalInput } from '@/domain/fieldSchemas'
import type { Measure } from '@/domain/measures'
import { useFormatter } from '@/hooks/useFormatter'

import type { FieldProps } from './fieldProps'
import { Input, type InputProps } from './Input'

interface DecimalProps extends Omit<InputProps, 'value'> {
  /** Scales a stored number for display and supplies the default suffix. Match the schema's. */
  measure?: Measure
}

/** A numeric input that is not bound to a form. */
export function NumberInput({
  value,
  measure,
  ...inputProps
}: DecimalProps & { value: DecimalInput }): ReactNode {
  const formatter = useFormatter()
  const text =
    typeof value === 'number' ? formatter.formatNumber(value * (measure?.scale ?? 1)) : value
  return (
    <Input
      value={text}
      inputMode="decimal"
      selectTextOnFocus
      suffix={measure?.label}
      {...inputProps}
    />
  )
}

/** Edits a `DecimalInput`. */
export function DecimalField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> & DecimalProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  return (
    <NumberInput
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...inputProps}
    />
  )
}
