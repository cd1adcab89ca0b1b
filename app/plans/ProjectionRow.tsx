import { useNavigation } from '@react-navigation/native'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import type { ReactNode } from 'react'

import { AlertRow } from '@/components/ui/AlertRow'
import { getGoalProgress } from '@/domain/goals'
import { formatCount, joinDetails } from '@/domain/labels'
import { useIsCompact } from '@/hooks/useContentInsets'
import { useFormatter } from '@/hooks/useFormatter'
import { useSeasonSummary } from '@/hooks/useSeasonSummary'
import { useCurrentSeason } from '@/hooks/useSelectedProperty'

/** Where the open plans take the current season's nitrogen. */
export function ProjectionRow(): ReactNode {
  const navigation = useNavigation()
  const isCompact = useIsCompact()
  const { formatNitrogen, measures } = useFormatter()
  const { plannedContributions, projectedLbPer1k, goalLbPer1k } =
    useSeasonSummary(useCurrentSeason())
  if (plannedContributions.length === 0) return null

  const progress = getGoalProgress(projectedLbPer1k, goalLbPer1k)
  return (
    <AlertRow
      tone={progress.status === 'over' ? 'warning' : 'fertilizer'}
      icon={isCompact ? undefined : TrendingUp}
      title={`Plans reach ${formatNitrogen(projectedLbPer1k)} ${measures.nitrogenRate.shortLabel}`}
      message={joinDetails(
        `${formatCount(plannedContributions.length, 'feeding')} this season`,
        progress.status === 'over'
          ? `${formatNitrogen(progress.excessLbPer1k)} over goal`
          : goalLbPer1k !== null && `goal ${formatNitrogen(goalLbPer1k)}`,
      )}
      onPress={() => navigation.navigate('Nitrogen')}
    />
  )
}
