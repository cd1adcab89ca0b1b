import type { Database } from '@/domain/database'
import { applyAnalysis } from '@/domain/nitrogen'
import {
  calculatePackagePrice,
  hasProductRecords,
  listAnalysisMismatches,
  listProductCaps,
  listProductPlans,
} from '@/domain/products'
import { findRecord } from '@/domain/queries'
import { getOpeningStockId } from '@/domain/recordIds'
import { copyAsAdHocProduct, type Application, type Draft, type Product } from '@/domain/records'
import { toTombstone } from '@/domain/stampRecord'
import { getDimension } from '@/domain/units'

import type { AppStore } from './appStore'
import { fillMissingDensity } from './densityActions'
import { saveRecordSteps } from './writeRecords'

/**
 * Saves a new product with its opening stock, valued at the package price. `openingQuantity` is in
 * the product's unit; null means one package. The product is written last, so it never appears
 * without its stock.
 */
export function addProduct(
  store: AppStore,
  product: Draft<Product>,
  openingQuantity: number | null = null,
): Promise<void> {
  const id = getOpeningStockId(product.id)
  const quantity = openingQuantity ?? product.packageSize ?? 0
  return saveRecordSteps(store, (database) => {
    if (quantity === 0) {
      // An interrupted earlier attempt may have written an opening stock.
      const staleRestock = findRecord(database, 'restock', id)
      return [staleRestock ? [toTombstone(staleRestock)] : [], [product]]
    }
    const openingStock: Draft = {
      recordType: 'restock',
      id,
      productId: product.id,
      date: store.getState().today,
      quantity,
      unit: product.unit,
      totalCost: calculatePackagePrice(product, quantity),
    }
    return [[openingStock], [product]]
  })
}

function assertUnitAllowed(database: Database, { id, unit }: Draft<Product>): void {
  const dimension = getDimension(findRecord(database, 'product', id)?.unit ?? unit)
  if (getDimension(unit) !== dimension && hasProductRecords(database, id)) {
    throw new RangeError(
      `unit of product ${id} must be a ${dimension} unit once it has records, received ${unit}`,
    )
  }
}

/** An application keeps its density when the product has none, so its amount stays convertible. */
function correctApplications(database: Database, product: Draft<Product>): Application[] {
  return listAnalysisMismatches(database, product).map((application) =>
    applyAnalysis(application, {
      ...product,
      densityLbPerGal: product.densityLbPerGal ?? application.densityLbPerGal,
    }),
  )
}

/** Saves an edit. The product is written last, so an interrupted correction can be repeated. */
export function saveProduct(
  store: AppStore,
  product: Draft<Product>,
  { shouldCorrectEntries = false } = {},
): Promise<void> {
  return saveRecordSteps(store, (database) => {
    assertUnitAllowed(database, product)
    const { id, densityLbPerGal } = product
    const corrected = shouldCorrectEntries ? correctApplications(database, product) : []
    const correctedIds = new Set(corrected.map((application) => application.id))
    const filled = densityLbPerGal === null ? [] : fillMissingDensity(database, id, densityLbPerGal)
    return [
      [...corrected, ...filled.filter((application) => !correctedIds.has(application.id))],
      [product],
    ]
  })
}

/**
 * Applications keep their own copy of the product, and each plan gets one. The product is deleted
 * last, so an interrupted deletion can be repeated.
 */
export function deleteProduct(store: AppStore, productId: string): Promise<void> {
  return saveRecordSteps(store, (database) => {
    const product = findRecord(database, 'product', productId)
    if (!product) return []
    const adHocProduct = copyAsAdHocProduct(product)
    return [
      listProductPlans(database, productId).map((plan) => ({ ...plan, adHocProduct })),
      listProductCaps(database, productId).map(toTombstone),
      [toTombstone(product)],
    ]
  })
}
