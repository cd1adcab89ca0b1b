import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { ProgressBar } from '@/components/ui/ProgressBar'
import { SummaryCard, SummaryFigure } from '@/components/ui/SummaryCard'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { BRAND_COLORS } from '@/constants/colors'
import { joinDetails } from '@/domain/labels'
import { describeProgress, describeUncounted } from '@/domain/nitrogenText'
import { useFormatter } from '@/hooks/useFormatter'
import { useSeasonSummary } from '@/hooks/useSeasonSummary'
import { useCurrentSeason } from '@/hooks/useSelectedProperty'

export function GoalCard(): ReactNode {
  const navigation = useNavigation()
  const formatter = useFormatter()
  const { goalLbPer1k, totalLbPer1k, progress, uncountedApplications } =
    useSeasonSummary(useCurrentSeason())
  const hasGoal = goalLbPer1k !== null
  const totalText = formatter.formatNitrogen(totalLbPer1k)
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
        {hasGoal
          ? joinDetails(`${totalText} applied`, describeProgress(progress, false, formatter))
          : `${totalText} ${formatter.measures.nitrogenRate.label} applied so far`}
      </Text>
      {uncountedApplications.length > 0 && (
        <Text variant="captionStrong" color="highlight">
          {describeUncounted(uncountedApplications.length)}
        </Text>
      )}
    </SummaryCard>
  )
}
