import type { Formatter } from '@/domain/formatter'
import { getUnitLabel, type Unit } from '@/domain/units'

/** Stock is a running sum, so from 1 up it is shown with at most two decimals. */
export function formatStockFigure(quantity: number, formatter: Formatter): string {
  return Math.abs(quantity) >= 1
    ? formatter.formatDecimal(quantity, 2)
    : formatter.formatNumber(quantity)
}

/** "39.06 lb" */
export function formatStock(quantity: number, unit: Unit, formatter: Formatter): string {
  return `${formatStockFigure(quantity, formatter)} ${getUnitLabel(unit)}`
}

/** "+50 lb", "−10.4 lb" */
export function formatStockChange(quantity: number, unit: Unit, formatter: Formatter): string {
  return `${quantity > 0 ? '+' : ''}${formatStock(quantity, unit, formatter)}`
}
