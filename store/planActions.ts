import { buildPlans, type PlanTarget } from '@/domain/planDraft'
import type { PlanValues } from '@/domain/planValidation'
import { findRecord, getOwnedRecords } from '@/domain/queries'
import { isOccurrenceOf } from '@/domain/recordIds'
import type { PlannedApplication } from '@/domain/records'
import { toTombstone } from '@/domain/stampRecord'

import type { AppStore } from './appStore'
import { setProductDensity } from './densityActions'
import { saveRecordSteps } from './writeRecords'

/** Also stores a density that the form added to an inventory product. Resolves with the plan ids. */
export async function savePlans(
  store: AppStore,
  values: PlanValues,
  target: PlanTarget,
): Promise<string[]> {
  const product = findRecord(store.getState().database, 'product', values.productId)
  const { densityLbPerGal } = values.adHocProduct
  if (product?.densityLbPerGal === null && densityLbPerGal !== null)
    await setProductDensity(store, product, densityLbPerGal)

  const plans = buildPlans(store.getState().database, values, target)
  const planIds = plans.map(({ id }) => id)
  await saveRecordSteps(store, (database) => {
    // An earlier attempt that failed partway may have written more occurrences than this one has.
    const surplusPlans = getOwnedRecords(database, 'plan', target.property.id).filter(
      (plan) => !target.original && isOccurrenceOf(plan, target.id) && !planIds.includes(plan.id),
    )
    return [surplusPlans.map(toTombstone), plans]
  })
  return planIds
}

/** Skips or reopens the latest version of the plan. A deleted plan stays deleted. */
export function setPlanStatus(
  store: AppStore,
  planId: string,
  status: PlannedApplication['status'],
): Promise<void> {
  return saveRecordSteps(store, (database) => {
    const plan = findRecord(database, 'plan', planId)
    return plan ? [[{ ...plan, status }]] : []
  })
}
