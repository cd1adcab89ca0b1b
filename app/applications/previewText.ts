import type { CapPreview, SeasonBaseline } from '@/domain/applicationPreview'
import type { Usage } from '@/domain/applicationUsage'
import { calculateRatePer1k } from '@/domain/calculator'
import { isInRange, type IsoDate } from '@/domain/dates'
import type { Formatter } from '@/domain/formatter'
import type { ProductCap } from '@/domain/records'
import { getSeasonLabel } from '@/domain/season'
import { getUnitLabel } from '@/domain/units'

/** Stands for a figure that the form does not determine yet. */
const UNKNOWN_FIGURE = '–'

export function formatNitrogenRate(usage: Usage | null, formatter: Formatter): string {
  const nLbPer1k = usage?.nLbPer1k ?? null
  return nLbPer1k === null ? UNKNOWN_FIGURE : formatter.formatNitrogen(nLbPer1k)
}

/** "2.08 lb", to be followed by the area of `measures.productRate`. */
export function formatUsageRate(usage: Usage | null, formatter: Formatter): string {
  if (!usage) return UNKNOWN_FIGURE
  return formatter.formatProductRate(calculateRatePer1k(usage.amount, usage.areaSqFt), usage.unit)
}

/** "this season", or "in the 2026 season" for an application outside the current one. */
export function describeSeason({ season }: SeasonBaseline, today: IsoDate): string {
  return isInRange(today, season) ? 'this season' : `in the ${getSeasonLabel(season)} season`
}

/** Formats an amount in the basis of `cap`, without its unit. */
export function formatCapFigure(amount: number, cap: ProductCap, formatter: Formatter): string {
  const scale = cap.basis === 'per1k' ? formatter.measures.productRate.scale : 1
  return formatter.formatNumber(amount * scale)
}

/** "2.3 of 2 fl oz per 1,000 sq ft" */
export function describeCapTotal(preview: CapPreview, formatter: Formatter): string {
  const { cap, usedAmount, addedAmount } = preview
  const total = formatCapFigure(usedAmount + addedAmount, cap, formatter)
  const basis = cap.basis === 'per1k' ? ` per ${formatter.measures.productRate.label}` : ''
  return `${total} of ${formatCapFigure(cap.capAmount, cap, formatter)} ${getUnitLabel(cap.unit)}${basis}`
}

/** "0.3 fl oz over", "0.2 fl oz left" */
export function describeCapRemainder(preview: CapPreview, formatter: Formatter): string {
  const { cap, usedAmount, addedAmount, status } = preview
  const difference = Math.abs(cap.capAmount - usedAmount - addedAmount)
  return `${formatCapFigure(difference, cap, formatter)} ${getUnitLabel(cap.unit)} ${status === 'exceeded' ? 'over' : 'left'}`
}
