import { useEffect, type ReactNode } from 'react'
import { AccessibilityInfo } from 'react-native'
import Animated, { FadeInDown } from 'react-native-reanimated'

import { RADIUS, SPACING } from '@/constants/theme'
import { useContentInsets } from '@/hooks/useContentInsets'
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight'
import { useOverlayState, useOverlayStore } from '@/hooks/useOverlay'
import { createThemedStyles } from '@/hooks/useTheme'

import { FAB_SIZE } from './Fab'
import { Text } from './Text'
import { TextButton } from './TextButton'

const MESSAGE_DURATION_MS = 3000
const ACTION_DURATION_MS = 8000
/** Clears the tab bar, and the pinned button of a form. */
const BOTTOM_OFFSET = 80

/** Draws the toast that `useShowToast` asks for. */
export function ToastHost(): ReactNode {
  const styles = useStyles()
  const store = useOverlayStore()
  const toast = useOverlayState((state) => state.toast)
  const isFabVisible = useOverlayState((state) => state.isFabVisible)
  const { horizontal, bottom } = useContentInsets()
  const keyboardHeight = useKeyboardHeight()

  useEffect(() => {
    if (!toast) return undefined
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(
      () => store.setState({ toast: null }),
      toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    )
    return () => clearTimeout(timer)
  }, [store, toast])

  if (!toast) return null
  const { message, action } = toast
  const position = {
    left: horizontal,
    right: horizontal + (isFabVisible ? FAB_SIZE + SPACING.sm : 0),
    bottom: Math.max(keyboardHeight, bottom, SPACING.sm) + BOTTOM_OFFSET,
  }
  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.toast, position, !action && styles.passive]}
    >
      <Text color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          color="inverseAction"
          onPress={() => {
            store.setState({ toast: null })
            action.onPress()
          }}
        />
      )}
    </Animated.View>
  )
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1 },
}))
