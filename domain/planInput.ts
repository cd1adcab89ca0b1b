import { createPrefilledInput, isSprayed, type ApplicationInput } from './applicationInput'
import type { Database } from './database'
import { addToDate, type IsoDate } from './dates'
import { toDecimalInput, type DecimalInput } from './fieldSchemas'
import type { Formatter } from './formatter'
import { createPlanPrefill } from './planPrefill'
import type { ApplicationPrefill } from './prefill'
import type { PlannedApplication, Property } from './records'

/** A plan is entered as an application is, plus its reminder and repetition. */
export interface PlanFormInput extends ApplicationInput {
  reminder: boolean
  isRepeating: boolean
  intervalDays: DecimalInput
  occurrenceCount: DecimalInput
}

interface InputContext {
  property: Property
  today: IsoDate
  formatter: Formatter
}

const DEFAULT_INTERVAL_DAYS = 28
const DEFAULT_OCCURRENCE_COUNT = 3

/** An ad hoc product may be sprayed whatever its form. */
export function hasCarrierField(
  input: Pick<PlanFormInput, 'isAdHoc' | 'productForm' | 'isMixedWithWater'>,
): boolean {
  return input.isAdHoc || isSprayed(input)
}

export function createPlanInput(
  database: Database,
  prefill: ApplicationPrefill,
  context: InputContext,
): PlanFormInput {
  const defaultMode = prefill.type === 'fertilizer' ? 'targetN' : 'productRate'
  return {
    ...createPrefilledInput(database, prefill, context),
    date: prefill.date ?? addToDate(context.today, 1, 'day'),
    quantityMode: prefill.quantityMode ?? (prefill.quantity ? 'amount' : defaultMode),
    reminder: false,
    isRepeating: false,
    intervalDays: DEFAULT_INTERVAL_DAYS,
    occurrenceCount: DEFAULT_OCCURRENCE_COUNT,
  }
}

export function toPlanInput(
  database: Database,
  plan: PlannedApplication,
  context: InputContext,
): PlanFormInput {
  return {
    ...createPlanInput(database, createPlanPrefill(plan), context),
    date: plan.date,
    carrierGalPer1k: toDecimalInput(plan.carrierGalPer1k),
    reminder: plan.reminder,
  }
}
