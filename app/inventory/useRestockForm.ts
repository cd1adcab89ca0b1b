import { zodResolver } from '@hookform/resolvers/zod'
import { useMemo } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'

import type { FieldSchema } from '@/domain/fieldSchemas'
import type { Product, Restock } from '@/domain/records'
import {
  createRestockSchema,
  toRestockInput,
  type RestockInput,
  type RestockValues,
} from '@/domain/restockInput'
import { useToday } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

export type RestockFormHandle = UseFormReturn<RestockInput, unknown, RestockValues>

export function useRestockForm(
  product: Product,
  restock: Restock | undefined,
): { form: RestockFormHandle; schema: FieldSchema<RestockValues, RestockInput> } {
  const formatter = useFormatter()
  const today = useToday()
  const schema = useMemo(
    () => createRestockSchema(product, formatter, today),
    [product, formatter, today],
  )
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: toRestockInput(product, restock, today),
  })
  return { form, schema }
}
