import { findRecord } from '@/domain/queries'
import type { Product } from '@/domain/records'
import { useAppState } from '@/hooks/useAppStore'
import { useInitialRecord } from '@/hooks/useInitialRecord'

/**
 * Returns the product as it was when the form opened, so that a merge cannot change the unit of a
 * typed quantity. It is undefined once the product is deleted, whose stock no screen shows.
 */
export function useStockFormProduct(productId: string): Product | undefined {
  const initialProduct = useInitialRecord('product', productId)
  const isLive = useAppState(({ database }) => !!findRecord(database, 'product', productId))
  return isLive ? initialProduct : undefined
}
