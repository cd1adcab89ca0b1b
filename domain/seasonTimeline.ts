import { addToDate, type DateRange, type IsoDate } from './dates'
import type { SeasonNitrogen } from './nitrogen'
import { getApplicationName } from './records'
import type { SeasonSummary } from './seasonSummary'

/** The nitrogen that is applied, or planned, on one date. */
export interface NitrogenStep {
  date: IsoDate
  isPlanned: boolean
  /** The product name of each application; empty for a planned step. */
  productNames: string[]
  addedLbPer1k: number
  cumulativeLbPer1k: number
}

/** Returns the season total at the end of `date`. */
export function getTotalOnDate({ contributions }: SeasonNitrogen, date: IsoDate): number {
  const earlierContributions = contributions.filter(({ application }) => application.date <= date)
  return earlierContributions.at(-1)?.cumulativeLbPer1k ?? 0
}

export function listMonthStartDates({ startDate }: DateRange): IsoDate[] {
  return Array.from({ length: 12 }, (_, monthIndex) => addToDate(startDate, monthIndex, 'month'))
}

/** Appends `step`, or merges it into the last step when that has the same date and kind. */
function addStep(steps: NitrogenStep[], step: NitrogenStep): void {
  const lastStep = steps.at(-1)
  if (lastStep?.date !== step.date || lastStep.isPlanned !== step.isPlanned) {
    steps.push(step)
    return
  }
  lastStep.productNames.push(...step.productNames)
  lastStep.addedLbPer1k += step.addedLbPer1k
  lastStep.cumulativeLbPer1k = step.cumulativeLbPer1k
}

/**
 * Returns the applied steps and then the planned ones, in date order. A plan cannot happen before
 * `today` or the last application, so an overdue one moves there. A finished season has no plans.
 */
export function listSteps(summary: SeasonSummary, today: IsoDate): NitrogenStep[] {
  const steps: NitrogenStep[] = []
  for (const { application, addedLbPer1k, cumulativeLbPer1k } of summary.contributions) {
    const productNames = [getApplicationName(application)]
    const { date } = application
    addStep(steps, { date, isPlanned: false, productNames, addedLbPer1k, cumulativeLbPer1k })
  }
  if (today > summary.season.endDate) return steps

  const lastAppliedDate = steps.at(-1)?.date ?? today
  const earliestPlanDate = lastAppliedDate > today ? lastAppliedDate : today
  let cumulativeLbPer1k = summary.totalLbPer1k
  for (const { plan, addedLbPer1k } of summary.plannedContributions) {
    const date = plan.date > earliestPlanDate ? plan.date : earliestPlanDate
    cumulativeLbPer1k += addedLbPer1k
    addStep(steps, { date, isPlanned: true, productNames: [], addedLbPer1k, cumulativeLbPer1k })
  }
  return steps
}

/**
 * Returns how far the season is ahead of the previous one: on the same date a year ago while the
 * season runs, and at their ends otherwise. Null when the previous season counted no nitrogen.
 */
export function calculateYearOverYearDifference(
  summary: SeasonSummary,
  previousSummary: SeasonSummary,
  today: IsoDate,
): number | null {
  if (previousSummary.contributions.length === 0 || today < summary.season.startDate) return null
  const dateOneYearAgo = addToDate(today, -1, 'year')
  return getTotalOnDate(summary, today) - getTotalOnDate(previousSummary, dateOneYearAgo)
}
