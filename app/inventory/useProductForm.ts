import { zodResolver } from '@hookform/resolvers/zod'
import { useMemo } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'

import {
  createProductSchema,
  toProductInput,
  type ProductInput,
  type ProductValues,
} from '@/domain/productInput'
import type { Product, ProductKind } from '@/domain/records'
import { useFormatter } from '@/hooks/useFormatter'

export type ProductFormHandle = UseFormReturn<ProductInput, unknown, ProductValues>

/** `kind` is the initial kind of a new product. */
export function useProductForm(
  product: Product | undefined,
  kind: ProductKind = 'fertilizer',
): ProductFormHandle {
  const formatter = useFormatter()
  const schema = useMemo(() => createProductSchema(formatter), [formatter])
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: toProductInput(product, { kind, unitSystem: formatter.unitSystem }),
  })
}
