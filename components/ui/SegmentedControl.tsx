import type { ReactNode } from 'react'
import { Pressable, useWindowDimensions, View } from 'react-native'

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme'
import { useContentInsets } from '@/hooks/useContentInsets'
import { createThemedStyles } from '@/hooks/useTheme'

import { Text } from './Text'

export interface SegmentedControlProps<Value> {
  accessibilityLabel: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange(value: Value): void
}

/** In points, for the `label` text variant. */
const AVERAGE_CHARACTER_WIDTH = 7.8
const TRACK_PADDING = 3

/** Estimates whether each of `labels` fits an equal share of a control inside a card. */
function useHasEqualWidths(labels: string[]): boolean {
  const { width, fontScale } = useWindowDimensions()
  const { horizontal } = useContentInsets()
  const segmentWidth = (width - 2 * (horizontal + SPACING.lg + TRACK_PADDING)) / labels.length
  return labels.every(
    (label) => label.length * AVERAGE_CHARACTER_WIDTH * fontScale + 2 * SPACING.xs <= segmentWidth,
  )
}

/** Segments are equal where their labels fit; otherwise they follow their labels and can wrap. */
export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles()
  const hasEqualWidths = useHasEqualWidths(options.map(({ label }) => label))
  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              hasEqualWidths && styles.equalWidth,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'textSecondary'} align="center">
              {option.label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.field - TRACK_PADDING,
  },
  equalWidth: { flexBasis: 0 },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.control },
  pressed: { opacity: 0.6 },
}))
