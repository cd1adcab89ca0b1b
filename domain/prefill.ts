import { calculateRatePer1k } from './calculator'
import type { Database } from './database'
import type { IsoDate } from './dates'
import { getOwnedRecords } from './queries'
import {
  copyAsAdHocProduct,
  getApplicationName,
  getProductKey,
  type AdHocProduct,
  type Application,
  type ApplicationType,
  type QuantityMode,
} from './records'
import { compareByDate } from './sorting'
import type { Unit } from './units'

/** Starting values of an application or plan form, in stored units. */
export interface ApplicationPrefill {
  type: ApplicationType
  date?: IsoDate
  productId?: string | null
  /** Used when `productId` is absent or names a deleted product. */
  adHocProduct?: AdHocProduct | null
  /** Absent or null means the whole property. */
  areaSqFt?: number | null
  quantityMode?: QuantityMode
  /** An amount in `unit`, a rate in `unit` per 1,000 sq ft, or lb N per 1,000 sq ft. */
  quantity?: number
  unit?: Unit
  carrierGalPer1k?: number | null
  note?: string
}

/** Returns the quantity of `application` in the form in which it was entered. */
export function getEnteredQuantity(application: Application): {
  quantityMode: QuantityMode
  quantity: number
} {
  const { quantityMode, amount, areaSqFt, nLbPer1k } = application
  if (quantityMode === 'productRate')
    return { quantityMode, quantity: calculateRatePer1k(amount, areaSqFt) }
  if (quantityMode === 'targetN' && nLbPer1k) return { quantityMode, quantity: nLbPer1k }
  return { quantityMode: 'amount', quantity: amount }
}

/** Repeats `application` without its date and note. `adHocProduct` covers a deleted product. */
export function createRepeatPrefill(application: Application): ApplicationPrefill {
  const { type, productId, areaSqFt, propertyAreaSqFt, unit, carrierGalPer1k } = application
  return {
    ...getEnteredQuantity(application),
    type,
    productId,
    adHocProduct: copyAsAdHocProduct({ ...application, name: getApplicationName(application) }),
    areaSqFt: areaSqFt === propertyAreaSqFt ? null : areaSqFt,
    unit,
    carrierGalPer1k,
  }
}

/** Returns the latest application of each of the most recently used products, newest first. */
export function listRecentApplications(
  database: Database,
  propertyId: string,
  maxCount: number,
): Application[] {
  const latestByProduct = new Map<string, Application>()
  for (const application of getOwnedRecords(database, 'application', propertyId)) {
    const productKey = getProductKey(application)
    const latest = latestByProduct.get(productKey)
    if (!latest || compareByDate(application, latest) > 0)
      latestByProduct.set(productKey, application)
  }
  return [...latestByProduct.values()]
    .sort((left, right) => compareByDate(right, left))
    .slice(0, maxCount)
}
