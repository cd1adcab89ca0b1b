import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { ProgressBar } from '@/components/ui/ProgressBar'
import { SummaryCard, SummaryFigure } from '@/components/ui/SummaryCard'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { BRAND_COLORS } from '@/constants/colors'
import type { Formatter } from '@/domain/formatter'
import type { GoalProgress } from '@/domain/goals'
import { formatCount } from '@/domain/labels'
import { useFormatter } from '@/hooks/useFormatter'
import { useSeasonSummary } from '@/hooks/useSeasonSummary'
import { useCurrentSeason } from '@/hooks/useSelectedProperty'

function describeProgress(progress: GoalProgress, formatter: Formatter): string {
  switch (progress.status) {
    case 'none':
      return `${formatter.measures.nitrogenRate.label} applied so far`
    case 'under':
      return `applied · ${formatter.formatNitrogen(progress.remainingLbPer1k)} to go`
    case 'met':
      return 'applied · Goal met'
    case 'over':
      return `applied · ${formatter.formatNitrogen(progress.excessLbPer1k)} over your goal`
  }
}

export function GoalCard(): ReactNode {
  const navigation = useNavigation()
  const formatter = useFormatter()
  const { goalLbPer1k, totalLbPer1k, progress, uncountedApplications } =
    useSeasonSummary(useCurrentSeason())
  const hasGoal = goalLbPer1k !== null
  const fill = progress.status === 'over' ? BRAND_COLORS.overGoal : BRAND_COLORS.lime

  return (
    <SummaryCard
      title="Season nitrogen goal"
      accessory={
        <TextButton
          label={hasGoal ? 'Edit' : 'Set a goal'}
          accessibilityLabel={hasGoal ? 'Edit goal' : 'Set a goal'}
          color="highlight"
          onPress={() => navigation.navigate('GoalForm')}
        />
      }
    >
      {hasGoal ? (
        <>
          <SummaryFigure
            value={formatter.formatNitrogen(goalLbPer1k)}
            unit={formatter.measures.nitrogenRate.label}
          />
          <ProgressBar
            segments={[{ value: totalLbPer1k, fill }]}
            maxValue={goalLbPer1k}
            trackColor={BRAND_COLORS.track}
          />
        </>
      ) : (
        <SummaryFigure value="No goal yet" />
      )}
      <Text variant="caption" color="onBrandSecondary">
        {`${formatter.formatNitrogen(totalLbPer1k)} ${describeProgress(progress, formatter)}`}
      </Text>
      {uncountedApplications.length > 0 && (
        <Text variant="captionStrong" color="highlight">
          {formatCount(uncountedApplications.length, 'feeding')} not counted
        </Text>
      )}
    </SummaryCard>
  )
}
