import { calculateCapAmount, calculateCapUsage, getCapStatus } from './caps'
import { formatCapUsage } from './capText'
import type { Database } from './database'
import type { Formatter } from './formatter'
import { getProductStock, toProductUnit } from './inventory'
import { FLOAT_TOLERANCE } from './limits'
import { estimatePlan, type PlanInput } from './plans'
import { findRecord, getOwnedRecords } from './queries'
import { getCapId } from './recordIds'
import type { PlannedApplication, ProductCap, Property } from './records'
import { getSeasonStartYear, getSeasonWindowForYear } from './season'
import type { Unit } from './units'

export type DatedPlanInput = PlanInput & Pick<PlannedApplication, 'id' | 'date'>

/** Each figure includes the plan and the earlier open plans of its product on the same property. */
export type PlanWarning =
  | { kind: 'cap'; cap: ProductCap; projectedAmount: number }
  | { kind: 'stock'; missingAmount: number; unit: Unit }

/**
 * Returns the warnings by plan id, a cap warning first. `openPlans` belong to `property` and are
 * sorted by date.
 */
export function calculatePlanWarnings(
  database: Database,
  property: Property,
  openPlans: readonly DatedPlanInput[],
): Map<string, PlanWarning[]> {
  const applications = getOwnedRecords(database, 'application', property.id)
  const remainingStocks = new Map<string, number>()
  const projectedCapAmounts = new Map<string, number>()
  const warningsByPlanId = new Map<string, PlanWarning[]>()

  for (const plan of openPlans) {
    const product = findRecord(database, 'product', plan.productId)
    const { amount, unit, areaSqFt } = estimatePlan(database, plan, property)
    if (!product || amount === null) continue
    const productUse = { amount, unit, areaSqFt, densityLbPerGal: product.densityLbPerGal }
    const warnings: PlanWarning[] = []

    const cap = findRecord(database, 'cap', getCapId(property.id, product.id))
    if (cap) {
      const startYear = getSeasonStartYear(plan.date, property.seasonStartMonth)
      const seasonKey = `${cap.id}:${startYear}`
      const usedAmount =
        projectedCapAmounts.get(seasonKey) ??
        calculateCapUsage(
          cap,
          applications,
          getSeasonWindowForYear(startYear, property.seasonStartMonth),
        ).usedAmount
      const projectedAmount = usedAmount + calculateCapAmount(cap, productUse)
      projectedCapAmounts.set(seasonKey, projectedAmount)
      if (getCapStatus({ usedAmount: projectedAmount, capAmount: cap.capAmount }) === 'exceeded')
        warnings.push({ kind: 'cap', cap, projectedAmount })
    }

    const stock = remainingStocks.get(product.id) ?? getProductStock(database, product).onHand
    const remainingStock = stock - (toProductUnit(product, productUse) ?? 0)
    remainingStocks.set(product.id, remainingStock)
    if (remainingStock < -FLOAT_TOLERANCE)
      warnings.push({ kind: 'stock', missingAmount: -remainingStock, unit: product.unit })

    if (warnings.length > 0) warningsByPlanId.set(plan.id, warnings)
  }
  return warningsByPlanId
}

export function formatPlanWarning(
  warning: PlanWarning,
  formatter: Formatter,
): { title: string; message: string } {
  if (warning.kind === 'stock') {
    return {
      title: `${formatter.formatAmount(warning.missingAmount, warning.unit)} short`,
      message: 'Counting earlier plans. Restock first.',
    }
  }
  const { cap, projectedAmount } = warning
  return {
    title: 'Would pass its cap',
    message: `Takes the season to ${formatCapUsage({ cap, usedAmount: projectedAmount }, formatter)}.`,
  }
}
