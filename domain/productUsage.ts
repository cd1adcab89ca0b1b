import { calculateRatePer1k, calculateTotalForArea } from './calculator'
import type { Database } from './database'
import {
  getProductStock,
  getStockRecords,
  listCountedMovements,
  toProductUnit,
  type StockMovement,
} from './inventory'
import { FLOAT_TOLERANCE } from './limits'
import { getProductApplications, getProperties } from './queries'
import type { Application, Product, Property } from './records'
import { compareByDate, findLatest } from './sorting'
import { convertAmount, type Unit } from './units'

function listVisibleApplications(database: Database, productId: string): Application[] {
  const propertyIds = new Set(getProperties(database).map(({ id }) => id))
  return getProductApplications(database, productId).filter(({ propertyId }) =>
    propertyIds.has(propertyId),
  )
}

/** Newest first. The movements add up to the stock, so they include what deleted properties used. */
export function listStockMovements(database: Database, productId: string): StockMovement[] {
  return listCountedMovements(getStockRecords(database, productId)).sort((left, right) =>
    compareByDate(right, left),
  )
}

/** True for an application, and for the adjustment that replaces one of a deleted property. */
export function isUsage(movement: StockMovement): boolean {
  if (movement.recordType === 'stockAdjustment') return movement.applicationId !== null
  return movement.recordType === 'application'
}

export interface StockCoverage {
  /** Complete applications to the whole property that the stock allows. */
  applicationCount: number
  /** The last rate, in `unit` per 1,000 sq ft. */
  ratePer1k: number
  unit: Unit
}

/** Uses the last rate on `property`, else the last on any property; null for an unused product. */
export function getStockCoverage(
  database: Database,
  product: Product,
  property: Property,
): StockCoverage | null {
  const applications = listVisibleApplications(database, product.id)
  const lastApplication =
    findLatest(applications.filter(({ propertyId }) => propertyId === property.id)) ??
    findLatest(applications)
  if (!lastApplication) return null

  const ratePer1k = calculateRatePer1k(lastApplication.amount, lastApplication.areaSqFt)
  const amount = calculateTotalForArea(ratePer1k, property.areaSqFt)
  const requiredQuantity = toProductUnit(product, { ...lastApplication, amount })
  if (requiredQuantity === null) return null

  const onHand = Math.max(0, getProductStock(database, product).onHand)
  return {
    applicationCount: Math.floor(onHand / requiredQuantity + FLOAT_TOLERANCE),
    ratePer1k,
    unit: lastApplication.unit,
  }
}

/** Returns the price of 1 lb of nitrogen; null without nitrogen, a price or a needed density. */
export function calculateCostPerLbN(
  { unit, nPct, densityLbPerGal }: Pick<Product, 'unit' | 'nPct' | 'densityLbPerGal'>,
  costPerUnit: number | null,
): number | null {
  const lbPerUnit = convertAmount({ amount: 1, fromUnit: unit, toUnit: 'lb', densityLbPerGal })
  if (costPerUnit === null || lbPerUnit === null || nPct === 0) return null
  return costPerUnit / (lbPerUnit * (nPct / 100))
}
