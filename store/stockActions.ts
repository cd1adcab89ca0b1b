import { calculateRecountDifference, getProductStock } from '@/domain/inventory'
import type { Draft, Product, Restock } from '@/domain/records'

import type { AppStore } from './appStore'
import { saveRecords, saveRecordSteps } from './writeRecords'

export function saveRestock(store: AppStore, restock: Draft<Restock>): Promise<void> {
  return saveRecords(store, [restock])
}

/**
 * Stores the difference between `countedQuantity`, in the product's unit, and the recorded stock,
 * so that a use on another device still counts after a merge. A matching count writes nothing.
 */
export function recountStock(
  store: AppStore,
  product: Product,
  { id, countedQuantity }: { id: string; countedQuantity: number },
): Promise<void> {
  return saveRecordSteps(store, (database) => {
    const quantity = calculateRecountDifference(getProductStock(database, product), countedQuantity)
    if (quantity === 0) return []
    const adjustment: Draft = {
      recordType: 'stockAdjustment',
      id,
      productId: product.id,
      date: store.getState().today,
      quantity,
      unit: product.unit,
      applicationId: null,
    }
    return [[adjustment]]
  })
}
