import { applyDensity } from '@/domain/nitrogen'
import { findRecord } from '@/domain/queries'
import type { UncountedProduct } from '@/domain/seasonBreakdown'

import type { AppStore } from './appStore'
import { setProductDensity } from './densityActions'
import { saveRecordSteps } from './writeRecords'

/** An inventory product keeps the density; an ad hoc or deleted one has only its applications. */
export function saveMissingDensity(
  store: AppStore,
  { productId, applicationIds }: UncountedProduct,
  densityLbPerGal: number,
): Promise<void> {
  const product = findRecord(store.getState().database, 'product', productId)
  if (product) return setProductDensity(store, product, densityLbPerGal)

  return saveRecordSteps(store, (database) => [
    applicationIds
      .flatMap((id) => findRecord(database, 'application', id) ?? [])
      .map((application) => applyDensity(application, densityLbPerGal)),
  ])
}
