import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { SPACING } from '@/constants/theme'
import { createThemedStyles } from '@/hooks/useTheme'

import { useChartWidth } from './useChartWidth'
import { Text } from '../ui/Text'

interface ChartColumn {
  label: string
  value: number
  valueText: string
}

interface ColumnChartProps {
  columns: readonly ChartColumn[]
  /** The spoken summary. */
  accessibilityLabel: string
}

const MAX_BAR_HEIGHT = 84
const MIN_BAR_HEIGHT = 3
const LABEL_CHARACTER_WIDTH = 6.2
const LABEL_HEIGHT = 12

/** Returns the column width that keeps figures apart. Two that are side by side also need a gap. */
function getRequiredColumnWidth(columns: readonly ChartColumn[], maxValue: number): number {
  const maxLabelLength = Math.max(...columns.map(({ valueText }) => valueText.length))
  const hasAdjacentLabels = columns.some(({ value }, index) => {
    const nextValue = columns[index + 1]?.value ?? 0
    const heightDifference = (Math.abs(value - nextValue) / maxValue) * MAX_BAR_HEIGHT
    return value > 0 && nextValue > 0 && heightDifference < LABEL_HEIGHT
  })
  return maxLabelLength * LABEL_CHARACTER_WIDTH + (hasAdjacentLabels ? SPACING.xs : 0)
}

/** Columns on one scale. They wrap to a second line when their figures would touch. */
export function ColumnChart({ columns, accessibilityLabel }: ColumnChartProps): ReactNode {
  const styles = useStyles()
  const chartWidth = useChartWidth()
  const { fontScale } = useWindowDimensions()
  const maxValue = Math.max(...columns.map(({ value }) => value))
  const isWrapped =
    getRequiredColumnWidth(columns, maxValue) * fontScale > chartWidth / columns.length
  const splitIndex = Math.ceil(columns.length / 2)
  const lines = isWrapped ? [columns.slice(0, splitIndex), columns.slice(splitIndex)] : [columns]

  return (
    <View accessible role="img" accessibilityLabel={accessibilityLabel} style={styles.chart}>
      {lines.map((lineColumns, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          {lineColumns.map(({ label, value, valueText }) => (
            <View key={label} style={styles.column}>
              {value > 0 && (
                <Text variant="tabLabel" align="center" style={styles.value}>
                  {valueText}
                </Text>
              )}
              <View
                style={[
                  styles.bar,
                  value > 0 && [styles.filledBar, { height: (value / maxValue) * MAX_BAR_HEIGHT }],
                ]}
              />
              <Text variant="tabLabel" color="textSecondary">
                {label}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { gap: SPACING.lg },
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  // The overhang keeps a figure that is slightly wider than its column on one line.
  value: { alignSelf: 'stretch', marginHorizontal: -SPACING.sm },
  bar: {
    width: '66%',
    maxWidth: 28,
    minHeight: MIN_BAR_HEIGHT,
    borderRadius: 6,
    backgroundColor: colors.border,
  },
  filledBar: { backgroundColor: colors.primary },
}))
