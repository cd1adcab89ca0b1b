import type { ReactNode } from 'react'
import { View } from 'react-native'

import { RADIUS, SPACING } from '@/constants/theme'
import { createThemedStyles } from '@/hooks/useTheme'

import { FieldError } from './FieldError'
import { Text } from '../ui/Text'

interface FieldFrameProps {
  isFocused?: boolean
  error?: string
  /** Shown under the field while it has no error. */
  hint?: string
  children: ReactNode
}

/** The box and the message line that every field shares. */
export function FieldFrame({ isFocused, error, hint, children }: FieldFrameProps): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.container}>
      <View style={styles.box}>
        <View style={[styles.outline, isFocused && styles.focused, !!error && styles.invalid]} />
        {children}
      </View>
      {!!error && <FieldError style={styles.message}>{error}</FieldError>}
      {!error && !!hint && (
        <Text variant="caption" color="textSecondary" style={styles.message}>
          {hint}
        </Text>
      )}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: SPACING.xs },
  box: { flexDirection: 'row', alignItems: 'center', minHeight: 58 },
  // A separate layer, so that a thicker border does not move the content.
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focused: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.surface },
  invalid: { borderWidth: 2, borderColor: colors.danger },
  message: { paddingHorizontal: SPACING.xs },
}))
