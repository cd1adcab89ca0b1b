import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'

import type { FieldProps } from './fieldProps'
import { Input, type InputProps } from './Input'
import { useInputBinding } from './useInputBinding'

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> & InputProps): ReactNode {
  return <Input {...useInputBinding({ control, name })} {...inputProps} />
}

export function NoteField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  return <TextField label="Note" placeholder="Optional" multiline {...props} />
}
