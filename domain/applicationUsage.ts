import { getAnalysisSchema } from './analysisInput'
import type { ApplicationInput } from './applicationInput'
import { calculateProductAmount, calculateRatePer1k } from './calculator'
import { readArea, readDecimal, validateDecimal, type DecimalInput } from './fieldSchemas'
import type { Formatter } from './formatter'
import type { Measure } from './measures'
import { calculateNitrogenRate } from './nitrogen'
import type { Analysis, QuantityMode } from './records'
import { convertAmount, getConvertibleUnits, type Unit } from './units'

/** How much of which product went on what area: the source of every live figure. */
export interface Usage extends Analysis {
  productId: string | null
  areaSqFt: number
  amount: number
  unit: Unit
  nLbPer1k: number | null
  /** The cost typed for an ad hoc product, null when blank. Undefined when it must be derived. */
  enteredCost?: number | null
}

type UsageInput = Pick<
  ApplicationInput,
  'productId' | 'isAdHoc' | 'analysis' | 'cost' | 'area' | 'quantityMode' | 'quantity' | 'unit'
>

export function listAvailableUnits(
  { productUnit, analysis }: Pick<ApplicationInput, 'productUnit' | 'analysis'>,
  formatter: Formatter,
): Unit[] {
  return getConvertibleUnits(productUnit, readDecimal(analysis.densityLbPerGal, formatter))
}

/** An amount has no measure, because it keeps its unit in both unit systems. */
export function getQuantityMeasure(mode: QuantityMode, formatter: Formatter): Measure | undefined {
  if (mode === 'amount') return undefined
  return formatter.measures[mode === 'productRate' ? 'productRate' : 'nitrogenRate']
}

/** Returns null while the input does not determine an amount. */
export function readUsage(input: UsageInput, formatter: Formatter): Usage | null {
  const { productId, isAdHoc, cost, quantityMode, unit } = input
  const analysis = getAnalysisSchema(formatter).safeParse(input.analysis).data
  const areaSqFt = readArea(input.area, formatter)
  const measure = getQuantityMeasure(quantityMode, formatter)
  const quantity = validateDecimal(input.quantity, formatter, { measure })
  if (!analysis || areaSqFt === null || !('value' in quantity)) return null

  const rateInput = { ...analysis, areaSqFt, unit }
  const amount = calculateProductAmount({ ...rateInput, quantityMode, quantity: quantity.value })
  if (amount === null) return null
  return {
    ...rateInput,
    productId,
    amount,
    nLbPer1k: calculateNitrogenRate({ ...rateInput, amount }),
    enteredCost: isAdHoc && typeof cost === 'string' ? readDecimal(cost, formatter) : undefined,
  }
}

/** Returns the quantity that gives `usage` in `mode`, or a blank when there is none. */
export function toQuantityInput(usage: Usage | null, mode: QuantityMode): DecimalInput {
  if (!usage) return ''
  if (mode === 'amount') return usage.amount
  if (mode === 'productRate') return calculateRatePer1k(usage.amount, usage.areaSqFt)
  return usage.nLbPer1k || ''
}

/** Converts a stored or computed quantity to `toUnit`. Typed text stays as it is. */
export function convertQuantity(
  { quantity, unit, analysis }: Pick<ApplicationInput, 'quantity' | 'unit' | 'analysis'>,
  toUnit: Unit,
  formatter: Formatter,
): DecimalInput {
  if (typeof quantity === 'string') return quantity
  const densityLbPerGal = readDecimal(
    analysis.densityLbPerGal,
    formatter,
    formatter.measures.density,
  )
  return convertAmount({ amount: quantity, fromUnit: unit, toUnit, densityLbPerGal }) ?? quantity
}
