import type { ReactNode } from 'react'

import { Row } from '@/components/ui/Layout'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { SummaryCard, SummaryFigure } from '@/components/ui/SummaryCard'
import { Text } from '@/components/ui/Text'
import { BRAND_COLORS } from '@/constants/colors'
import { joinDetails } from '@/domain/labels'
import { describeUncounted } from '@/domain/nitrogenText'
import { countRequiredApplications } from '@/domain/seasonPlanner'
import { useFormatter } from '@/hooks/useFormatter'
import { useTheme } from '@/hooks/useTheme'

import type { PlannerBaseline } from './usePlannerBaseline'

interface RemainingNitrogenCardProps {
  baseline: PlannerBaseline
  remainingLbPer1k: number
}

export function RemainingNitrogenCard(props: RemainingNitrogenCardProps): ReactNode {
  const { baseline, remainingLbPer1k } = props
  const { totalLbPer1k, plannedLbPer1k, projectedLbPer1k, uncountedApplications } = baseline
  const { colors } = useTheme()
  const formatter = useFormatter()
  const goalLbPer1k = projectedLbPer1k + remainingLbPer1k
  const applicationCount = countRequiredApplications(remainingLbPer1k)
  const proposalSegments = Array.from({ length: applicationCount }, () => ({
    value: remainingLbPer1k / applicationCount,
    fill: BRAND_COLORS.lime,
  }))

  return (
    <SummaryCard title="Left to plan">
      <SummaryFigure
        value={formatter.formatNitrogen(remainingLbPer1k)}
        unit={formatter.measures.nitrogenRate.label}
      />
      <ProgressBar
        segments={[{ value: projectedLbPer1k, fill: colors.onBrandSecondary }, ...proposalSegments]}
        maxValue={goalLbPer1k}
        trackColor={BRAND_COLORS.track}
      />
      <Row justify="space-between" isWrapping>
        <Text variant="caption" color="onBrandSecondary">
          {joinDetails(
            `${formatter.formatNitrogen(totalLbPer1k)} applied`,
            plannedLbPer1k > 0 && `${formatter.formatNitrogen(plannedLbPer1k)} planned`,
          )}
        </Text>
        <Text variant="caption" color="onBrandSecondary">
          Goal {formatter.formatNitrogen(goalLbPer1k)}
        </Text>
      </Row>
      {uncountedApplications.length > 0 && (
        <Text variant="captionStrong" color="highlight">
          {describeUncounted(uncountedApplications.length)}, so you may need less
        </Text>
      )}
    </SummaryCard>
  )
}
