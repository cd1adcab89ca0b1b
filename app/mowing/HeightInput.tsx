import { useState, type ReactNode, type Ref } from 'react'
import { TextInput, View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme'
import type { DecimalInput } from '@/domain/fieldSchemas'
import { useFormatter } from '@/hooks/useFormatter'
import { createThemedStyles, useTheme } from '@/hooks/useTheme'

interface HeightInputProps {
  label: string
  value: DecimalInput
  error?: string
  onChangeText(text: string): void
  ref: Ref<TextInput>
}

/** Longer text uses the smaller size, so that it fits between the step buttons at 320 pt. */
const MAX_LARGE_TEXT_LENGTH = 4
const MAX_TEXT_LENGTH = 7
const MAX_FONT_SCALE = 1.25

/** A large centred figure that can be typed over, with its unit below. */
export function HeightInput({ label, value, error, ...inputProps }: HeightInputProps): ReactNode {
  const styles = useStyles()
  const { colors, colorScheme } = useTheme()
  const formatter = useFormatter()
  const [isFocused, setIsFocused] = useState(false)

  const unitName = formatter.unitSystem === 'us' ? 'inches' : 'mm'
  const { scale } = formatter.measures.height
  const text = typeof value === 'number' ? formatter.formatNumber(value * scale) : value

  return (
    <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
      <TextInput
        accessibilityLabel={label}
        accessibilityHint={error ?? unitName}
        value={text}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={colorScheme}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, text.length > MAX_LARGE_TEXT_LENGTH && styles.smallerInput]}
        {...inputProps}
      />
      <Text aria-hidden variant="caption" color="textSecondary" align="center">
        {unitName}
      </Text>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flex: 1,
    maxWidth: 170,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger },
  input: {
    minHeight: 60,
    padding: 0,
    fontFamily: TYPOGRAPHY.figureLarge.fontFamily,
    fontSize: TYPOGRAPHY.figureLarge.fontSize,
    textAlign: 'center',
    color: colors.text,
  },
  smallerInput: { fontSize: TYPOGRAPHY.figureMedium.fontSize },
}))
