import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type UseFormReturn } from 'react-hook-form'

import { createCapSchema, type CapInput, type CapValues } from '@/domain/capInput'
import { toDecimalInput } from '@/domain/fieldSchemas'
import type { ProductCap } from '@/domain/records'
import { useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

export type CapForm = UseFormReturn<CapInput, unknown, CapValues>

export function useCapForm(cap: ProductCap | undefined): CapForm {
  const formatter = useFormatter()
  return useForm({
    resolver: zodResolver(createCapSchema(formatter, useDatabase())),
    defaultValues: {
      productId: cap?.productId ?? null,
      capAmount: toDecimalInput(cap?.capAmount),
      unit: cap?.unit ?? (formatter.unitSystem === 'us' ? 'fl_oz' : 'ml'),
      basis: cap?.basis ?? 'per1k',
    },
  })
}
