import { useBottomSheet } from '@gorhom/bottom-sheet'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAnimatedReaction } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'

import { SPACING } from '@/constants/theme'
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight'
import { useOverlayState } from '@/hooks/useOverlay'
import { useIsSheetOpen } from '@/hooks/useSheetStack'

interface SheetContentProps {
  sheetId: string
  onClose(): void
  children: ReactNode
}

/** The part of a `Sheet` in the portal. It outlives that `Sheet` until the closing animation ends. */
export function SheetContent({ sheetId, onClose, children }: SheetContentProps): ReactNode {
  const { animatedIndex, forceClose } = useBottomSheet()
  const safeArea = useSafeAreaInsets()
  const keyboardHeight = useKeyboardHeight()
  const isOpen = useIsSheetOpen(sheetId)
  const isTopmost = useOverlayState(({ openSheetIds }) => openSheetIds.at(-1) === sheetId)

  // `BottomSheetModal` ignores an unmount that precedes its first layout, and then opens anyway.
  useAnimatedReaction(
    () => !isOpen && animatedIndex.get() > -1,
    (shouldClose, previousValue) => {
      if (shouldClose && !previousValue) scheduleOnRN(forceClose)
    },
  )

  return (
    <View
      role="dialog"
      // A flattened view would not receive VoiceOver's escape gesture.
      collapsable={false}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      style={[
        styles.content,
        !isOpen && styles.closing,
        { paddingBottom: Math.max(keyboardHeight, safeArea.bottom) + SPACING.lg },
      ]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  // A double tap must not repeat the choice that closed the sheet.
  closing: { pointerEvents: 'none' },
})
