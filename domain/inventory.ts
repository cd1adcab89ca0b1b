import type { Database } from './database'
import { FLOAT_TOLERANCE } from './limits'
import { calculatePackagePrice } from './products'
import { getOwnedRecords, getProductApplications } from './queries'
import type { Application, Draft, Product, Restock, StockAdjustment } from './records'
import { compareStrings } from './sorting'
import { convertAmount, type Unit } from './units'

interface AverageCostInput {
  onHand: number
  costPerUnit: number
  quantity: number
  totalCost: number
}

/** Returns the weighted average after a restock. Stock at or below zero has no weight. */
export function calculateAverageCost({
  onHand,
  costPerUnit,
  quantity,
  totalCost,
}: AverageCostInput): number {
  const weightedStock = Math.max(0, onHand)
  const totalQuantity = weightedStock + quantity
  return totalQuantity > 0 ? (weightedStock * costPerUnit + totalCost) / totalQuantity : costPerUnit
}

/** Quantities are in the product's unit. `costPerUnit` and `value` are null without any price. */
export interface Stock {
  onHand: number
  costPerUnit: number | null
  value: number | null
}

/** Converts to the product's unit, preferring the density that was stored with the amount. */
export function toProductUnit(
  product: Pick<Product, 'unit' | 'densityLbPerGal'>,
  {
    amount,
    unit,
    densityLbPerGal,
  }: { amount: number; unit: Unit; densityLbPerGal?: number | null },
): number | null {
  return convertAmount({
    amount,
    fromUnit: unit,
    toUnit: product.unit,
    densityLbPerGal: densityLbPerGal ?? product.densityLbPerGal,
  })
}

interface StockRecords {
  restocks: readonly Restock[]
  adjustments: readonly StockAdjustment[]
  applications: readonly Application[]
}

export type StockMovement = Restock | StockAdjustment | Application

/** Returns every record that counts towards the stock, in creation order. */
export function listCountedMovements({
  restocks,
  adjustments,
  applications,
}: StockRecords): StockMovement[] {
  const liveApplicationIds = new Set(adjustments.length > 0 ? applications.map(({ id }) => id) : [])
  const countedAdjustments = adjustments.filter(
    ({ applicationId }) => applicationId === null || !liveApplicationIds.has(applicationId),
  )
  return [...restocks, ...countedAdjustments, ...applications].sort(
    (left, right) =>
      compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id),
  )
}

/**
 * Replays the records in creation order. Stock is never stored, so merged devices agree on it.
 * Until the first restock with a cost, the stock is valued at the package price.
 */
function calculateStock(product: Product, records: StockRecords): Stock {
  const packageUnitCost = calculatePackagePrice(product, 1)
  let onHand = 0
  let averageCost: number | null = null
  for (const movement of listCountedMovements(records)) {
    if (movement.recordType === 'application') {
      onHand -= toProductUnit(product, movement) ?? 0
      continue
    }
    const quantity = toProductUnit(product, { amount: movement.quantity, unit: movement.unit }) ?? 0
    if (movement.recordType === 'restock' && movement.totalCost !== null && quantity > 0) {
      const { totalCost } = movement
      const costPerUnit: number = averageCost ?? packageUnitCost ?? totalCost / quantity
      averageCost = calculateAverageCost({ onHand, costPerUnit, quantity, totalCost })
    }
    onHand += quantity
  }

  if (Math.abs(onHand) < FLOAT_TOLERANCE) onHand = 0
  const costPerUnit = averageCost ?? packageUnitCost
  return {
    onHand,
    costPerUnit,
    value: costPerUnit === null ? null : Math.max(0, onHand) * costPerUnit,
  }
}

export function getStockRecords(database: Database, productId: string): StockRecords {
  return {
    restocks: getOwnedRecords(database, 'restock', productId),
    adjustments: getOwnedRecords(database, 'stockAdjustment', productId),
    applications: getProductApplications(database, productId),
  }
}

const stockCache = new WeakMap<Product, StockRecords & { stock: Stock }>()

/** Returns the same object until a record of `product` changes. */
export function getProductStock(database: Database, product: Product): Stock {
  const { restocks, adjustments, applications } = getStockRecords(database, product.id)
  const cached = stockCache.get(product)
  if (
    cached?.restocks === restocks &&
    cached.adjustments === adjustments &&
    cached.applications === applications
  ) {
    return cached.stock
  }
  const stock = calculateStock(product, { restocks, adjustments, applications })
  stockCache.set(product, { restocks, adjustments, applications, stock })
  return stock
}

/** Sorts after every stored timestamp. */
const UNSAVED_TIMESTAMP = '9999-12-31T23:59:59.999Z'

/** Returns the stock as it would be once `draft`, a new or an edited restock, is saved. */
export function previewRestock(database: Database, product: Product, draft: Draft<Restock>): Stock {
  const records = getStockRecords(database, product.id)
  const createdAt = draft.createdAt ?? UNSAVED_TIMESTAMP
  const restocks = [
    ...records.restocks.filter(({ id }) => id !== draft.id),
    { ...draft, createdAt, updatedAt: createdAt, deleted: false },
  ]
  return calculateStock(product, { ...records, restocks })
}

/** Returns `countedQuantity` minus the recorded stock, both in the product's unit. */
export function calculateRecountDifference(stock: Stock, countedQuantity: number): number {
  const difference = countedQuantity - stock.onHand
  return Math.abs(difference) < FLOAT_TOLERANCE ? 0 : difference
}
