import { FLOAT_TOLERANCE } from './limits'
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

export interface TankLoad {
  waterGal: number
  areaSqFt: number
  /** In the unit of the product rate. */
  productAmount: number
}

export interface TankLoads {
  fullTankCount: number
  fullTank: TankLoad
  /** Null when the full tanks cover the area exactly. */
  partialTank: TankLoad | null
}

/** Divides a liquid mix into full tanks and one last partial tank. */
export function calculateTankLoads(input: LiquidInput & { tankSizeGal: number }): TankLoads {
  const { ratePer1k, carrierGalPer1k, tankSizeGal } = input
  function createLoad(waterGal: number): TankLoad {
    const areaSqFt = calculateCoverage(waterGal, carrierGalPer1k)
    return { waterGal, areaSqFt, productAmount: calculateTotalForArea(ratePer1k, areaSqFt) }
  }

  const tankCount = calculateLiquidMix(input).waterGal / tankSizeGal
  const fullTankCount = Math.floor(tankCount + FLOAT_TOLERANCE)
  const partialShare = tankCount - fullTankCount
  return {
    fullTankCount,
    fullTank: createLoad(tankSizeGal),
    partialTank: partialShare > FLOAT_TOLERANCE ? createLoad(partialShare * tankSizeGal) : null,
  }
}

interface PurchaseInput {
  amount: number
  onHand: number
  packageSize: number
}

/** Returns the whole packages that cover what the stock does not. All inputs share one unit. */
export function countPackagesToBuy({ amount, onHand, packageSize }: PurchaseInput): number {
  const shortfall = amount - Math.max(0, onHand)
  return Math.max(0, Math.ceil(shortfall / packageSize - FLOAT_TOLERANCE))
}

/** Returns the square feet that `amount` covers at `ratePer1k`, which has the same unit. */
export function calculateCoverage(amount: number, ratePer1k: number): number {
  return (amount / ratePer1k) * 1000
}
