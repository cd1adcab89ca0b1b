import type { ReactNode } from 'react'
import { Text as SvgText } from 'react-native-svg'

import { SVG_FONTS } from '@/constants/fonts'
import { CHART_FONT_SIZE, type SeasonChart } from '@/domain/seasonChart'
import { useTheme } from '@/hooks/useTheme'

const BASELINE_OFFSET = 7
const MAX_LABEL_WIDTH = 70
const OUTLINE_WIDTH = 5

/**
 * Sits above the left end of the goal line, or above the right end when the season passes the goal
 * under it. Its outline keeps it legible where a line still crosses it.
 */
export function GoalLabel({ chart, text }: { chart: SeasonChart; text: string }): ReactNode {
  const { colors } = useTheme()
  const { plot, goalY, steps } = chart
  if (goalY === null) return null

  const isLeftEndCrossed = steps.some(({ x, y }) => x < plot.left + MAX_LABEL_WIDTH && y < goalY)
  const textProps = {
    x: isLeftEndCrossed ? plot.right : plot.left,
    y: goalY - BASELINE_OFFSET,
    textAnchor: isLeftEndCrossed ? 'end' : 'start',
    ...SVG_FONTS.semiBold,
    fontSize: CHART_FONT_SIZE,
  } as const
  return (
    <>
      <SvgText
        {...textProps}
        stroke={colors.surface}
        strokeWidth={OUTLINE_WIDTH}
        strokeLinejoin="round"
      >
        {text}
      </SvgText>
      <SvgText {...textProps} fill={colors.text}>
        {text}
      </SvgText>
    </>
  )
}
