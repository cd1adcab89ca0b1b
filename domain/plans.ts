import { calculateProductAmount } from './calculator'
import type { Database } from './database'
import { memoizeByReference } from './memoize'
import { calculateAreaShare, calculateNitrogenRate } from './nitrogen'
import { findRecord, getOwnedRecords } from './queries'
import { getDoneApplicationId } from './recordIds'
import type { AdHocProduct, Application, PlannedApplication, Product, Property } from './records'
import { compareByDate } from './sorting'
import type { Unit } from './units'

export type PlanStatus = 'planned' | 'done' | 'skipped'

const getApplicationIds = memoizeByReference(
  (applications: readonly Application[]) => new Set(applications.map(({ id }) => id)),
)

/** A plan is done while the application whose id derives from it is live. */
export function getPlanStatus(database: Database, plan: PlannedApplication): PlanStatus {
  const applicationIds = getApplicationIds(
    getOwnedRecords(database, 'application', plan.propertyId),
  )
  return applicationIds.has(getDoneApplicationId(plan.id)) ? 'done' : plan.status
}

/** Returns the plans that are neither done nor skipped, earliest first. */
export function listOpenPlans(database: Database, propertyId: string): PlannedApplication[] {
  return getOwnedRecords(database, 'plan', propertyId)
    .filter((plan) => getPlanStatus(database, plan) === 'planned')
    .sort(compareByDate)
}

export type PlanInput = Pick<
  PlannedApplication,
  'productId' | 'adHocProduct' | 'targetRate' | 'rateUnit' | 'areaSqFt'
>

export interface PlanEstimate {
  /** The live inventory product, else the plan's own copy, else null. */
  product: Product | AdHocProduct | null
  areaSqFt: number
  /** Product needed, in `unit`; null when a target N cannot be converted. */
  amount: number | null
  unit: Unit
  /** What the plan adds to the property's season total; null when unknown. */
  addedLbPer1k: number | null
}

export function estimatePlan(
  database: Database,
  plan: PlanInput,
  property: Property,
): PlanEstimate {
  const product = findRecord(database, 'product', plan.productId) ?? plan.adHocProduct
  const areaSqFt = plan.areaSqFt ?? property.areaSqFt
  const isTargetN = plan.rateUnit === 'lb_n'
  const unit = plan.rateUnit === 'lb_n' ? (product?.unit ?? 'lb') : plan.rateUnit
  const input = {
    unit,
    areaSqFt,
    nPct: product?.nPct ?? 0,
    densityLbPerGal: product?.densityLbPerGal,
  }
  const amount = calculateProductAmount({
    ...input,
    quantityMode: isTargetN ? 'targetN' : 'productRate',
    quantity: plan.targetRate,
  })

  let nLbPer1k: number | null = null
  if (isTargetN) nLbPer1k = plan.targetRate
  else if (product && amount !== null) nLbPer1k = calculateNitrogenRate({ ...input, amount })

  const areaShare = calculateAreaShare({ areaSqFt, propertyAreaSqFt: property.areaSqFt })
  return {
    product,
    areaSqFt,
    amount,
    unit,
    addedLbPer1k: nLbPer1k === null ? null : nLbPer1k * areaShare,
  }
}
