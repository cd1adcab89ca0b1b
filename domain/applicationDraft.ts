import type { Usage } from './applicationUsage'
import type { ApplicationValues } from './applicationValidation'
import type { Database } from './database'
import { getProductStock, toProductUnit } from './inventory'
import { FLOAT_TOLERANCE } from './limits'
import { calculateNitrogenRate } from './nitrogen'
import { findRecord } from './queries'
import { copyAnalysis, type Application, type Draft, type Property } from './records'
import { convertAmount } from './units'

/** The record that a form writes. `original` is the stored version when the form edits one. */
export interface ApplicationTarget {
  id: string
  property: Property
  original?: Application
}

/** An edit keeps the property area that the application was first saved with. */
export function getPropertyAreaSqFt({ property, original }: ApplicationTarget): number {
  return original?.propertyAreaSqFt ?? property.areaSqFt
}

function scaleOriginalCost(usage: Usage, original: Application): number | null {
  const amount = convertAmount({ ...usage, fromUnit: usage.unit, toUnit: original.unit })
  if (original.cost === null || amount === null) return original.cost
  return original.cost * (amount / original.amount)
}

/** An edit of the same product keeps its unit price. Returns null when the price is unknown. */
export function calculateApplicationCost(
  database: Database,
  usage: Usage,
  original?: Application,
): number | null {
  if (usage.enteredCost !== undefined) return usage.enteredCost
  if (original?.productId === usage.productId) return scaleOriginalCost(usage, original)

  const product = findRecord(database, 'product', usage.productId)
  if (!product) return null
  const { costPerUnit } = getProductStock(database, product)
  const amount = toProductUnit(product, usage)
  return costPerUnit === null || amount === null ? null : amount * costPerUnit
}

/** Removes the floating-point error of a round trip from the stored amount through a rate. */
function restoreOriginalAmount(usage: Usage, original?: Application): Usage {
  const isSameAmount = original && Math.abs(usage.amount / original.amount - 1) < FLOAT_TOLERANCE
  return isSameAmount ? { ...usage, amount: original.amount } : usage
}

const CAP_FIELDS = ['productId', 'date', 'amount', 'unit', 'areaSqFt'] as const

/** False for an edit that changes none of the fields that a cap depends on. */
export function isCapUsageChanged(
  application: Pick<Application, (typeof CAP_FIELDS)[number]>,
  original?: Application,
): boolean {
  return CAP_FIELDS.some((field) => application[field] !== original?.[field])
}

/** `exceedsCap` is kept while the cap usage is unchanged; the caller sets it after a cap check. */
export function buildApplication(
  database: Database,
  values: ApplicationValues,
  target: ApplicationTarget,
): Draft<Application> {
  const { id, property, original } = target
  const { name, usage: enteredUsage, ...details } = values
  const usage = restoreOriginalAmount(enteredUsage, original)
  const { productId, areaSqFt, amount, unit } = usage
  const isCapUsageSame = !isCapUsageChanged({ ...usage, date: values.date }, original)
  return {
    ...details,
    ...copyAnalysis(usage),
    recordType: 'application',
    id,
    createdAt: original?.createdAt,
    propertyId: original?.propertyId ?? property.id,
    propertyAreaSqFt: getPropertyAreaSqFt(target),
    productId,
    productName: productId === null ? null : name,
    adHocName: productId === null ? name : null,
    areaSqFt,
    amount,
    unit,
    nLbPer1k: calculateNitrogenRate(usage),
    cost: calculateApplicationCost(database, usage, original),
    exceedsCap: isCapUsageSame && !!original?.exceedsCap,
  }
}
