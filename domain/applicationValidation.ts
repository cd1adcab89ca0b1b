import { z } from 'zod/v3'

import { isSprayed, type ApplicationInput } from './applicationInput'
import { readUsage, type Usage } from './applicationUsage'
import type { IsoDate } from './dates'
import {
  createEntryDateSchema,
  createOptionalDecimalSchema,
  decimalInputSchema,
  optionalNameSchema,
  type FieldSchema,
} from './fieldSchemas'
import type { Formatter } from './formatter'
import { MAX_AMOUNT } from './limits'
import type { Application } from './records'
import {
  createUsageFieldSchemas,
  findUnitError,
  NO_NITROGEN_MESSAGE,
  type RequiredMessages,
} from './usageSchema'

export interface ApplicationValues extends Pick<
  Application,
  'type' | 'date' | 'form' | 'quantityMode' | 'carrierGalPer1k' | 'spreaderSetting' | 'note'
> {
  name: string
  usage: Usage
}

const REQUIRED_MESSAGES: RequiredMessages = {
  product: 'Choose what you applied.',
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
  const unitError = findUnitError(input, formatter)
  if (unitError) return { message: unitError }

  const usage = readUsage(input, formatter)
  if (!usage && nPct === 0) return { message: NO_NITROGEN_MESSAGE }
  if (!usage) return { message: 'A target N needs the density. Add it, or enter an amount.' }
  if (usage.amount > MAX_AMOUNT)
    return { message: `That comes to more than ${formatter.formatAmount(MAX_AMOUNT, usage.unit)}.` }
  return { usage }
}

/** The rules depend on `input`, so that a field that is not on screen never blocks a save. */
export function createApplicationSchema(
  input: ApplicationInput,
  { formatter, today }: { formatter: Formatter; today: IsoDate },
): FieldSchema<ApplicationValues, ApplicationInput> {
  const { isAdHoc, type, productForm, quantityMode } = input
  const hasCarrier = isSprayed(input)
  const fieldsSchema = z.object({
    ...createUsageFieldSchemas(input, {
      formatter,
      requiredMessages: REQUIRED_MESSAGES,
      hasCarrier,
    }),
    cost: isAdHoc ? createOptionalDecimalSchema(formatter, { min: 0 }) : decimalInputSchema,
    date: createEntryDateSchema(today),
    spreaderSetting: hasCarrier ? z.string().transform(() => '') : optionalNameSchema,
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
