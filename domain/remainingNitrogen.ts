import { calculateProductAmount } from './calculator'
import { calculateSupply } from './calculatorResult'
import type { Database } from './database'
import { FLOAT_TOLERANCE } from './limits'
import { findRecord, getOwnedRecords, getProducts } from './queries'
import type { Product, Property } from './records'
import { findLatest } from './sorting'

/** A projection within this share of the goal counts as reaching it. */
const ON_TRACK_TOLERANCE_RATIO = 0.05

export function isProjectionOnTrack(projectedLbPer1k: number, goalLbPer1k: number): boolean {
  const tolerance = goalLbPer1k * ON_TRACK_TOLERANCE_RATIO + FLOAT_TOLERANCE
  return Math.abs(projectedLbPer1k - goalLbPer1k) <= tolerance
}

/** A herbicide with nitrogen is excluded: its label, not the goal, sets its rate. */
export function isNitrogenFertilizer(product: Product): boolean {
  return product.kind === 'fertilizer' && product.nPct > 0
}

/** Returns the nitrogen fertilizer last used on the property, or else the first in inventory. */
export function findDefaultFertilizer(database: Database, propertyId: string): Product | undefined {
  const fertilizers = getProducts(database).filter(isNitrogenFertilizer)
  const latestApplication = findLatest(
    getOwnedRecords(database, 'application', propertyId).filter(({ productId }) =>
      fertilizers.some(({ id }) => id === productId),
    ),
  )
  return findRecord(database, 'product', latestApplication?.productId) ?? fertilizers[0]
}

/** Amounts are in the product's unit. */
export interface ProductRequirement {
  requiredAmount: number
  /** 0 when the stock covers `requiredAmount`. Negative stock counts as none. */
  shortfallAmount: number
}

/** Returns what `remainingLbPer1k` takes on the whole property; null without a needed density. */
export function calculateProductRequirement(
  database: Database,
  {
    product,
    property,
    remainingLbPer1k,
  }: { product: Product; property: Property; remainingLbPer1k: number },
): ProductRequirement | null {
  const requiredAmount = calculateProductAmount({
    ...product,
    quantityMode: 'targetN',
    quantity: remainingLbPer1k,
    areaSqFt: property.areaSqFt,
  })
  if (requiredAmount === null) return null

  const { remainingAmount } = calculateSupply(database, product, {
    amount: requiredAmount,
    areaSqFt: property.areaSqFt,
  })
  return {
    requiredAmount,
    shortfallAmount: remainingAmount < -FLOAT_TOLERANCE ? -remainingAmount : 0,
  }
}
