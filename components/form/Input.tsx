import { useState, type ReactNode, type Ref } from 'react'
import { TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native'

import { MAX_FONT_SCALE, SPACING, TYPOGRAPHY } from '@/constants/theme'
import { createThemedStyles, useTheme } from '@/hooks/useTheme'

import { FieldFrame } from './FieldFrame'
import { Text } from '../ui/Text'

export interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string
  error?: string
  hint?: string
  /** A unit label, or a control such as `UnitButton`. */
  suffix?: ReactNode
  /** For the main figure of a form. */
  isLarge?: boolean
  ref?: Ref<TextInput>
}

/** A labelled text input that is not bound to a form. The input covers the box, label included. */
export function Input({
  label,
  error,
  hint,
  suffix,
  isLarge,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactNode {
  const styles = useStyles()
  const { colors, colorScheme } = useTheme()
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)
  const [isFocused, setIsFocused] = useState(false)
  const labelHeight = TYPOGRAPHY.caption.lineHeight * fontScale

  return (
    <FieldFrame isFocused={isFocused} error={error} hint={hint}>
      <View style={styles.body}>
        <Text aria-hidden variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? (typeof suffix === 'string' ? suffix : hint)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={[
            styles.input,
            isLarge && styles.largeInput,
            !inputProps.value && styles.emptyInput,
            inputProps.multiline && styles.multilineInput,
            { marginTop: -labelHeight, paddingTop: labelHeight },
          ]}
          {...inputProps}
        />
      </View>
      {typeof suffix === 'string' ? (
        <Text aria-hidden variant="caption" color="textSecondary" style={styles.suffix}>
          {suffix}
        </Text>
      ) : (
        suffix
      )}
    </FieldFrame>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: { flex: 1, paddingTop: SPACING.sm, paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  label: { pointerEvents: 'none' },
  input: {
    minHeight: 50,
    paddingHorizontal: 0,
    paddingBottom: SPACING.sm,
    fontFamily: TYPOGRAPHY.control.fontFamily,
    fontSize: TYPOGRAPHY.control.fontSize,
    color: colors.text,
  },
  largeInput: { fontFamily: TYPOGRAPHY.figure.fontFamily, fontSize: TYPOGRAPHY.figure.fontSize },
  emptyInput: { fontFamily: TYPOGRAPHY.body.fontFamily },
  // No maximum height: text that scrolled inside the input would pass over the label.
  multilineInput: {
    fontFamily: TYPOGRAPHY.body.fontFamily,
    textAlignVertical: 'top',
  },
  suffix: { maxWidth: '45%', paddingRight: SPACING.md },
}))
