import type { Formatter } from './formatter'
import type { GoalProgress } from './goals'
import { formatCount } from './labels'

/** "2 feedings not counted" */
export function describeUncounted(uncountedCount: number): string {
  return `${formatCount(uncountedCount, 'feeding')} not counted`
}

/** "1.30 to go", "0.45 over your goal" */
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
      return `${formatter.formatNitrogen(progress.excessLbPer1k)} over your goal`
    case 'under':
      return `${formatter.formatNitrogen(progress.remainingLbPer1k)} ${isFinished ? 'under your goal' : 'to go'}`
  }
}
