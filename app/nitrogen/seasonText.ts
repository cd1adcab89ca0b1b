import type { StepDescription } from '@/components/charts/StepTooltip'
import type { BadgeProps } from '@/components/ui/Badge'
import { formatMonthDay } from '@/domain/dateFormat'
import type { IsoDate } from '@/domain/dates'
import type { Formatter } from '@/domain/formatter'
import type { GoalProgress } from '@/domain/goals'
import { formatCount, joinDetails } from '@/domain/labels'
import { getSeasonLabel } from '@/domain/season'
import type { SeasonSummary } from '@/domain/seasonSummary'
import { calculateYearOverYearDifference, type NitrogenStep } from '@/domain/seasonTimeline'

export interface SeasonTextInput {
  summary: SeasonSummary
  previousSummary: SeasonSummary
  today: IsoDate
  formatter: Formatter
}

export function describeUncounted(uncountedCount: number): string {
  return `${formatCount(uncountedCount, 'feeding')} not counted`
}

/** "1.30 to go", "0.45 over the goal" */
export function describeProgress(
  progress: GoalProgress,
  isFinished: boolean,
  formatter: Formatter,
): string {
  switch (progress.status) {
    case 'none':
      return 'No goal'
    case 'met':
      return 'Goal met'
    case 'over':
      return `${formatter.formatNitrogen(progress.excessLbPer1k)} over the goal`
    case 'under':
      return `${formatter.formatNitrogen(progress.remainingLbPer1k)} ${isFinished ? 'under the goal' : 'to go'}`
  }
}

/** The headline of the chart. A total of only uncounted applications is unknown, not 0. */
export function describeTotal({ summary, today, formatter }: SeasonTextInput): {
  figure: string
  caption: string
} {
  const { season, contributions, uncountedApplications, totalLbPer1k } = summary
  if (contributions.length === 0 && uncountedApplications.length > 0) {
    return { figure: '–', caption: 'No total until a density is added' }
  }
  const hasFutureApplications = contributions.some(({ application }) => application.date > today)
  const period =
    today > season.endDate || hasFutureApplications ? `in ${getSeasonLabel(season)}` : 'so far'
  return {
    figure: formatter.formatNitrogen(totalLbPer1k),
    caption: `${formatter.measures.nitrogenRate.label} ${period}`,
  }
}

export function describeYearOverYear(input: SeasonTextInput): BadgeProps | null {
  const { summary, previousSummary, today, formatter } = input
  const difference = calculateYearOverYearDifference(summary, previousSummary, today)
  if (difference === null) return null

  const reference =
    today > summary.season.endDate ? getSeasonLabel(previousSummary.season) : 'a year ago'
  const differenceText = formatter.formatNitrogen(difference)
  if (differenceText === formatter.formatNitrogen(0)) {
    return { label: `Same as ${reference}`, tone: 'other' }
  }
  return difference > 0
    ? { label: `+${differenceText} vs. ${reference}`, tone: 'fertilizer' }
    : { label: `${differenceText} vs. ${reference}`, tone: 'other' }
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
