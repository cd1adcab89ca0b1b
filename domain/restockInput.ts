import { z } from 'zod/v3'

import type { IsoDate } from './dates'
import {
  createDecimalSchema,
  createEntryDateSchema,
  createOptionalDecimalSchema,
  decimalInputSchema,
  readDecimal,
  toDecimalInput,
  type DecimalInput,
  type FieldSchema,
} from './fieldSchemas'
import type { Formatter } from './formatter'
import { toProductUnit } from './inventory'
import { calculatePackagePrice } from './products'
import type { Product, Restock } from './records'
import { UNITS, type Unit } from './units'

export interface RestockInput {
  date: IsoDate
  /** A count of packages when `mode` is `packages`, otherwise an amount in `unit`. */
  quantity: DecimalInput
  mode: 'packages' | 'quantity'
  unit: Unit
  /** Null follows the package price until the user types a cost; empty text is an unknown cost. */
  totalCost: DecimalInput | null
}

export type RestockValues = Pick<Restock, 'date' | 'quantity' | 'unit' | 'totalCost'>

/** A new restock starts as one package when the product has a package size. */
export function toRestockInput(
  product: Product,
  restock: Restock | undefined,
  today: IsoDate,
): RestockInput {
  if (restock) {
    const { date, quantity, unit, totalCost } = restock
    return { date, mode: 'quantity', quantity, unit, totalCost: toDecimalInput(totalCost) }
  }
  const defaults = { date: today, unit: product.unit, totalCost: null }
  return product.packageSize === null
    ? { ...defaults, mode: 'quantity', quantity: '' }
    : { ...defaults, mode: 'packages', quantity: 1 }
}

/** Returns the amount that 1 in the quantity field stands for. */
function getQuantityStep(
  product: Product,
  { mode, unit }: Pick<RestockInput, 'mode' | 'unit'>,
): { amount: number; unit: Unit } {
  return mode === 'packages' && product.packageSize !== null
    ? { amount: product.packageSize, unit: product.unit }
    : { amount: 1, unit }
}

/** Returns the typed cost, or the package price of the quantity while none is typed. */
export function resolveRestockCost(
  input: Omit<RestockInput, 'date'>,
  product: Product,
  formatter: Formatter,
): DecimalInput {
  if (input.totalCost !== null) return input.totalCost
  const stepCount = readDecimal(input.quantity, formatter)
  const stepQuantity = toProductUnit(product, getQuantityStep(product, input))
  if (stepCount === null || stepQuantity === null) return ''
  return toDecimalInput(calculatePackagePrice(product, stepCount * stepQuantity))
}

/** Returns the quantity field's value after a change to the other mode. */
export function convertRestockQuantity(
  input: RestockInput,
  product: Product,
  formatter: Formatter,
): DecimalInput {
  const quantity = readDecimal(input.quantity, formatter)
  const stepQuantity = toProductUnit(product, getQuantityStep(product, input))
  if (quantity === null || stepQuantity === null || product.packageSize === null) return ''
  return (quantity * stepQuantity) / (input.mode === 'packages' ? 1 : product.packageSize)
}

export function createRestockSchema(
  product: Product,
  formatter: Formatter,
  today: IsoDate,
): FieldSchema<RestockValues, RestockInput> {
  const quantitySchema = createDecimalSchema(formatter, {
    requiredMessage: 'Enter how much you bought.',
  })
  const valuesSchema = z.object({
    date: createEntryDateSchema(today),
    quantity: quantitySchema,
    unit: z.enum(UNITS),
    totalCost: createOptionalDecimalSchema(formatter, { min: 0 }),
  })
  return z
    .object({
      date: z.string(),
      quantity: decimalInputSchema,
      mode: z.enum(['packages', 'quantity']),
      unit: z.enum(UNITS),
      totalCost: decimalInputSchema.nullable(),
    })
    .transform((input) => {
      const step = getQuantityStep(product, input)
      const stepCount = readDecimal(input.quantity, formatter)
      return {
        date: input.date,
        // Unreadable text is passed on, so that the next schema reports it.
        quantity: stepCount === null ? input.quantity : stepCount * step.amount,
        unit: step.unit,
        totalCost: resolveRestockCost(input, product, formatter),
      }
    })
    .pipe(valuesSchema)
}
