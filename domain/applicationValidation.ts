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

/** The rules across fields. Call it only when every field is valid by itself. */
function validateUsage(
  input: ApplicationInput,
  nPct: number,
  formatter: Formatter,
): { usage: Usage } | { message: string } {
  const { unit } = input
  if (!listAvailableUnits(input, formatter).includes(unit))
    return { message: `Using ${getUnitLabel(unit)} needs the density. Choose another unit.` }

  const usage = readUsage(input, formatter)
  if (!usage && nPct === 0)
    return { message: 'This product has no nitrogen. Enter an amount or a product rate.' }
  if (!usage) return { message: 'A target N needs the density. Add it, or enter an amount.' }
  if (usage.amount > MAX_AMOUNT)
    return { message: `That comes to more than ${formatter.formatAmount(MAX_AMOUNT, unit)}.` }
  return { usage }
}

/** The rules depend on `input`, so that a field that is not on screen never blocks a save. */
export function createApplicationSchema(
  input: ApplicationInput,
  { formatter, today }: { formatter: Formatter; today: IsoDate },
): FieldSchema<ApplicationValues, ApplicationInput> {
  const { isAdHoc, type, productForm, quantityMode } = input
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
      const result = validateUsage(input, fields.analysis.nPct, formatter)
      if ('message' in result) {
        context.addIssue({ code: 'custom', path: ['quantity'], message: result.message })
        return z.NEVER
      }
      const details = { date, carrierGalPer1k, spreaderSetting, note }
      return { ...details, type, name, form: productForm, quantityMode, usage: result.usage }
    })
}
