import type { ReactNode } from 'react'
import Svg, { Path } from 'react-native-svg'

import { useTheme } from '@/hooks/useTheme'

import { getSeriesStyle, type SeriesName } from './seriesStyles'
import { TODAY_MARKER_RADIUS, TodayMarker } from './TodayMarker'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'

const SYMBOL_SIZE = 2 * TODAY_MARKER_RADIUS
const SYMBOL_CENTER = SYMBOL_SIZE / 2

export function LegendItem({
  label,
  symbol,
}: {
  label: string
  symbol: SeriesName | 'today'
}): ReactNode {
  const { colors } = useTheme()
  return (
    <Row gap="xs">
      <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
        {symbol === 'today' ? (
          <TodayMarker x={SYMBOL_CENTER} y={SYMBOL_CENTER} />
        ) : (
          <Path
            d={`M1.5 ${SYMBOL_CENTER}H${SYMBOL_SIZE - 1.5}`}
            {...getSeriesStyle(symbol, colors)}
          />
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
