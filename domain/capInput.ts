import { z } from 'zod/v3'

import type { CapTerms } from './caps'
import { getCapMeasure } from './capText'
import type { Database } from './database'
import {
  createDecimalSchema,
  decimalInputSchema,
  type DecimalInput,
  type FieldSchema,
} from './fieldSchemas'
import type { Formatter } from './formatter'
import { findRecord } from './queries'
import type { Product } from './records'
import { getConvertibleUnits, getDimension, getUnitLabel, UNITS, type Unit } from './units'

export interface CapInput extends Pick<CapTerms, 'unit' | 'basis'> {
  productId: string | null
  capAmount: DecimalInput
}

export interface CapValues extends CapTerms {
  product: Product
}

/** Returns null when `unit` has the dimension of the product's unit. */
function getDimensionMessage(product: Product, unit: Unit): string | null {
  const dimension = getDimension(product.unit)
  if (getDimension(unit) === dimension) return null
  const unitLabels = getConvertibleUnits(product.unit).map(getUnitLabel).join(', ')
  return `${product.name} is measured by ${dimension}, and ${getUnitLabel(unit)} is a ${getDimension(unit)}. Use one of ${unitLabels}.`
}

export function createCapSchema(
  formatter: Formatter,
  database: Database,
): FieldSchema<CapValues, CapInput> {
  return z
    .object({
      productId: z.string().nullable(),
      capAmount: decimalInputSchema,
      unit: z.enum(UNITS),
      basis: z.enum(['per1k', 'total']),
    })
    .transform(({ productId, capAmount, unit, basis }, context) => {
      function addIssue(name: keyof CapInput, message: string | null | undefined): void {
        if (message) context.addIssue({ code: 'custom', path: [name], message })
      }

      const product = findRecord(database, 'product', productId)
      const amount = createDecimalSchema(formatter, {
        measure: getCapMeasure({ unit, basis }, formatter),
        requiredMessage: 'Enter the most you may use in a season.',
      }).safeParse(capAmount)

      addIssue('capAmount', amount.error?.issues[0]?.message)
      if (product) addIssue('capAmount', getDimensionMessage(product, unit))
      else addIssue('productId', 'Choose the product to cap.')
      return product && amount.success ? { product, capAmount: amount.data, unit, basis } : z.NEVER
    })
}
