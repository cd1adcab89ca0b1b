import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'

import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme'
import { createThemedStyles, useTheme } from '@/hooks/useTheme'

import { IconButton } from '../ui/IconButton'

interface SearchInputProps extends Pick<TextInputProps, 'placeholder' | 'onChangeText'> {
  label: string
  /** Omit it in a sheet, whose portal passes it on one render late and would undo keystrokes. */
  value?: string
  /** For a field that opens on request: it takes the focus and has a close button. */
  onClose?(): void
}

export function SearchInput({ label, onClose, ...inputProps }: SearchInputProps): ReactNode {
  const styles = useStyles()
  const { colors, colorScheme } = useTheme()
  return (
    <View style={styles.box}>
      <Search size={18} color={colors.textSecondary} />
      <TextInput
        accessibilityLabel={label}
        placeholder={label}
        autoFocus={!!onClose}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        style={styles.input}
        {...inputProps}
      />
      {onClose && (
        <IconButton icon={X} variant="plain" accessibilityLabel="Close search" onPress={onClose} />
      )}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.sm,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.control.fontSize,
    color: colors.text,
  },
}))
