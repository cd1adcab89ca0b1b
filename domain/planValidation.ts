import { z } from 'zod/v3'

import { createAnalysisSchema } from './analysisInput'
import { getQuantityMeasure, listAvailableUnits } from './applicationUsage'
import { calculateRatePer1k } from './calculator'
import {
  createAreaSchema,
  createDecimalSchema,
  createNameSchema,
  createOptionalDecimalSchema,
  dateSchema,
  decimalInputSchema,
  noteSchema,
  type DecimalInput,
  type FieldSchema,
} from './fieldSchemas'
import type { Formatter } from './formatter'
import { MAX_AMOUNT } from './limits'
import { hasCarrierField, type PlanFormInput } from './planInput'
import type { AdHocProduct, PlannedApplication, QuantityMode } from './records'
import { getUnitLabel } from './units'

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

const REQUIRED_QUANTITY_MESSAGES: Record<QuantityMode, string> = {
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
  if (plan.rateUnit === 'lb_n') {
    return plan.adHocProduct.nPct === 0
      ? 'This product has no nitrogen. Enter a product rate.'
      : null
  }
  if (!listAvailableUnits(input, formatter).includes(plan.rateUnit))
    return `Choose another unit, or add a density to use ${getUnitLabel(plan.rateUnit)}.`
  return plan.targetRate > MAX_AMOUNT ? 'That’s too much for this area.' : null
}

/** The rules depend on `input`, so that a field that is not on screen never blocks a save. */
export function createPlanSchema(
  input: PlanFormInput,
  formatter: Formatter,
): FieldSchema<PlanValues, PlanFormInput> {
  const { isAdHoc, isRepeating, quantityMode } = input
  const singleSchema = decimalInputSchema.transform(() => 1)
  const fieldsSchema = z.object({
    date: dateSchema,
    note: noteSchema,
    productName: isAdHoc ? createNameSchema('Enter the product’s name.') : z.string(),
    productId: z
      .string()
      .nullable()
      .refine((id) => isAdHoc || id !== null, 'Choose what you’ll apply.'),
    area: createAreaSchema(formatter),
    analysis: createAnalysisSchema(formatter),
    quantity: createDecimalSchema(formatter, {
      requiredMessage: REQUIRED_QUANTITY_MESSAGES[quantityMode],
      measure: getQuantityMeasure(quantityMode, formatter),
    }),
    carrierGalPer1k: hasCarrierField(input)
      ? createOptionalDecimalSchema(formatter, { measure: formatter.measures.carrier })
      : decimalInputSchema.transform(() => null),
    intervalDays: isRepeating
      ? createIntegerSchema(formatter, { min: 1, max: MAX_INTERVAL_DAYS })
      : singleSchema,
    occurrenceCount: isRepeating
      ? createIntegerSchema(formatter, { min: 2, max: MAX_OCCURRENCE_COUNT })
      : singleSchema,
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
