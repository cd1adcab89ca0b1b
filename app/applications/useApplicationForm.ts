import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'

import type { ApplicationTarget } from '@/domain/applicationDraft'
import type { ApplicationInput } from '@/domain/applicationInput'
import { createApplicationSchema, type ApplicationValues } from '@/domain/applicationValidation'
import { useToday } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

export type ApplicationForm = UseFormReturn<ApplicationInput, unknown, ApplicationValues>

/** The props of the form's parts. Both keep their identity while the user types. */
export interface FormPartProps {
  form: ApplicationForm
  target: ApplicationTarget
}

export function useApplicationForm(defaultValues: ApplicationInput): ApplicationForm {
  const formatter = useFormatter()
  const today = useToday()
  const form: ApplicationForm = useForm<ApplicationInput, unknown, ApplicationValues>({
    defaultValues,
    resolver: (input, context, options) =>
      zodResolver(createApplicationSchema(input, { formatter, today }))(input, context, options),
  })

  // One field can resolve the error of another, such as a density for a target N.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ errors = {} }) {
          if (Object.keys(errors).length > 0) void form.trigger()
        },
      }),
    [form],
  )
  return form
}

/** Changes several fields as one edit by the user. */
export function updateFields(form: ApplicationForm, change: Partial<ApplicationInput>): void {
  form.setValues(change, { shouldDirty: true })
}
