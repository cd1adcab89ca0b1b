import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'

import type { Colors } from '@/constants/colors'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme'
import { useTheme } from '@/hooks/useTheme'

import { PressableScale } from './PressableScale'
import { Text } from './Text'

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text'

interface ButtonProps {
  label: string
  onPress(): void
  variant?: ButtonVariant
  size?: 'large' | 'small'
  icon?: LucideIcon
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean
  isDisabled?: boolean
  /** For a label that needs its context when read alone, such as "Edit". */
  accessibilityLabel?: string
}

const LABEL_COLORS: Record<ButtonVariant, keyof Colors> = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
  text: 'primary',
}

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    onPress,
    variant = 'primary',
    size = 'large',
    icon: Icon,
    isBusy,
    isDisabled,
  } = props
  const { colors, tones } = useTheme()
  const labelColor = LABEL_COLORS[variant]
  const backgroundColor = {
    primary: colors.primary,
    secondary: colors.surfaceMuted,
    danger: tones.danger.tint,
    text: undefined,
  }[variant]

  return (
    <PressableScale
      accessibilityLabel={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[size], { backgroundColor }, isDisabled && styles.disabled]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {Icon && !isBusy && <Icon size={18} color={colors[labelColor]} />}
      <Text
        variant={size === 'large' ? 'control' : 'label'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  large: { minHeight: 54, borderRadius: RADIUS.button, paddingHorizontal: SPACING.lg },
  small: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.field, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
})
