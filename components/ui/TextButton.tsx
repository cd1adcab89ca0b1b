import type { ReactNode } from 'react'
import { Pressable, StyleSheet } from 'react-native'

import type { Colors } from '@/constants/colors'
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme'

import { Text } from './Text'

interface TextButtonProps {
  label: string
  onPress(): void
  color?: keyof Colors
  accessibilityLabel?: string
}

/** A link-style button. Its touch target overhangs, so it takes the height of one line of text. */
export function TextButton({
  label,
  onPress,
  color = 'primary',
  accessibilityLabel = label,
}: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: -SPACING.md,
    marginHorizontal: -SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
  pressed: { opacity: 0.55 },
})
