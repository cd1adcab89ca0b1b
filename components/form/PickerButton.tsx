import type { LucideIcon } from 'lucide-react-native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactNode } from 'react'
import { Pressable, StyleSheet } from 'react-native'

import { SPACING } from '@/constants/theme'
import { useTheme } from '@/hooks/useTheme'

import { FieldFrame } from './FieldFrame'
import { Column } from '../ui/Layout'
import { Text } from '../ui/Text'

interface PickerButtonProps {
  label: string
  /** Null shows `placeholder`. */
  valueText: string | null
  placeholder?: string
  /** Shown under the value, in place of the label above it. */
  detail?: string
  leading?: ReactNode
  icon?: LucideIcon
  error?: string
  hint?: string
  onPress(): void
}

/** A field that opens a sheet or dialog. Its accessibility label is "label, value". */
export function PickerButton(props: PickerButtonProps): ReactNode {
  const {
    label,
    valueText,
    placeholder = 'Choose',
    detail,
    leading,
    icon: Icon = ChevronDown,
    error,
    hint,
    onPress,
  } = props
  const { colors } = useTheme()
  return (
    <FieldFrame error={error} hint={hint}>
      <Pressable
        role="button"
        accessibilityLabel={`${label}, ${valueText ?? placeholder}`}
        accessibilityHint={error ?? detail}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        {leading}
        <Column gap="none" isFlexible>
          {!detail && (
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          )}
          {valueText === null ? (
            <Text color="textSecondary">{placeholder}</Text>
          ) : (
            <Text variant="control">{valueText}</Text>
          )}
          {!!detail && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
        </Column>
        <Icon size={18} color={colors.textSecondary} />
      </Pressable>
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  pressed: { opacity: 0.55 },
})
