import type { Database } from './database'
import { isInRange, type DateRange } from './dates'
import { getGoalProgress, getSeasonGoal, type GoalProgress } from './goals'
import { calculateSeasonNitrogen, type SeasonNitrogen } from './nitrogen'
import { estimatePlan, listOpenPlans } from './plans'
import { getOwnedRecords } from './queries'
import type { PlannedApplication, Property } from './records'

export interface PlannedContribution {
  plan: PlannedApplication
  addedLbPer1k: number
}

export interface SeasonSummary extends SeasonNitrogen {
  season: DateRange
  goalLbPer1k: number | null
  progress: GoalProgress
  /** Open plans of the season whose nitrogen is known and above 0, earliest first. */
  plannedContributions: PlannedContribution[]
  projectedLbPer1k: number
}

/** Reads only the records of `property`. */
export function getSeasonSummary(
  database: Database,
  property: Property,
  season: DateRange,
): SeasonSummary {
  const nitrogen = calculateSeasonNitrogen(
    getOwnedRecords(database, 'application', property.id),
    season,
  )
  const goalLbPer1k = getSeasonGoal(getOwnedRecords(database, 'seasonGoal', property.id), season)
  const plannedContributions = listOpenPlans(database, property.id)
    .filter(({ date }) => isInRange(date, season))
    .flatMap((plan) => {
      const { addedLbPer1k } = estimatePlan(database, plan, property)
      return addedLbPer1k ? { plan, addedLbPer1k } : []
    })

  return {
    ...nitrogen,
    season,
    goalLbPer1k,
    progress: getGoalProgress(nitrogen.totalLbPer1k, goalLbPer1k),
    plannedContributions,
    projectedLbPer1k: plannedContributions.reduce(
      (sum, { addedLbPer1k }) => sum + addedLbPer1k,
      nitrogen.totalLbPer1k,
    ),
  }
}
