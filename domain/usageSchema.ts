import { z } from 'zod/v3'

import { getAnalysisSchema, type AnalysisInput } from './analysisInput'
import type { ApplicationInput } from './applicationInput'
import { getQuantityMeasure, listAvailableUnits } from './applicationUsage'
import {
  createAreaSchema,
  createDecimalSchema,
  createNameSchema,
  createOptionalDecimalSchema,
  decimalInputSchema,
  noteSchema,
  type AreaInput,
  type DecimalInput,
  type FieldSchema,
} from './fieldSchemas'
import type { Formatter } from './formatter'
import type { Analysis, QuantityMode } from './records'
import { getUnitLabel } from './units'

/** The message for each missing value: past tense for an application, future for a plan. */
export type RequiredMessages = Record<'product' | QuantityMode, string>

interface UsageSchemaOptions {
  formatter: Formatter
  requiredMessages: RequiredMessages
  hasCarrier: boolean
}

interface UsageFieldSchemas {
  productId: FieldSchema<string | null, string | null>
  productName: FieldSchema<string, string>
  analysis: FieldSchema<Analysis, AnalysisInput>
  area: FieldSchema<number, AreaInput>
  quantity: FieldSchema<number, DecimalInput>
  carrierGalPer1k: FieldSchema<number | null, DecimalInput>
  note: FieldSchema<string, string>
}

/** The fields of both the application form and the plan form. A hidden field is always valid. */
export function createUsageFieldSchemas(
  { isAdHoc, quantityMode }: ApplicationInput,
  { formatter, requiredMessages, hasCarrier }: UsageSchemaOptions,
): UsageFieldSchemas {
  return {
    productId: z
      .string()
      .nullable()
      .refine((productId) => isAdHoc || productId !== null, requiredMessages.product),
    productName: isAdHoc ? createNameSchema('Enter the product’s name.') : z.string(),
    analysis: getAnalysisSchema(formatter),
    area: createAreaSchema(formatter),
    quantity: createDecimalSchema(formatter, {
      measure: getQuantityMeasure(quantityMode, formatter),
      requiredMessage: requiredMessages[quantityMode],
    }),
    carrierGalPer1k: hasCarrier
      ? createOptionalDecimalSchema(formatter, { measure: formatter.measures.carrier })
      : decimalInputSchema.transform(() => null),
    note: noteSchema,
  }
}

export const NO_NITROGEN_MESSAGE =
  'This product has no nitrogen. Enter an amount or a product rate.'

/** Returns a message when `input.unit` is of the other dimension and there is no density. */
export function findUnitError(input: ApplicationInput, formatter: Formatter): string | null {
  return listAvailableUnits(input, formatter).includes(input.unit)
    ? null
    : `Using ${getUnitLabel(input.unit)} needs the density. Choose another unit.`
}
