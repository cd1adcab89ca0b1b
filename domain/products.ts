import type { Database } from './database'
import type { UnitSystem } from './measures'
import { findRecord, getOwnedRecords, getProductApplications, getProperties } from './queries'
import { getCapId } from './recordIds'
import type {
  Analysis,
  Application,
  PlannedApplication,
  Product,
  ProductCap,
  ProductForm,
} from './records'
import { getConvertibleUnits, getDimension, type Unit } from './units'

const DEFAULT_UNITS: Record<UnitSystem, Record<ProductForm, Unit>> = {
  us: { granular: 'lb', liquid: 'fl_oz' },
  metric: { granular: 'kg', liquid: 'ml' },
}

export function getDefaultUnit(form: ProductForm, unitSystem: UnitSystem): Unit {
  return DEFAULT_UNITS[unitSystem][form]
}

/** A liquid is sold by volume or by weight, a dry product only by weight. */
export function listUnitsForForm(form: ProductForm): Unit[] {
  const weightUnits = getConvertibleUnits('lb')
  return form === 'liquid' ? [...getConvertibleUnits('gal'), ...weightUnits] : weightUnits
}

/** True when an amount in the product's unit holds nitrogen that cannot be computed. */
export function isDensityMissing({ nPct, unit, densityLbPerGal }: Product): boolean {
  return nPct > 0 && getDimension(unit) === 'volume' && densityLbPerGal === null
}

/** Returns the price of `quantity`, in the product's unit, at the package price; null without one. */
export function calculatePackagePrice(
  { packageSize, packageCost }: Pick<Product, 'packageSize' | 'packageCost'>,
  quantity: number,
): number | null {
  return packageCost === null || packageSize === null
    ? null
    : packageCost * (quantity / packageSize)
}

export function listProductCaps(database: Database, productId: string): ProductCap[] {
  return getProperties(database).flatMap(
    ({ id }) => findRecord(database, 'cap', getCapId(id, productId)) ?? [],
  )
}

export function listProductPlans(database: Database, productId: string): PlannedApplication[] {
  return getProperties(database).flatMap(({ id }) =>
    getOwnedRecords(database, 'plan', id).filter((plan) => plan.productId === productId),
  )
}

/** True once a record holds a quantity of the product, which fixes the dimension of its unit. */
export function hasProductRecords(database: Database, productId: string): boolean {
  return [
    getOwnedRecords(database, 'restock', productId),
    getOwnedRecords(database, 'stockAdjustment', productId),
    getProductApplications(database, productId),
    listProductCaps(database, productId),
    listProductPlans(database, productId),
  ].some((records) => records.length > 0)
}

/** A density that is added or removed is not a change; only two different densities are. */
export function isAnalysisChanged(previous: Analysis, next: Analysis): boolean {
  const hasBothDensities = previous.densityLbPerGal !== null && next.densityLbPerGal !== null
  return (
    previous.nPct !== next.nPct ||
    previous.pPct !== next.pPct ||
    previous.kPct !== next.kPct ||
    previous.slowReleasePct !== next.slowReleasePct ||
    (hasBothDensities && previous.densityLbPerGal !== next.densityLbPerGal)
  )
}

/** Returns the product's applications that were saved with another analysis, on every property. */
export function listAnalysisMismatches(
  database: Database,
  product: Analysis & { id: string },
): Application[] {
  return getProductApplications(database, product.id).filter((application) =>
    isAnalysisChanged(application, product),
  )
}
