import { z } from 'zod/v3'

import { calculateRatePer1k } from './calculator'
import {
  createDecimalSchema,
  dateSchema,
  decimalInputSchema,
  type DecimalInput,
  type FieldSchema,
} from './fieldSchemas'
import type { Formatter } from './formatter'
import { MAX_AMOUNT } from './limits'
import { hasCarrierField, type PlanFormInput } from './planInput'
import type { AdHocProduct, PlannedApplication } from './records'
import {
  createUsageFieldSchemas,
  findUnitError,
  NO_NITROGEN_MESSAGE,
  type RequiredMessages,
} from './usageSchema'

/** The fields that determine a plan's figures. */
export interface PlanQuantity extends Pick<
  PlannedApplication,
  'productId' | 'date' | 'targetRate' | 'rateUnit' | 'carrierGalPer1k'
> {
  adHocProduct: AdHocProduct
  areaSqFt: number
  intervalDays: number
  /** 1 for a plan that does not repeat. */
  occurrenceCount: number
}

export type PlanValues = PlanQuantity & Pick<PlannedApplication, 'type' | 'reminder' | 'note'>

const MAX_INTERVAL_DAYS = 365
const MAX_OCCURRENCE_COUNT = 52

const REQUIRED_MESSAGES: RequiredMessages = {
  product: 'Choose what you’ll apply.',
  amount: 'Enter how much you’ll use.',
  productRate: 'Enter the rate you’ll apply.',
  targetN: 'Enter the nitrogen you’re aiming for.',
}

function createIntegerSchema(
  formatter: Formatter,
  bounds: { min: number; max: number },
): FieldSchema<number, DecimalInput> {
  const message = `Enter a whole number from ${bounds.min} to ${bounds.max}.`
  return createDecimalSchema(formatter, {
    ...bounds,
    requiredMessage: message,
    rangeMessage: message,
  }).refine(Number.isInteger, message)
}

/** A target N needs no density: the plan then has no amount until the density is known. */
function findQuantityError(
  input: PlanFormInput,
  plan: PlanQuantity,
  formatter: Formatter,
): string | null {
  if (plan.rateUnit === 'lb_n') return plan.adHocProduct.nPct === 0 ? NO_NITROGEN_MESSAGE : null
  if (plan.targetRate > MAX_AMOUNT) return 'That’s too much for this area.'
  return findUnitError(input, formatter)
}

/** The rules depend on `input`, so that a field that is not on screen never blocks a save. */
export function createPlanSchema(
  input: PlanFormInput,
  formatter: Formatter,
): FieldSchema<PlanValues, PlanFormInput> {
  const { isRepeating, quantityMode } = input
  const noRepetitionSchema = decimalInputSchema.transform(() => 1)
  const fieldsSchema = z.object({
    ...createUsageFieldSchemas(input, {
      formatter,
      requiredMessages: REQUIRED_MESSAGES,
      hasCarrier: hasCarrierField(input),
    }),
    date: dateSchema,
    intervalDays: isRepeating
      ? createIntegerSchema(formatter, { min: 1, max: MAX_INTERVAL_DAYS })
      : noRepetitionSchema,
    occurrenceCount: isRepeating
      ? createIntegerSchema(formatter, { min: 2, max: MAX_OCCURRENCE_COUNT })
      : noRepetitionSchema,
  })

  return z
    .custom<PlanFormInput>()
    .pipe(fieldsSchema)
    .transform(({ productName, analysis, area, quantity, ...fields }, context) => {
      const values: PlanValues = {
        ...fields,
        type: input.type,
        reminder: input.reminder,
        adHocProduct: {
          ...analysis,
          name: productName,
          form: input.productForm,
          unit: input.productUnit,
        },
        areaSqFt: area,
        targetRate: quantityMode === 'amount' ? calculateRatePer1k(quantity, area) : quantity,
        rateUnit: quantityMode === 'targetN' ? 'lb_n' : input.unit,
      }
      const message = findQuantityError(input, values, formatter)
      if (message) context.addIssue({ code: 'custom', path: ['quantity'], message })
      return values
    })
}

/** Returns null while a field that a figure depends on is invalid. */
export function readPlanQuantity(input: PlanFormInput, formatter: Formatter): PlanQuantity | null {
  const namedInput = { ...input, productName: 'unnamed', note: '' }
  return createPlanSchema(input, formatter).safeParse(namedInput).data ?? null
}
