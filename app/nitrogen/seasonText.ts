import type { StepDescription } from '@/components/charts/StepTooltip'
import type { BadgeProps } from '@/components/ui/Badge'
import { formatMonthDay } from '@/domain/dateFormat'
import { isInRange, type IsoDate } from '@/domain/dates'
import type { Formatter } from '@/domain/formatter'
import { formatCount, joinDetails, UNKNOWN_FIGURE } from '@/domain/labels'
import { describeProgress, describeUncounted } from '@/domain/nitrogenText'
import { getSeasonLabel } from '@/domain/season'
import type { SeasonSummary } from '@/domain/seasonSummary'
import {
  calculateYearOverYearDifference,
  getTotalOnDate,
  type NitrogenStep,
} from '@/domain/seasonTimeline'

export interface SeasonTextInput {
  summary: SeasonSummary
  previousSummary: SeasonSummary
  today: IsoDate
  formatter: Formatter
}

/** A total of only uncounted applications is unknown, not 0. */
export function isTotalUnknown({ contributions, uncountedApplications }: SeasonSummary): boolean {
  return contributions.length === 0 && uncountedApplications.length > 0
}

/** The headline of the chart. */
export function describeTotal({ summary, today, formatter }: SeasonTextInput): {
  figure: string
  caption: string
} {
  if (isTotalUnknown(summary))
    return { figure: UNKNOWN_FIGURE, caption: 'No total until a density is added' }

  const { season, totalLbPer1k } = summary
  const { formatNitrogen, measures } = formatter
  const totalThroughToday = getTotalOnDate(summary, today)
  const hasFutureApplications = totalThroughToday < totalLbPer1k
  const isCurrent = isInRange(today, season)
  const period = isCurrent && !hasFutureApplications ? 'so far' : `in ${getSeasonLabel(season)}`
  return {
    figure: formatNitrogen(totalLbPer1k),
    caption: joinDetails(
      `${measures.nitrogenRate.label} ${period}`,
      isCurrent && hasFutureApplications && `${formatNitrogen(totalThroughToday)} so far`,
    ),
  }
}

export function describeYearOverYear(input: SeasonTextInput): BadgeProps | null {
  const { summary, previousSummary, today, formatter } = input
  const difference = calculateYearOverYearDifference(summary, previousSummary, today)
  if (difference === null || isTotalUnknown(summary)) return null

  const reference =
    today > summary.season.endDate ? getSeasonLabel(previousSummary.season) : 'a year ago'
  const differenceText = formatter.formatNitrogen(difference)
  if (differenceText === formatter.formatNitrogen(0)) {
    return { label: `Same as ${reference}`, tone: 'other' }
  }
  if (difference < 0) return { label: `${differenceText} vs. ${reference}`, tone: 'other' }
  const tone = summary.progress.status === 'over' ? 'other' : 'fertilizer'
  return { label: `+${differenceText} vs. ${reference}`, tone }
}

/** The chart's spoken summary. */
export function describeChart(input: SeasonTextInput): string {
  const { summary, previousSummary, today, formatter } = input
  const { season, contributions, uncountedApplications, goalLbPer1k } = summary
  const { formatNitrogen, measures } = formatter
  const isFinished = today > season.endDate
  const sentences = [
    `Nitrogen chart for ${getSeasonLabel(season)}`,
    contributions.length > 0
      ? `${formatNitrogen(summary.totalLbPer1k)} ${measures.nitrogenRate.label} from ${formatCount(contributions.length, 'feeding')}`
      : 'No nitrogen counted',
    uncountedApplications.length > 0 && describeUncounted(uncountedApplications.length),
    goalLbPer1k !== null && `Goal ${formatNitrogen(goalLbPer1k)}`,
    describeProgress(summary.progress, isFinished, formatter),
    !isFinished &&
      summary.plannedContributions.length > 0 &&
      `Plans take you to ${formatNitrogen(summary.projectedLbPer1k)}`,
    previousSummary.contributions.length > 0 &&
      `${getSeasonLabel(previousSummary.season)} ended at ${formatNitrogen(previousSummary.totalLbPer1k)}`,
  ]
  return `${sentences.filter(Boolean).join('. ')}.`
}

export function describeStep(step: NitrogenStep, formatter: Formatter): StepDescription {
  const { date, isPlanned, productNames, addedLbPer1k, cumulativeLbPer1k } = step
  return {
    title: joinDetails(formatMonthDay(date), `+${formatter.formatNitrogen(addedLbPer1k)}`),
    details: [
      isPlanned ? 'Planned' : [...new Set(productNames)].join(', '),
      `${isPlanned ? 'Would reach' : 'Total'} ${formatter.formatNitrogen(cumulativeLbPer1k)}`,
    ],
  }
}
