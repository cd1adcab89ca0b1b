import { useFocusEffect } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import { useCallback, type ReactNode } from 'react'

import { BRAND_COLORS } from '@/constants/colors'
import { SPACING } from '@/constants/theme'
import { useContentInsets } from '@/hooks/useContentInsets'
import { useOverlayStore } from '@/hooks/useOverlay'
import { createThemedStyles } from '@/hooks/useTheme'

import { PressableScale } from './PressableScale'

export const FAB_SIZE = 58

export function Fab({
  accessibilityLabel,
  onPress,
}: {
  accessibilityLabel: string
  onPress(): void
}): ReactNode {
  const styles = useStyles()
  const { horizontal, bottom } = useContentInsets()
  const overlayStore = useOverlayStore()

  useFocusEffect(
    useCallback(() => {
      overlayStore.setState({ isFabVisible: true })
      return () => overlayStore.setState({ isFabVisible: false })
    }, [overlayStore]),
  )

  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.fab, { right: horizontal, bottom: bottom + SPACING.md }]}
    >
      <Plus size={28} color={BRAND_COLORS.onLime} />
    </PressableScale>
  )
}

const useStyles = createThemedStyles(({ shadows }) => ({
  fab: {
    position: 'absolute',
    width: FAB_SIZE,
    height: FAB_SIZE,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: BRAND_COLORS.lime,
    boxShadow: shadows.floating,
  },
}))
