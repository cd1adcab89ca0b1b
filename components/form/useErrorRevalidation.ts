import { useEffect } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'

/** Validates every field after a change while errors are shown: one field can resolve another's. */
export function useErrorRevalidation<Values extends FieldValues, Output>({
  subscribe,
  trigger,
}: UseFormReturn<Values, unknown, Output>): void {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ errors = {} }) {
          if (Object.keys(errors).length > 0) void trigger()
        },
      }),
    [subscribe, trigger],
  )
}
