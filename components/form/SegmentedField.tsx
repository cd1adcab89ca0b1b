import type { ReactNode } from 'react'
import { useController, type FieldValues } from 'react-hook-form'

import type { FieldProps } from './fieldProps'
import { SegmentedControl, type SegmentedControlProps } from '../ui/SegmentedControl'

type SegmentedProps = Pick<SegmentedControlProps<unknown>, 'accessibilityLabel' | 'options'>

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  ...controlProps
}: FieldProps<Values, Output> & SegmentedProps): ReactNode {
  const { field } = useController({ control, name })
  return <SegmentedControl value={field.value} onChange={field.onChange} {...controlProps} />
}
