import type { Formatter } from './formatter'
import { KIND_LABELS, joinDetails } from './labels'
import type { PlanEstimate } from './plans'
import type { PlannedApplication } from './records'

type PlanRate = Pick<PlannedApplication, 'targetRate' | 'rateUnit'>

export function getPlanName({ type }: PlannedApplication, { product }: PlanEstimate): string {
  return product?.name ?? KIND_LABELS[type]
}

/** "0.75 lb N" and "per 1,000"; in metric, "3.66 g N" and "per m²". */
export function formatPlanRate(
  { targetRate, rateUnit }: PlanRate,
  formatter: Formatter,
): { value: string; valueCaption: string } {
  const { nitrogenRate, productRate } = formatter.measures
  if (rateUnit !== 'lb_n') {
    return {
      value: formatter.formatProductRate(targetRate, rateUnit),
      valueCaption: `per ${productRate.shortLabel}`,
    }
  }
  const [massLabel, areaLabel] = nitrogenRate.shortLabel.split(' / ')
  return {
    value: `${formatter.formatNitrogen(targetRate)} ${massLabel}`,
    valueCaption: `per ${areaLabel}`,
  }
}

/** "0.18 oz per 1,000 · 0.9 oz in all" */
export function formatPlanQuantity(
  plan: PlanRate,
  { amount, unit }: PlanEstimate,
  formatter: Formatter,
): string {
  const { value, valueCaption } = formatPlanRate(plan, formatter)
  return joinDetails(
    `${value} ${valueCaption}`,
    amount !== null && `${formatter.formatAmount(amount, unit)} in all`,
  )
}
