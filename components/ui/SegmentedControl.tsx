import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme'
import { createThemedStyles } from '@/hooks/useTheme'

import { Text } from './Text'

export interface SegmentedControlProps<Value> {
  accessibilityLabel: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange(value: Value): void
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles()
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

const TRACK_PADDING = 3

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
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.field - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.control },
  pressed: { opacity: 0.6 },
}))
