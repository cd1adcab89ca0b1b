import type { Formatter } from './formatter'
import { convertAmount, getDimension, MILLILITERS_PER_GALLON, type Unit } from './units'

const MILLILITERS_PER_TEASPOON = MILLILITERS_PER_GALLON / 768

/** In ml or g: about 4 fl oz or 4 oz. Larger amounts are not measured by spoon or syringe. */
const MAX_SMALL_AMOUNT = 120

/** "44.4 ml or 9 tsp" for a small volume, "3.2 g" for a small weight, otherwise null. */
export function formatSmallAmount(amount: number, unit: Unit, formatter: Formatter): string | null {
  const baseUnit = getDimension(unit) === 'volume' ? 'ml' : 'g'
  const baseAmount = convertAmount({ amount, fromUnit: unit, toUnit: baseUnit })
  if (baseAmount === null || baseAmount > MAX_SMALL_AMOUNT) return null

  const formatValue = (value: number): string =>
    value < 1 ? formatter.formatNumber(value) : formatter.formatDecimal(value, value < 10 ? 2 : 1)
  const parts = [
    unit !== baseUnit && `${formatValue(baseAmount)} ${baseUnit}`,
    baseUnit === 'ml' && `${formatValue(baseAmount / MILLILITERS_PER_TEASPOON)} tsp`,
  ]
  return parts.filter(Boolean).join(' or ') || null
}
