import type { Formatter } from './formatter'
import type { Unit } from './units'

/** "+50 lb", "−10.4 lb" */
export function formatStockChange(quantity: number, unit: Unit, formatter: Formatter): string {
  return `${quantity > 0 ? '+' : ''}${formatter.formatAmount(quantity, unit)}`
}
