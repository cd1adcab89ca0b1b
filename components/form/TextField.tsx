import type { ReactNode } from 'react'
import { useController, type FieldValues } from 'react-hook-form'

import type { FieldProps } from './fieldProps'
import { Input, type InputProps } from './Input'

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> & InputProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  return (
    <Input
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...inputProps}
    />
  )
}

export function NoteField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  return <TextField label="Note" placeholder="Optional" multiline {...props} />
}
