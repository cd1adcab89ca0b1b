import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Svg, { Circle, Line } from 'react-native-svg'

import type { ChartStep, SeasonChart } from '@/domain/seasonChart'
import { useTheme } from '@/hooks/useTheme'

import { GoalLabel } from './GoalLabel'
import { SeasonChartLayers } from './SeasonChartLayers'
import { StepTooltip, type StepDescription } from './StepTooltip'
import { useStepSelection } from './useStepSelection'

interface InteractiveSeasonChartProps {
  chart: SeasonChart
  width: number
  height: number
  goalLabel: string
  isOverGoal: boolean
  /** The spoken summary. */
  accessibilityLabel: string
  describeStep(step: ChartStep): StepDescription
}

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment', label: 'Next feeding' },
  { name: 'decrement', label: 'Previous feeding' },
]

function StepMarker({ step, plot }: { step: ChartStep; plot: SeasonChart['plot'] }): ReactNode {
  const { colors } = useTheme()
  return (
    <>
      <Line x1={step.x} x2={step.x} y1={0} y2={plot.bottom} stroke={colors.text} />
      <Circle
        cx={step.x}
        cy={step.y}
        r={5}
        fill={colors.surface}
        stroke={colors.text}
        strokeWidth={2.5}
      />
    </>
  )
}

export function InteractiveSeasonChart(props: InteractiveSeasonChartProps): ReactNode {
  const { chart, width, height, goalLabel, isOverGoal, accessibilityLabel, describeStep } = props
  const { selectedIndex, gesture, handleAccessibilityAction } = useStepSelection(chart.steps)
  const step = selectedIndex === null ? undefined : chart.steps[selectedIndex]
  const description = step && describeStep(step)

  const adjustableProps: ViewProps = {
    accessibilityRole: 'adjustable',
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: handleAccessibilityAction,
    'aria-valuemin': 0,
    'aria-valuemax': chart.steps.length,
    'aria-valuenow': step ? chart.steps.indexOf(step) + 1 : 0,
    'aria-valuetext': description
      ? [description.title, ...description.details].join(', ')
      : 'No feeding selected',
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityLabel={accessibilityLabel}
        collapsable={false}
        {...(chart.steps.length > 0 ? adjustableProps : { role: 'img' })}
      >
        <Svg width={width} height={height}>
          <SeasonChartLayers chart={chart} isOverGoal={isOverGoal} />
          {/* The tooltip of a selected step would cover part of the label. */}
          {!step && <GoalLabel chart={chart} text={goalLabel} />}
          {step && <StepMarker step={step} plot={chart.plot} />}
        </Svg>
        {step && description && <StepTooltip {...description} x={step.x} chartWidth={width} />}
      </View>
    </GestureDetector>
  )
}
