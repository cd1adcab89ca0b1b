import {
  calculateCoverage,
  calculateProductAmount,
  calculateRatePer1k,
  calculateTankLoads,
  calculateTotalForArea,
  countPackagesToBuy,
  type TankLoads,
} from './calculator'
import type { CalculatorValues } from './calculatorInput'
import type { Database } from './database'
import { getProductStock, toProductUnit } from './inventory'
import { calculateNitrogenRate } from './nitrogen'
import { findRecord } from './queries'
import type { Product } from './records'

/** Quantities are in the product's unit. */
export interface Supply {
  product: Product
  onHand: number
  /** Negative when the stock is short. */
  remainingAmount: number
  cost: number | null
  /** Null without a package size. */
  packages: { size: number; purchaseCount: number; coverageSqFt: number } | null
}

export interface CalculatorResult {
  values: CalculatorValues
  /** `amount` and `ratePer1k` are in `values.unit`. */
  amount: number
  ratePer1k: number
  nLbPer1k: number | null
  waterGal: number | null
  tankLoads: TankLoads | null
  /** Null without an inventory product. */
  supply: Supply | null
}

export function calculateSupply(
  database: Database,
  product: Product,
  { amount, areaSqFt }: { amount: number; areaSqFt: number },
): Supply {
  const { onHand, costPerUnit } = getProductStock(database, product)
  const { packageSize } = product
  return {
    product,
    onHand,
    remainingAmount: Math.max(0, onHand) - amount,
    cost: costPerUnit === null ? null : amount * costPerUnit,
    packages:
      packageSize === null
        ? null
        : {
            size: packageSize,
            purchaseCount: countPackagesToBuy({ amount, onHand, packageSize }),
            coverageSqFt: calculateCoverage(packageSize, calculateRatePer1k(amount, areaSqFt)),
          },
  }
}

/** `values` must come from `createCalculatorSchema`, which requires what a target N needs. */
export function calculateResult(database: Database, values: CalculatorValues): CalculatorResult {
  const { areaSqFt, carrierGalPer1k, tankSizeGal } = values
  const amount = calculateProductAmount(values)
  if (amount === null) {
    throw new RangeError(
      `a target N in ${values.unit} cannot be converted with nPct ${values.nPct} and densityLbPerGal ${values.densityLbPerGal}`,
    )
  }

  const ratePer1k = calculateRatePer1k(amount, areaSqFt)
  const product = findRecord(database, 'product', values.productId)
  const stockAmount = product && toProductUnit(product, { ...values, amount })
  return {
    values,
    amount,
    ratePer1k,
    nLbPer1k: calculateNitrogenRate({ ...values, amount }),
    waterGal: carrierGalPer1k === null ? null : calculateTotalForArea(carrierGalPer1k, areaSqFt),
    tankLoads:
      carrierGalPer1k === null || tankSizeGal === null
        ? null
        : calculateTankLoads({ ratePer1k, carrierGalPer1k, areaSqFt, tankSizeGal }),
    supply:
      product && stockAmount
        ? calculateSupply(database, product, { amount: stockAmount, areaSqFt })
        : null,
  }
}
