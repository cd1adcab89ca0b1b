import { memo, useId, type ReactNode } from 'react'
import {
  Circle,
  ClipPath,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text as SvgText,
} from 'react-native-svg'

import { SVG_FONTS } from '@/constants/fonts'
import { CHART_FONT_SIZE, type SeasonChart } from '@/domain/seasonChart'
import { useFormatter } from '@/hooks/useFormatter'
import { useTheme } from '@/hooks/useTheme'

import { getSeriesStyle } from './seriesStyles'
import { TodayMarker } from './TodayMarker'

function Axes({ chart: { plot, valueTicks, monthTicks } }: { chart: SeasonChart }): ReactNode {
  const { colors } = useTheme()
  const formatter = useFormatter()
  const labelProps = {
    fill: colors.textSecondary,
    ...SVG_FONTS.medium,
    fontSize: CHART_FONT_SIZE,
  }
  return (
    <>
      {valueTicks.map(({ value, y }) => (
        <G key={value}>
          <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.border} />
          <SvgText {...labelProps} x={plot.left - 10} y={y + 4} textAnchor="end">
            {formatter.formatNumber(value)}
          </SvgText>
        </G>
      ))}
      {monthTicks.map(({ label, x }) => (
        <SvgText key={label} {...labelProps} x={x} y={plot.bottom + 19}>
          {label}
        </SvgText>
      ))}
    </>
  )
}

/** More points than this would hide the line. */
const MAX_POINT_COUNT = 16

/** Marks each step, which shows that the chart can be touched. A planned one is hollow. */
function StepPoints({ steps }: Pick<SeasonChart, 'steps'>): ReactNode {
  const { colors } = useTheme()
  if (steps.length > MAX_POINT_COUNT) return null
  return steps.map(({ x, y, isPlanned }, stepIndex) => (
    <Circle
      key={stepIndex}
      cx={x}
      cy={y}
      r={3}
      fill={isPlanned ? colors.surface : colors.primary}
      stroke={colors.primary}
      strokeWidth={1.5}
    />
  ))
}

interface SeasonChartLayersProps {
  chart: SeasonChart
  /** Draws the part of the applied line that is above the goal in the warning colour. */
  isOverGoal: boolean
}

/** Everything that does not depend on the selected step, memoized so that a drag skips it. */
export const SeasonChartLayers = memo(function SeasonChartLayers({
  chart,
  isOverGoal,
}: SeasonChartLayersProps): ReactNode {
  const { colors } = useTheme()
  const gradientId = useId()
  const clipId = useId()
  const { plot, goalY, todayPoint, previousPath, projectedPath } = chart
  const appliedStyle = getSeriesStyle('applied', colors)

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.24} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0.06} />
        </LinearGradient>
        <ClipPath id={clipId}>
          <Rect width="100%" height={goalY ?? 0} />
        </ClipPath>
      </Defs>
      <Axes chart={chart} />
      <Path d={chart.appliedAreaPath} fill={`url(#${gradientId})`} />
      {goalY !== null && (
        <Path d={`M${plot.left} ${goalY}H${plot.right}`} {...getSeriesStyle('goal', colors)} />
      )}
      {previousPath && <Path d={previousPath} {...getSeriesStyle('previous', colors)} />}
      {projectedPath && <Path d={projectedPath} {...getSeriesStyle('projected', colors)} />}
      <Path d={chart.appliedPath} {...appliedStyle} />
      {isOverGoal && (
        <Path
          d={chart.appliedPath}
          {...appliedStyle}
          stroke={colors.warningFill}
          clipPath={`url(#${clipId})`}
        />
      )}
      <StepPoints steps={chart.steps} />
      {todayPoint && <TodayMarker {...todayPoint} />}
    </>
  )
})
