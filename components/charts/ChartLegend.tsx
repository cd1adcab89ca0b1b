import type { ReactNode } from 'react'
import Svg, { Circle, Path } from 'react-native-svg'

import { useTheme } from '@/hooks/useTheme'

import { getSeriesStyle, type SeriesName } from './seriesStyles'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'

export function LegendItem({
  label,
  symbol,
}: {
  label: string
  symbol: SeriesName | 'point'
}): ReactNode {
  const { colors } = useTheme()
  return (
    <Row gap="xs">
      <Svg width={symbol === 'point' ? 10 : 18} height={10}>
        {symbol === 'point' ? (
          <Circle cx={5} cy={5} r={4} fill={colors.primary} />
        ) : (
          <Path d="M2 5H16" {...getSeriesStyle(symbol, colors)} />
        )}
      </Svg>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  )
}

/** Hidden from screen readers: the chart's spoken summary names every series. */
export function ChartLegend({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row aria-hidden isWrapping>
      {children}
    </Row>
  )
}
