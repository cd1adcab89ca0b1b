export const UNITS = ['lb', 'oz', 'kg', 'g', 'fl_oz', 'gal', 'ml', 'l'] as const
export type Unit = (typeof UNITS)[number]
export type Dimension = 'weight' | 'volume'

export const GRAMS_PER_POUND = 453.59237
export const MILLILITERS_PER_GALLON = 3785.411784

/** `baseFactor` is grams per unit for a weight and milliliters per unit for a volume. */
const UNIT_DEFINITIONS: Record<Unit, { dimension: Dimension; baseFactor: number; label: string }> =
  {
    lb: { dimension: 'weight', baseFactor: GRAMS_PER_POUND, label: 'lb' },
    oz: { dimension: 'weight', baseFactor: GRAMS_PER_POUND / 16, label: 'oz' },
    kg: { dimension: 'weight', baseFactor: 1000, label: 'kg' },
    g: { dimension: 'weight', baseFactor: 1, label: 'g' },
    fl_oz: { dimension: 'volume', baseFactor: MILLILITERS_PER_GALLON / 128, label: 'fl oz' },
    gal: { dimension: 'volume', baseFactor: MILLILITERS_PER_GALLON, label: 'gal' },
    ml: { dimension: 'volume', baseFactor: 1, label: 'ml' },
    l: { dimension: 'volume', baseFactor: 1000, label: 'L' },
  }

export function getDimension(unit: Unit): Dimension {
  return UNIT_DEFINITIONS[unit].dimension
}

export function getUnitLabel(unit: Unit): string {
  return UNIT_DEFINITIONS[unit].label
}

/** Returns the units that `unit` converts to: its own dimension, or all units given a density. */
export function getConvertibleUnits(unit: Unit, densityLbPerGal?: number | null): Unit[] {
  return UNITS.filter(
    (candidate) => !!densityLbPerGal || getDimension(candidate) === getDimension(unit),
  )
}

interface Conversion {
  amount: number
  fromUnit: Unit
  toUnit: Unit
  densityLbPerGal?: number | null
}

/** Returns null for a conversion between weight and volume without a positive density. */
export function convertAmount({
  amount,
  fromUnit,
  toUnit,
  densityLbPerGal,
}: Conversion): number | null {
  const source = UNIT_DEFINITIONS[fromUnit]
  const target = UNIT_DEFINITIONS[toUnit]
  const scaledAmount = amount * (source.baseFactor / target.baseFactor)
  if (source.dimension === target.dimension) return scaledAmount
  if (!densityLbPerGal || densityLbPerGal < 0) return null

  const gramsPerMilliliter = (densityLbPerGal * GRAMS_PER_POUND) / MILLILITERS_PER_GALLON
  return source.dimension === 'volume'
    ? scaledAmount * gramsPerMilliliter
    : scaledAmount / gramsPerMilliliter
}
