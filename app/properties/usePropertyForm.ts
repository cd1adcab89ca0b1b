import { zodResolver } from '@hookform/resolvers/zod'
import { useMemo } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { z } from 'zod/v3'

import {
  createAreaSchema,
  createNameSchema,
  toAreaInput,
  type AreaInput,
} from '@/domain/fieldSchemas'
import type { Property } from '@/domain/records'
import { useFormatter } from '@/hooks/useFormatter'

export type PropertyValues = Pick<Property, 'name' | 'areaSqFt' | 'grassType' | 'seasonStartMonth'>
type PropertyInput = Omit<PropertyValues, 'areaSqFt'> & { areaSqFt: AreaInput }
export type PropertyForm = UseFormReturn<PropertyInput, unknown, PropertyValues>

export function usePropertyForm(initialValues: Partial<PropertyValues> = {}): PropertyForm {
  const formatter = useFormatter()
  const schema = useMemo(
    () =>
      z.object({
        name: createNameSchema('Give your lawn a name.'),
        areaSqFt: createAreaSchema(formatter),
        grassType: z.string().nullable(),
        seasonStartMonth: z.number(),
      }),
    [formatter],
  )
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: initialValues.name ?? '',
      areaSqFt: toAreaInput(initialValues.areaSqFt, formatter),
      grassType: initialValues.grassType ?? null,
      seasonStartMonth: initialValues.seasonStartMonth ?? 1,
    },
  })
}
