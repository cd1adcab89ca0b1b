import type { QuantityMode } from './records'
import { convertAmount, type Unit } from './units'

interface GranularInput {
  targetNLbPer1k: number
  nPct: number
  areaSqFt: number
}

/** Returns the pounds of product that deliver `targetNLbPer1k` over `areaSqFt`. */
export function calculateGranularAmount({ targetNLbPer1k, nPct, areaSqFt }: GranularInput): number {
  if (!(nPct > 0)) throw new RangeError(`nPct must be greater than 0, received ${nPct}`)
  return (targetNLbPer1k * (areaSqFt / 1000)) / (nPct / 100)
}

interface LiquidInput {
  ratePer1k: number
  carrierGalPer1k: number
  areaSqFt: number
}

/** `productAmount` has the unit of `ratePer1k`. */
export function calculateLiquidMix({ ratePer1k, carrierGalPer1k, areaSqFt }: LiquidInput): {
  productAmount: number
  waterGal: number
} {
  return {
    productAmount: calculateTotalForArea(ratePer1k, areaSqFt),
    waterGal: calculateTotalForArea(carrierGalPer1k, areaSqFt),
  }
}

export function calculateTotalForArea(ratePer1k: number, areaSqFt: number): number {
  return ratePer1k * (areaSqFt / 1000)
}

export function calculateRatePer1k(amount: number, areaSqFt: number): number {
  return amount / (areaSqFt / 1000)
}

interface QuantityInput {
  quantityMode: QuantityMode
  /** An amount in `unit`, a rate in `unit` per 1,000 sq ft, or lb N per 1,000 sq ft. */
  quantity: number
  unit: Unit
  areaSqFt: number
  nPct: number
  densityLbPerGal?: number | null
}

/** Returns the product amount in `unit`; null for a target N without nitrogen or a needed density. */
export function calculateProductAmount(input: QuantityInput): number | null {
  const { quantityMode, quantity, unit, areaSqFt, nPct, densityLbPerGal } = input
  if (quantityMode === 'amount') return quantity
  if (quantityMode === 'productRate') return calculateTotalForArea(quantity, areaSqFt)
  if (nPct === 0) return null
  const amountLb = calculateGranularAmount({ targetNLbPer1k: quantity, nPct, areaSqFt })
  return convertAmount({ amount: amountLb, fromUnit: 'lb', toUnit: unit, densityLbPerGal })
}
