import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { PressableScale } from '@/components/ui/PressableScale'
import { ProgressBar, type BarSegment } from '@/components/ui/ProgressBar'
import { SummaryCard, SummaryFigure } from '@/components/ui/SummaryCard'
import { BRAND_COLORS } from '@/constants/colors'
import type { Formatter } from '@/domain/formatter'
import { getGoalProgress } from '@/domain/goals'
import { formatCount, joinSpokenParts, UNKNOWN_FIGURE } from '@/domain/labels'
import { describeProgress } from '@/domain/nitrogenText'
import { getSeasonLabel } from '@/domain/season'
import type { SeasonSummary } from '@/domain/seasonSummary'
import { useFormatter } from '@/hooks/useFormatter'
import { useTheme } from '@/hooks/useTheme'

import { SetGoalButton, SummaryFooter, type ProgressText } from './SummaryFooter'
import { isTotalUnknown } from '../nitrogen/seasonText'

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

function describeGoalStatus(summary: SeasonSummary, formatter: Formatter): ProgressText | null {
  if (summary.goalLbPer1k === null) return null
  if (isTotalUnknown(summary)) return { figure: '', suffix: 'No total until a density is added' }
  const text = describeProgress(summary.progress, false, formatter)
  const figure = summary.progress.status === 'met' ? text : text.slice(0, text.indexOf(' '))
  return { figure, suffix: text.slice(figure.length) }
}

function describeOutlook(summary: SeasonSummary, formatter: Formatter): string {
  if (isTotalUnknown(summary)) return ''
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
  const total = isTotalUnknown(summary) ? UNKNOWN_FIGURE : formatter.formatNitrogen(totalLbPer1k)
  const unitLabel = formatter.measures.nitrogenRate.label
  const unit =
    goalLbPer1k === null ? unitLabel : `of ${formatter.formatNitrogen(goalLbPer1k)} ${unitLabel}`
  const progress = describeGoalStatus(summary, formatter)
  const outlook = describeOutlook(summary, formatter)
  const accessibilityLabel = joinSpokenParts(
    title,
    `${total} ${unit}`,
    progress && progress.figure + progress.suffix,
    outlook,
  )

  return (
    <View>
      <PressableScale
        accessibilityLabel={accessibilityLabel}
        onPress={() => navigation.navigate('Nitrogen')}
      >
        <SummaryCard title={title} accessory={<ChevronRight size={18} color={colors.onBrand} />}>
          <SummaryFigure value={total} unit={unit} />
          <ProgressBar
            segments={listBarSegments(summary)}
            maxValue={goalLbPer1k ?? 0}
            trackColor={BRAND_COLORS.track}
          />
          <SummaryFooter progress={progress} outlook={outlook} />
        </SummaryCard>
      </PressableScale>
      {!progress && <SetGoalButton />}
    </View>
  )
}
