import type { ReactNode } from 'react'
import { View } from 'react-native'

import { RADIUS } from '@/constants/theme'
import { joinSpokenParts } from '@/domain/labels'
import { createThemedStyles } from '@/hooks/useTheme'

import { Column, Row } from '../ui/Layout'
import { ProgressBar, type BarSegment } from '../ui/ProgressBar'
import { Text } from '../ui/Text'

interface BarRowProps {
  title: string
  valueText: string
  caption: string
  valueCaption: string
  segments: readonly BarSegment[]
  maxValue: number
  /** Draws a target mark across the bar at this value. */
  markerValue?: number | null
}

/** One horizontal bar of a comparison, with its figures in text. */
export function BarRow(props: BarRowProps): ReactNode {
  const { title, valueText, caption, valueCaption, segments, maxValue, markerValue } = props
  const styles = useStyles()
  return (
    <Column
      accessible
      role="img"
      accessibilityLabel={joinSpokenParts(title, valueText, valueCaption, caption)}
      gap="xs"
    >
      <Row justify="space-between" align="flex-end">
        <Text variant="rowTitle" style={styles.shrink}>
          {title}
        </Text>
        <Text variant="rowTitle" isTabular>
          {valueText}
        </Text>
      </Row>
      <View style={styles.bar}>
        <ProgressBar segments={segments} maxValue={maxValue} height={8} />
        {!!markerValue && (
          <View style={[styles.marker, { left: `${(markerValue / maxValue) * 100}%` }]} />
        )}
      </View>
      <Row justify="space-between" align="flex-start">
        <Text variant="caption" color="textSecondary" style={styles.shrink}>
          {caption}
        </Text>
        <Text variant="caption" color="textSecondary" align="right" style={styles.valueCaption}>
          {valueCaption}
        </Text>
      </Row>
    </Column>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  shrink: { flexShrink: 1 },
  valueCaption: { flexShrink: 0, maxWidth: '50%' },
  bar: { paddingVertical: 3 },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 3,
    marginLeft: -1.5,
    borderRadius: RADIUS.full,
    backgroundColor: colors.text,
  },
}))
