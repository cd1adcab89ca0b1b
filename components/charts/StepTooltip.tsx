import type { ReactNode } from 'react'
import { View } from 'react-native'

import { RADIUS, SPACING } from '@/constants/theme'
import { createThemedStyles } from '@/hooks/useTheme'

import { Text } from '../ui/Text'

export interface StepDescription {
  title: string
  details: string[]
}

interface StepTooltipProps extends StepDescription {
  /** The position of the step inside a chart that is `chartWidth` wide. */
  x: number
  chartWidth: number
}

/** Keeps the tooltip inside the chart's height. */
const MAX_FONT_SCALE = 1.4

/** Sits on the wider side of the step, so that it covers neither the step nor the finger. */
export function StepTooltip({ title, details, x, chartWidth }: StepTooltipProps): ReactNode {
  const styles = useStyles()
  const position =
    x > chartWidth / 2
      ? { right: chartWidth - x + SPACING.md, maxWidth: x - SPACING.md }
      : { left: x + SPACING.md, maxWidth: chartWidth - x - SPACING.md }
  const textProps = { color: 'onInverseSurface', maxFontSizeMultiplier: MAX_FONT_SCALE } as const
  return (
    <View style={[styles.tooltip, position]}>
      <Text variant="captionStrong" isTabular {...textProps}>
        {title}
      </Text>
      {details.map((detail) => (
        <Text key={detail} variant="caption" numberOfLines={2} {...textProps}>
          {detail}
        </Text>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  tooltip: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}))
