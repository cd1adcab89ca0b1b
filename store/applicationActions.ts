import { findRecord } from '@/domain/queries'
import type { Application, Draft } from '@/domain/records'

import type { AppStore } from './appStore'
import { setProductDensity } from './densityActions'
import { saveRecords } from './writeRecords'

/**
 * With `isDensityEntered`, a product without a density takes that of `application`. The
 * application is written last, so a failed save never leaves it logged.
 */
export async function saveApplication(
  store: AppStore,
  application: Draft<Application>,
  { isDensityEntered }: { isDensityEntered: boolean },
): Promise<void> {
  const { productId, densityLbPerGal } = application
  const product = findRecord(store.getState().database, 'product', productId)
  if (isDensityEntered && densityLbPerGal !== null && product?.densityLbPerGal === null)
    await setProductDensity(store, product, densityLbPerGal)
  await saveRecords(store, [application])
}
