import { getOccurrenceId } from '@/domain/recordIds'
import { copyAsAdHocProduct } from '@/domain/records'
import type { PlannerValues } from '@/domain/seasonPlannerInput'

import type { AppStore } from './appStore'
import { saveRecords } from './writeRecords'

/** Plan ids derive from `batchId`, so repeating an interrupted save creates no duplicates. */
export function saveProposal(
  store: AppStore,
  { product, nLbPer1k, dates }: PlannerValues,
  { batchId, propertyId }: { batchId: string; propertyId: string },
): Promise<void> {
  return saveRecords(
    store,
    dates.map((date, dateIndex) => ({
      recordType: 'plan',
      id: getOccurrenceId(batchId, dateIndex),
      propertyId,
      productId: product.id,
      adHocProduct: copyAsAdHocProduct(product),
      type: 'fertilizer',
      date,
      targetRate: nLbPer1k,
      rateUnit: 'lb_n',
      areaSqFt: null,
      carrierGalPer1k: null,
      status: 'planned',
      reminder: false,
      note: '',
    })),
  )
}
