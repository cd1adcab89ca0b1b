import { getGoalProgress, type GoalProgress } from '@/domain/goals'
import { isOccurrenceOf } from '@/domain/recordIds'
import { getPreviousSeason } from '@/domain/season'
import type { ExistingDates } from '@/domain/seasonPlanner'
import type { SeasonSummary } from '@/domain/seasonSummary'
import { useSeasonSummary } from '@/hooks/useSeasonSummary'
import { useCurrentSeason } from '@/hooks/useSelectedProperty'

export interface PlannerBaseline extends SeasonSummary {
  plannedLbPer1k: number
  existingDates: ExistingDates
  /** Progress of the applied and planned nitrogen together. */
  projectedProgress: GoalProgress
}

/** Leaves out the plans of `batchId`, so a partly written save does not change the proposal. */
export function usePlannerBaseline(batchId: string): PlannerBaseline {
  const summary = useSeasonSummary(useCurrentSeason())
  const previousSummary = useSeasonSummary(getPreviousSeason(summary.season))
  const previousSeasonDates = previousSummary.contributions.map(
    ({ application }) => application.date,
  )
  const plannedContributions = summary.plannedContributions.filter(
    ({ plan }) => !isOccurrenceOf(plan, batchId),
  )
  const plannedLbPer1k = plannedContributions.reduce(
    (sum, { addedLbPer1k }) => sum + addedLbPer1k,
    0,
  )
  const projectedLbPer1k = summary.totalLbPer1k + plannedLbPer1k
  return {
    ...summary,
    plannedContributions,
    plannedLbPer1k,
    projectedLbPer1k,
    existingDates: {
      lastAppliedDate: summary.contributions.at(-1)?.application.date ?? previousSeasonDates.at(-1),
      plannedDates: plannedContributions.map(({ plan }) => plan.date),
      previousSeasonDates,
    },
    projectedProgress: getGoalProgress(projectedLbPer1k, summary.goalLbPer1k),
  }
}
