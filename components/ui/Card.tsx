import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'

import { RADIUS, SPACING } from '@/constants/theme'
import { createThemedStyles } from '@/hooks/useTheme'

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles()
  return <View style={[styles.card, style]} {...props} />
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    boxShadow: shadows.card,
    padding: SPACING.lg,
    gap: SPACING.md,
  },
}))
