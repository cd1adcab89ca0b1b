import type { SeasonBaseline } from '@/domain/applicationPreview'
import type { Usage } from '@/domain/applicationUsage'
import { calculateRatePer1k } from '@/domain/calculator'
import { isInRange, type IsoDate } from '@/domain/dates'
import type { Formatter } from '@/domain/formatter'
import { UNKNOWN_FIGURE } from '@/domain/labels'
import { getSeasonLabel } from '@/domain/season'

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
