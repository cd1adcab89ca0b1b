import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'

import type { DecimalInput } from '@/domain/fieldSchemas'
import type { Measure } from '@/domain/measures'
import { useFormatter } from '@/hooks/useFormatter'

import type { FieldProps } from './fieldProps'
import { Input, type InputProps } from './Input'
import { useInputBinding } from './useInputBinding'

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
  return <NumberInput {...useInputBinding({ control, name })} {...inputProps} />
}
