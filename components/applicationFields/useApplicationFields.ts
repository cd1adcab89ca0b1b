import { useFormContext, type UseFormReturn } from 'react-hook-form'

import type { ApplicationInput } from '@/domain/applicationInput'

interface ApplicationFields extends Pick<UseFormReturn<ApplicationInput>, 'control' | 'getValues'> {
  /** Changes several fields as one edit by the user. */
  updateFields(change: Partial<ApplicationInput>): void
}

/** Call it below a `FormProvider` whose values extend `ApplicationInput`. */
export function useApplicationFields(): ApplicationFields {
  const { control, getValues, setValues } = useFormContext<ApplicationInput>()
  return { control, getValues, updateFields: (change) => setValues(change, { shouldDirty: true }) }
}
