import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { RADIUS } from '@/constants/theme'
import { useTheme } from '@/hooks/useTheme'

export interface BarSegment {
  value: number
  /** A colour from the theme, or a node that fills the segment. */
  fill: string | ReactNode
}

interface ProgressBarProps {
  segments: readonly BarSegment[]
  /** The value of a full bar. Segments that add up to more are scaled to fit. */
  maxValue: number
  trackColor?: string
  height?: number
}

/** With more segments than this, the gaps would cover the bar. */
const MAX_SEPARATED_SEGMENT_COUNT = 24

/** Hidden from screen readers: the text beside a bar always states its figures. */
export function ProgressBar({
  segments,
  maxValue,
  trackColor,
  height = 10,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme()
  const visibleSegments = segments.filter(({ value }) => value > 0)
  const fullValue = Math.max(
    maxValue,
    visibleSegments.reduce((sum, { value }) => sum + value, 0),
  )
  const gap = visibleSegments.length > MAX_SEPARATED_SEGMENT_COUNT ? 0 : 2
  return (
    <View
      aria-hidden
      style={[styles.track, { height, backgroundColor: trackColor ?? colors.surfaceMuted }]}
    >
      {visibleSegments.map(({ value, fill }, segmentIndex) => (
        <View
          key={segmentIndex}
          style={{ width: `${(value / fullValue) * 100}%`, flexDirection: 'row' }}
        >
          {segmentIndex > 0 && <View style={{ width: gap, maxWidth: '40%' }} />}
          <View style={[styles.fill, typeof fill === 'string' && { backgroundColor: fill }]}>
            {typeof fill !== 'string' && fill}
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.full, overflow: 'hidden' },
  fill: { flex: 1, overflow: 'hidden' },
})
