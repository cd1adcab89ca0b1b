import { z } from 'zod/v3'

import { createAnalysisSchema } from './analysisInput'
import { isSprayed, type ApplicationInput } from './applicationInput'
import { getQuantityMeasure, listAvailableUnits, readUsage, type Usage } from './applicationUsage'
import type { IsoDate } from './dates'
import {
  createAreaSchema,
  createDecimalSchema,
  createEntryDateSchema,
  createNameSchema,
  createOptionalDecimalSchema,
  decimalInputSchema,
  noteSchema,
  optionalNameSchema,
  type FieldSchema,
} from './fieldSchemas'
import type { Formatter } from './formatter'
import { MAX_AMOUNT } from './limits'
import type { Application, QuantityMode } from './records'
import { getUnitLabel } from './units'

export interface ApplicationValues extends Pick<
  Application,
  'type' | 'date' | 'form' | 'quantityMode' | 'carrierGalPer1k' | 'spreaderSetting' | 'note'
> {
  name: string
  usage: Usage
}

const REQUIRED_QUANTITY_MESSAGES: Record<QuantityMode, string> = {
  amount: 'Enter how much you used.',
  productRate: 'Enter the rate you applied.',
  targetN: 'Enter the nitrogen you aimed for.',
}

/** Explains why valid fields do not add up to a usage that can be saved. */
function describeUsageError(input: ApplicationInput, nPct: number, formatter: Formatter): string {
  if (!listAvailableUnits(input, formatter).includes(input.unit))
    return `${getUnitLabel(input.unit)} needs this product’s density. Choose another unit.`
  if (readUsage(input, formatter))
    return `That comes to more than ${formatter.formatAmount(MAX_AMOUNT, input.unit)}.`
  return nPct === 0
    ? 'This product has no nitrogen. Enter an amount or a product rate.'
    : 'A target N needs the density. Add it, or enter an amount.'
}

/** The rules depend on `input`, so that a field that is not on screen never blocks a save. */
export function createApplicationSchema(
  input: ApplicationInput,
  { formatter, today }: { formatter: Formatter; today: IsoDate },
): FieldSchema<ApplicationValues, ApplicationInput> {
  const { isAdHoc, type, productForm, quantityMode, unit } = input
  const carrierSchema = createOptionalDecimalSchema(formatter, {
    measure: formatter.measures.carrier,
  })
  const fieldsSchema = z.object({
    productId: z
      .string()
      .nullable()
      .refine((productId) => isAdHoc || productId !== null, 'Choose what you applied.'),
    productName: isAdHoc ? createNameSchema('Enter the product’s name.') : z.string(),
    analysis: createAnalysisSchema(formatter),
    cost: isAdHoc ? createOptionalDecimalSchema(formatter, { min: 0 }) : decimalInputSchema,
    date: createEntryDateSchema(today),
    area: createAreaSchema(formatter),
    quantity: createDecimalSchema(formatter, {
      measure: getQuantityMeasure(quantityMode, formatter),
      requiredMessage: REQUIRED_QUANTITY_MESSAGES[quantityMode],
    }),
    carrierGalPer1k: isSprayed(input) ? carrierSchema : decimalInputSchema.transform(() => null),
    spreaderSetting: isSprayed(input) ? z.string().transform(() => '') : optionalNameSchema,
    note: noteSchema,
  })

  return z
    .custom<ApplicationInput>()
    .pipe(fieldsSchema)
    .transform((fields, context) => {
      const { productName: name, date, carrierGalPer1k, spreaderSetting, note } = fields
      const usage = readUsage(input, formatter)
      const hasAvailableUnit = listAvailableUnits(input, formatter).includes(unit)
      if (!usage || usage.amount > MAX_AMOUNT || !hasAvailableUnit) {
        const message = describeUsageError(input, fields.analysis.nPct, formatter)
        context.addIssue({ code: 'custom', path: ['quantity'], message })
        return z.NEVER
      }
      const details = { date, carrierGalPer1k, spreaderSetting, note }
      return { ...details, type, name, form: productForm, quantityMode, usage }
    })
}
