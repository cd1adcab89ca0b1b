import type { ReactNode } from 'react'
import { useController, type FieldValues } from 'react-hook-form'

import type { FieldProps } from './fieldProps'
import { SwitchRow, type SwitchRowProps } from '../ui/SwitchRow'

/** A row: place it in a `RowGroup`. */
export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FieldProps<Values, Output> & Omit<SwitchRowProps, 'value' | 'onChange'>): ReactNode {
  const { field } = useController({ control, name })
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />
}
