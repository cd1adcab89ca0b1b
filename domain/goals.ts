import type { DateRange } from './dates'
import type { SeasonGoal } from './records'

/** A total that rounds to the goal at two decimals counts as meeting it. */
const GOAL_TOLERANCE_LB_PER_1K = 0.005

/** Returns the latest goal on or before the season's last day, so a goal carries forward. */
export function getSeasonGoal(goals: readonly SeasonGoal[], season: DateRange): number | null {
  let latestGoal: SeasonGoal | undefined
  for (const goal of goals) {
    if (goal.effectiveDate > season.endDate) continue
    if (!latestGoal || goal.effectiveDate > latestGoal.effectiveDate) latestGoal = goal
  }
  return latestGoal?.nGoalLbPer1k ?? null
}

export type GoalProgress =
  | { status: 'none' }
  | { status: 'under'; remainingLbPer1k: number }
  | { status: 'met' }
  | { status: 'over'; excessLbPer1k: number }

export function getGoalProgress(totalLbPer1k: number, goalLbPer1k: number | null): GoalProgress {
  if (goalLbPer1k === null) return { status: 'none' }
  const difference = goalLbPer1k - totalLbPer1k
  if (Math.abs(difference) < GOAL_TOLERANCE_LB_PER_1K) return { status: 'met' }
  return difference > 0
    ? { status: 'under', remainingLbPer1k: difference }
    : { status: 'over', excessLbPer1k: -difference }
}
