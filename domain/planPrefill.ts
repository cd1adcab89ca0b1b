import type { ApplicationPrefill } from './prefill'
import type { PlannedApplication } from './records'

/** Leaves out the date: an application is logged on the day that it is done. */
export function createPlanPrefill(plan: PlannedApplication): ApplicationPrefill {
  const { type, productId, adHocProduct, areaSqFt, targetRate, rateUnit, carrierGalPer1k, note } =
    plan
  return {
    type,
    productId,
    adHocProduct,
    areaSqFt,
    quantity: targetRate,
    ...(rateUnit === 'lb_n'
      ? { quantityMode: 'targetN' }
      : { quantityMode: 'productRate', unit: rateUnit }),
    carrierGalPer1k,
    note,
  }
}
