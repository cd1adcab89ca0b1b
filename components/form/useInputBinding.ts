import { useController, type ControllerRenderProps, type FieldValues } from 'react-hook-form'

import type { FieldProps } from './fieldProps'
import type { InputProps } from './Input'

type InputBinding<Values extends FieldValues> = Pick<
  InputProps,
  'ref' | 'error' | 'onChangeText' | 'onBlur'
> &
  Pick<ControllerRenderProps<Values>, 'value'>

/** Returns the props that connect an `Input` to the form value `name`. */
export function useInputBinding<Values extends FieldValues, Output>(
  fieldProps: FieldProps<Values, Output>,
): InputBinding<Values> {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController(fieldProps)
  return { ref, value, onChangeText: onChange, onBlur, error: fieldState.error?.message }
}
