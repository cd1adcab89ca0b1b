import { calculateRatePer1k } from './calculator'
import type { CalculatorInput } from './calculatorInput'
import type { Database } from './database'
import { isTypedText, type DecimalInput } from './fieldSchemas'
import type { UnitSystem } from './measures'
import { getDefaultUnit } from './products'
import { getProductApplications } from './queries'
import type { Product, ProductForm } from './records'
import { findLatest } from './sorting'
import { convertAmount, getDimension, type Unit } from './units'

const SPRAYED_WEIGHT_UNITS: Record<UnitSystem, Unit> = { us: 'oz', metric: 'g' }

/** A dry product that is mixed with water belongs to both modes. */
export function isProductInMode(product: Product, mode: ProductForm): boolean {
  return product.form === mode || (mode === 'liquid' && product.isMixedWithWater)
}

/** Returns the unit in which labels usually state a rate of the product's dimension. */
function getRateUnit(product: Product, mode: ProductForm, unitSystem: UnitSystem): Unit {
  const isSprayedWeight = mode === 'liquid' && getDimension(product.unit) === 'weight'
  return isSprayedWeight ? SPRAYED_WEIGHT_UNITS[unitSystem] : getDefaultUnit(mode, unitSystem)
}

/** Returns the rate of the product's latest application, in `unit` per 1,000 sq ft. */
function findLatestRate(database: Database, product: Product, unit: Unit): number | null {
  const latest = findLatest(getProductApplications(database, product.id))
  if (!latest) return null
  return convertAmount({
    amount: calculateRatePer1k(latest.amount, latest.areaSqFt),
    fromUnit: latest.unit,
    toUnit: unit,
    densityLbPerGal: latest.densityLbPerGal,
  })
}

/**
 * Returns the quantity fields after `product` is chosen. A typed rate stays, unless it was typed
 * for another product or its unit has the wrong dimension. Any other rate becomes that of the
 * product's latest application.
 */
export function getProductQuantityInput(
  database: Database,
  product: Product,
  input: CalculatorInput,
  unitSystem: UnitSystem,
): Pick<CalculatorInput, 'quantityMode' | 'rate' | 'unit'> {
  const quantityMode = product.nPct === 0 ? 'productRate' : input.quantityMode
  const isRateTyped = isTypedText(input.rate)
  const isOtherProduct = input.productId !== null && input.productId !== product.id
  if (isRateTyped && !isOtherProduct && getDimension(input.unit) === getDimension(product.unit))
    return { quantityMode, rate: input.rate, unit: input.unit }

  const unit = getRateUnit(product, input.mode, unitSystem)
  return { quantityMode, rate: findLatestRate(database, product, unit) ?? '', unit }
}

/** A new unit converts a stored rate, or clears it without a needed density. A typed rate stays. */
export function getRateInUnit(
  { rate, unit }: Pick<CalculatorInput, 'rate' | 'unit'>,
  toUnit: Unit,
  densityLbPerGal: number | null | undefined,
): DecimalInput {
  if (typeof rate === 'string') return rate
  return convertAmount({ amount: rate, fromUnit: unit, toUnit, densityLbPerGal }) ?? ''
}
