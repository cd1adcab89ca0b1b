import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type UseFormReturn } from 'react-hook-form'

import { useErrorRevalidation } from '@/components/form/useErrorRevalidation'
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
  const form = useForm<ApplicationInput, unknown, ApplicationValues>({
    defaultValues,
    resolver: (input, context, options) =>
      zodResolver(createApplicationSchema(input, { formatter, today }))(input, context, options),
  })
  useErrorRevalidation(form)
  return form
}
