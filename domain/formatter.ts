import { FLOAT_TOLERANCE } from './limits'
import { MEASURES, type Measures, type UnitSystem } from './measures'
import { getUnitLabel, type Unit } from './units'

export interface FormatSettings {
  unitSystem: UnitSystem
  languageTag: string
  decimalSeparator: string
  currencyCode: string
}

/** Turns stored US values into display text. Values are rounded here and nowhere else. */
export interface Formatter extends FormatSettings {
  measures: Measures
  /** Between the given counts of decimals, with digit groups. */
  formatDecimal(value: number, maxDecimals: number, minDecimals?: number): string
  /** As many decimals as the value needs: "1,250.5", "10.4", "0.0611". */
  formatNumber(value: number): string
  /** A nutrient rate without its unit: "2.70", and three decimals below 0.1. */
  formatNitrogen(lbPer1k: number): string
  /** "10.4 lb". An amount keeps its unit in both unit systems. */
  formatAmount(amount: number, unit: Unit): string
  /** "2.08 lb", to be followed by "per" and `measures.productRate.label`. */
  formatProductRate(amountPer1k: number, unit: Unit): string
  /** "5,000 sq ft", "3.5 in", "4 gal". */
  formatMeasure(
    value: number,
    measureName: 'area' | 'height' | 'carrier' | 'density' | 'water' | 'mass',
  ): string
  formatMoney(value: number): string
  /** "$0.60 / lb", with more decimals for a small price. */
  formatUnitCost(costPerUnit: number, unit: Unit): string
  /** `ratio` 0.38 gives "38%". */
  formatPercent(ratio: number): string
}

const MAX_DECIMALS = 8

const numberFormats = new Map<string, Intl.NumberFormat>()

/** Constructing an `Intl.NumberFormat` costs far more than using one. */
function getNumberFormat(locale: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const cacheKey = `${locale} ${options.currency} ${options.minimumFractionDigits} ${options.maximumFractionDigits}`
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(locale, options)
  numberFormats.set(cacheKey, numberFormat)
  return numberFormat
}

/**
 * A value with at most five significant digits keeps them all (1.125). A longer one is rounded to two
 * decimals from 1 up, and to three significant digits below 1.
 */
function getRequiredDecimals(value: number): number {
  const magnitude = Math.abs(value)
  if (Math.abs(magnitude - Number(magnitude.toPrecision(5))) < FLOAT_TOLERANCE) return MAX_DECIMALS
  if (magnitude >= 1) return 2
  return Math.min(MAX_DECIMALS, 2 - Math.floor(Math.log10(magnitude)))
}

/** Hermes on iOS rounds a tie to the even digit (0.125 to 0.12); Android rounds it away from 0. */
function avoidRoundingTie(value: number): number {
  return Number.isInteger(value) ? value : value * (1 + Number.EPSILON)
}

export function createFormatter(settings: FormatSettings): Formatter {
  const measures = MEASURES[settings.unitSystem]
  // These two locales print the Latin digits and separators that `parseDecimal` reads back.
  const numberLocale = settings.decimalSeparator === ',' ? 'de-DE' : 'en-US'

  function formatDecimal(value: number, maxDecimals: number, minDecimals = 0): string {
    const options = { minimumFractionDigits: minDecimals, maximumFractionDigits: maxDecimals }
    const text = getNumberFormat(numberLocale, options).format(avoidRoundingTie(Math.abs(value)))
    return value < 0 && /[1-9]/.test(text) ? `−${text}` : text
  }

  function formatNumber(value: number): string {
    return formatDecimal(value, getRequiredDecimals(value))
  }

  function formatAmount(amount: number, unit: Unit): string {
    return `${formatNumber(amount)} ${getUnitLabel(unit)}`
  }

  function formatMoney(value: number, maximumFractionDigits?: number): string {
    const options = {
      style: 'currency',
      currency: settings.currencyCode,
      maximumFractionDigits,
    } as const
    return getNumberFormat(settings.languageTag, options).format(avoidRoundingTie(value))
  }

  return {
    ...settings,
    measures,
    formatDecimal,
    formatNumber,
    formatAmount,
    formatMoney: (value) => formatMoney(value),
    formatNitrogen(lbPer1k) {
      const value = lbPer1k * measures.nitrogenRate.scale
      const decimals = Math.abs(value) >= 0.0005 && Math.abs(value) < 0.0995 ? 3 : 2
      return formatDecimal(value, decimals, decimals)
    },
    formatProductRate: (amountPer1k, unit) =>
      formatAmount(amountPer1k * measures.productRate.scale, unit),
    formatMeasure(storedValue, measureName) {
      const { scale, label } = measures[measureName]
      const value = storedValue * scale
      if (measureName === 'area') return `${formatDecimal(value, value < 100 ? 1 : 0)} ${label}`
      if (measureName === 'height') return `${formatDecimal(value, scale === 1 ? 3 : 1)} ${label}`
      return `${formatNumber(value)} ${label}`
    },
    formatUnitCost: (costPerUnit, unit) =>
      `${formatMoney(costPerUnit, costPerUnit < 0.1 ? 4 : undefined)} / ${getUnitLabel(unit)}`,
    formatPercent: (ratio) => `${formatDecimal(ratio * 100, 0)}%`,
  }
}
