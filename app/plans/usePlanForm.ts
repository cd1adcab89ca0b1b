import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form'

import { useErrorRevalidation } from '@/components/form/useErrorRevalidation'
import type { PlanTarget } from '@/domain/planDraft'
import type { PlanFormInput } from '@/domain/planInput'
import {
  createPlanSchema,
  readPlanQuantity,
  type PlanQuantity,
  type PlanValues,
} from '@/domain/planValidation'
import { useFormatter } from '@/hooks/useFormatter'

export type PlanForm = UseFormReturn<PlanFormInput, unknown, PlanValues>

export interface PlanFormPartProps {
  form: PlanForm
  target: PlanTarget
}

export function usePlanForm(defaultValues: PlanFormInput): PlanForm {
  const formatter = useFormatter()
  const form = useForm<PlanFormInput, unknown, PlanValues>({
    defaultValues,
    resolver: (input, context, options) =>
      zodResolver(createPlanSchema(input, formatter))(input, context, options),
  })
  useErrorRevalidation(form)
  return form
}

/** Re-renders the caller only when the result changes. */
export function usePlanQuantity({ control }: PlanForm): PlanQuantity | null {
  const formatter = useFormatter()
  return useWatch({ control, compute: (input) => readPlanQuantity(input, formatter) })
}
