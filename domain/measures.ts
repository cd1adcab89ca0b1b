import { GRAMS_PER_POUND, MILLILITERS_PER_GALLON } from './units'

export type UnitSystem = 'us' | 'metric'

/** How a stored US value is displayed: `displayedValue = storedValue * scale`. */
export interface Measure {
  scale: number
  label: string
}

const SQUARE_METERS_PER_SQUARE_FOOT = 0.09290304
const SQUARE_METERS_PER_1K = 1000 * SQUARE_METERS_PER_SQUARE_FOOT
const LITERS_PER_GALLON = MILLILITERS_PER_GALLON / 1000
const RATE_SCALE_PER_100_SQUARE_METERS = 100 / SQUARE_METERS_PER_1K

export const AREA_UNITS = ['sq_ft', 'acre', 'sq_m', 'hectare'] as const
export type AreaUnit = (typeof AREA_UNITS)[number]

export const AREA_MEASURES: Record<AreaUnit, Measure> = {
  sq_ft: { scale: 1, label: 'sq ft' },
  acre: { scale: 1 / 43_560, label: 'acres' },
  sq_m: { scale: SQUARE_METERS_PER_SQUARE_FOOT, label: 'm²' },
  hectare: { scale: SQUARE_METERS_PER_SQUARE_FOOT / 10_000, label: 'ha' },
}

export interface Measures {
  area: Measure
  height: Measure
  /** Stored as lb N per 1,000 sq ft. */
  nitrogenRate: Measure & { shortLabel: string }
  /** Stored as product units per 1,000 sq ft; the labels name only the area. */
  productRate: Measure & { shortLabel: string }
  /** Stored as gallons per 1,000 sq ft. */
  carrier: Measure
  density: Measure
  /** Stored as gallons. */
  water: Measure
  /** Stored as pounds. */
  mass: Measure
}

export const MEASURES: Record<UnitSystem, Measures> = {
  us: {
    area: AREA_MEASURES.sq_ft,
    height: { scale: 1, label: 'in' },
    nitrogenRate: { scale: 1, label: 'lb N / 1,000 sq ft', shortLabel: 'lb N / 1,000' },
    productRate: { scale: 1, label: '1,000 sq ft', shortLabel: '1,000' },
    carrier: { scale: 1, label: 'gal / 1,000' },
    density: { scale: 1, label: 'lb / gal' },
    water: { scale: 1, label: 'gal' },
    mass: { scale: 1, label: 'lb' },
  },
  metric: {
    area: AREA_MEASURES.sq_m,
    height: { scale: 25.4, label: 'mm' },
    nitrogenRate: {
      scale: GRAMS_PER_POUND / SQUARE_METERS_PER_1K,
      label: 'g N / m²',
      shortLabel: 'g N / m²',
    },
    productRate: { scale: RATE_SCALE_PER_100_SQUARE_METERS, label: '100 m²', shortLabel: '100 m²' },
    carrier: { scale: LITERS_PER_GALLON * RATE_SCALE_PER_100_SQUARE_METERS, label: 'L / 100 m²' },
    density: { scale: GRAMS_PER_POUND / MILLILITERS_PER_GALLON, label: 'kg / L' },
    water: { scale: LITERS_PER_GALLON, label: 'L' },
    mass: { scale: GRAMS_PER_POUND / 1000, label: 'kg' },
  },
}
