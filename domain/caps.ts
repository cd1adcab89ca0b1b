import { calculateRatePer1k } from './calculator'
import type { Database } from './database'
import { isInRange, type DateRange } from './dates'
import { FLOAT_TOLERANCE } from './limits'
import { findRecord, getOwnedRecords } from './queries'
import type { Application, Product, ProductCap } from './records'
import { convertAmount } from './units'

export type CapStatus = 'ok' | 'warning' | 'exceeded'

const WARNING_RATIO = 0.8

/** `warning` runs from 80% through exactly 100%. */
export function getCapStatus({
  usedAmount,
  capAmount,
}: {
  usedAmount: number
  capAmount: number
}): CapStatus {
  const ratio = usedAmount / capAmount
  if (ratio > 1 + FLOAT_TOLERANCE) return 'exceeded'
  return ratio >= WARNING_RATIO - FLOAT_TOLERANCE ? 'warning' : 'ok'
}

/** The part of a cap that the arithmetic needs, so that an unsaved cap can be previewed. */
export type CapTerms = Pick<ProductCap, 'capAmount' | 'unit' | 'basis'>

type ProductUse = Pick<Application, 'amount' | 'unit' | 'areaSqFt' | 'densityLbPerGal'>

/**
 * Returns what one use adds to `cap`, in the cap's unit. A `per1k` rate is not weighted by area,
 * because a label limit holds for every treated spot.
 */
export function calculateCapAmount(cap: CapTerms, productUse: ProductUse): number {
  const { amount, unit, densityLbPerGal } = productUse
  const capUnitAmount =
    convertAmount({ amount, fromUnit: unit, toUnit: cap.unit, densityLbPerGal }) ?? 0
  return cap.basis === 'per1k'
    ? calculateRatePer1k(capUnitAmount, productUse.areaSqFt)
    : capUnitAmount
}

export interface CapUsage<Cap extends CapTerms = ProductCap> {
  cap: Cap
  usedAmount: number
  status: CapStatus
  applications: Application[]
}

/** `propertyApplications` are the applications of the cap's property. */
export function calculateCapUsage<Cap extends CapTerms & Pick<ProductCap, 'productId'>>(
  cap: Cap,
  propertyApplications: readonly Application[],
  season: DateRange,
): CapUsage<Cap> {
  const applications = propertyApplications.filter(
    ({ productId, date }) => productId === cap.productId && isInRange(date, season),
  )
  const usedAmount = applications.reduce(
    (sum, productUse) => sum + calculateCapAmount(cap, productUse),
    0,
  )
  const status = getCapStatus({ usedAmount, capAmount: cap.capAmount })
  return { cap, usedAmount, status, applications }
}

export interface ProductCapUsage extends CapUsage {
  product: Product
}

/** Returns the usage of each cap whose product is live, the most used first. */
export function listCapUsages(
  database: Database,
  propertyId: string,
  season: DateRange,
): ProductCapUsage[] {
  const applications = getOwnedRecords(database, 'application', propertyId)
  return getOwnedRecords(database, 'cap', propertyId)
    .flatMap((cap) => {
      const product = findRecord(database, 'product', cap.productId)
      return product ? { ...calculateCapUsage(cap, applications, season), product } : []
    })
    .sort(
      (left, right) =>
        right.usedAmount / right.cap.capAmount - left.usedAmount / left.cap.capAmount,
    )
}
