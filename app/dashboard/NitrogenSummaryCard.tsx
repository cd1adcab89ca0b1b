import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { Row } from '@/components/ui/Layout'
import { PressableScale } from '@/components/ui/PressableScale'
import { ProgressBar, type BarSegment } from '@/components/ui/ProgressBar'
import { SummaryCard, SummaryFigure } from '@/components/ui/SummaryCard'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { BRAND_COLORS } from '@/constants/colors'
import { SPACING } from '@/constants/theme'
import type { Formatter } from '@/domain/formatter'
import { getGoalProgress } from '@/domain/goals'
import { formatCount } from '@/domain/labels'
import { getSeasonLabel } from '@/domain/season'
import type { SeasonSummary } from '@/domain/seasonSummary'
import { useFormatter } from '@/hooks/useFormatter'
import { useTheme } from '@/hooks/useTheme'

const HATCH_PATH = Array.from({ length: 80 }, (_, lineIndex) => `M${lineIndex * 7} -1l-9 12`).join(
  '',
)

function listBarSegments({
  contributions,
  goalLbPer1k,
  totalLbPer1k,
  projectedLbPer1k,
}: SeasonSummary): BarSegment[] {
  const plannedFill = (
    <Svg width="100%" height="100%">
      <Path d={HATCH_PATH} stroke={BRAND_COLORS.lime} strokeWidth={2} opacity={0.7} />
    </Svg>
  )
  return [
    ...contributions.map(({ addedLbPer1k, cumulativeLbPer1k }) => ({
      value: addedLbPer1k,
      fill:
        getGoalProgress(cumulativeLbPer1k, goalLbPer1k).status === 'over'
          ? BRAND_COLORS.overGoal
          : BRAND_COLORS.lime,
    })),
    { value: projectedLbPer1k - totalLbPer1k, fill: plannedFill },
  ]
}

function describeProgress(
  { progress }: SeasonSummary,
  formatter: Formatter,
): { figure: string; suffix: string } | null {
  if (progress.status === 'under')
    return { figure: formatter.formatNitrogen(progress.remainingLbPer1k), suffix: ' to go' }
  if (progress.status === 'over')
    return { figure: formatter.formatNitrogen(progress.excessLbPer1k), suffix: ' over your goal' }
  return progress.status === 'met' ? { figure: 'Goal met', suffix: '' } : null
}

function describeOutlook(summary: SeasonSummary, formatter: Formatter): string {
  if (summary.plannedContributions.length > 0)
    return `Plans take you to ${formatter.formatNitrogen(summary.projectedLbPer1k)}`
  return summary.contributions.length > 0
    ? formatCount(summary.contributions.length, 'feeding')
    : ''
}

export function NitrogenSummaryCard({ summary }: { summary: SeasonSummary }): ReactNode {
  const navigation = useNavigation()
  const { colors } = useTheme()
  const formatter = useFormatter()
  const { season, goalLbPer1k, totalLbPer1k } = summary

  const title = `Nitrogen · ${getSeasonLabel(season)} season`
  const total = formatter.formatNitrogen(totalLbPer1k)
  const unitLabel = formatter.measures.nitrogenRate.label
  const unit =
    goalLbPer1k === null ? unitLabel : `of ${formatter.formatNitrogen(goalLbPer1k)} ${unitLabel}`
  const progress = describeProgress(summary, formatter)
  const outlook = describeOutlook(summary, formatter)
  const spokenParts = [
    title,
    `${total} ${unit}`,
    progress && progress.figure + progress.suffix,
    outlook,
  ]

  return (
    <View>
      <PressableScale
        accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Nitrogen')}
      >
        <SummaryCard title={title} accessory={<ChevronRight size={18} color={colors.onBrand} />}>
          <SummaryFigure value={total} unit={unit} />
          <ProgressBar
            segments={listBarSegments(summary)}
            maxValue={goalLbPer1k ?? 0}
            trackColor={BRAND_COLORS.track}
          />
          <Row justify="space-between" isWrapping style={styles.footer}>
            <Text variant="caption" color="onBrandSecondary">
              <Text variant="captionStrong" color="highlight">
                {progress?.figure}
              </Text>
              {progress?.suffix ?? ' '}
            </Text>
            <Text
              variant="caption"
              color="onBrandSecondary"
              align="right"
              style={!progress && styles.besideButton}
            >
              {outlook}
            </Text>
          </Row>
        </SummaryCard>
      </PressableScale>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      {!progress && (
        <View style={styles.goalButton}>
          <TextButton
            label="Set a goal"
            color="highlight"
            onPress={() => navigation.navigate('GoalForm')}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { marginTop: 2 },
  besideButton: { maxWidth: '55%' },
  goalButton: { position: 'absolute', left: SPACING.gutter, bottom: SPACING.gutter },
})
