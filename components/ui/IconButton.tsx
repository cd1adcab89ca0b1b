import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

import type { Colors } from '@/constants/colors'
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme'
import { createThemedStyles, useTheme } from '@/hooks/useTheme'

import { PressableScale } from './PressableScale'

interface IconButtonProps {
  icon: LucideIcon
  accessibilityLabel: string
  onPress(): void
  /** `raised` sits on the page; `muted` and `plain` sit on a card or sheet. */
  variant?: 'raised' | 'muted' | 'plain'
  color?: keyof Colors
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  variant = 'raised',
  color = 'text',
}: IconButtonProps): ReactNode {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon size={20} color={colors[color]} />
    </PressableScale>
  )
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.surface, boxShadow: shadows.control },
  muted: { backgroundColor: colors.surfaceMuted },
}))
