import type { Database } from '@/domain/database'
import { applyDensity } from '@/domain/nitrogen'
import { getProductApplications } from '@/domain/queries'
import type { Application, Product } from '@/domain/records'

import type { AppStore } from './appStore'
import { saveRecordSteps } from './writeRecords'

/** Returns the product's applications that have no nitrogen rate, recomputed with the density. */
export function fillMissingDensity(
  database: Database,
  productId: string,
  densityLbPerGal: number,
): Application[] {
  return getProductApplications(database, productId)
    .filter(({ nLbPer1k }) => nLbPer1k === null)
    .map((application) => applyDensity(application, densityLbPerGal))
}

/** Stores the density and fills in the product's uncounted applications, on every property. */
export function setProductDensity(
  store: AppStore,
  product: Product,
  densityLbPerGal: number,
): Promise<void> {
  return saveRecordSteps(store, (database) => [
    fillMissingDensity(database, product.id, densityLbPerGal),
    [{ ...product, densityLbPerGal }],
  ])
}
