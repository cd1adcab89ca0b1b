import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme'
import { useContentInsets } from '@/hooks/useContentInsets'
import { createThemedStyles, useTheme } from '@/hooks/useTheme'

import { PressableScale } from './PressableScale'
import { Text } from './Text'

interface ChipProps {
  label: string
  onPress(): void
  /** Makes the chip one choice of several. */
  isSelected?: boolean
  /** Draws the chip as an active filter that a press removes. */
  isRemovable?: boolean
}

export function Chip({ label, onPress, isSelected, isRemovable }: ChipProps): ReactNode {
  const styles = useStyles()
  const { tones } = useTheme()
  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      accessibilityLabel={isRemovable ? `Remove filter ${label}` : label}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, isRemovable && styles.removable]}
    >
      <Text
        variant="label"
        color={isSelected ? 'onInverseSurface' : 'text'}
        tone={isRemovable ? 'fertilizer' : undefined}
      >
        {label}
      </Text>
      {isRemovable && <X size={16} color={tones.fertilizer.color} />}
    </PressableScale>
  )
}

/** Chips in one line that scrolls to the edges of the screen. Place it inside the page gutter. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const { horizontal } = useContentInsets()
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -horizontal }}
      contentContainerStyle={{ gap: SPACING.sm, paddingHorizontal: horizontal }}
    >
      {children}
    </ScrollView>
  )
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.inverseSurface, borderColor: colors.inverseSurface },
  removable: { backgroundColor: tones.fertilizer.tint, borderColor: tones.fertilizer.tint },
}))
