import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet'
import type { ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import { useIsSheetOpen } from '@/hooks/useSheetStack'
import { createThemedStyles } from '@/hooks/useTheme'

interface SheetBackdropProps extends BottomSheetBackdropProps {
  sheetId: string
  onPress(): void
}

/**
 * Dims the screen behind a `Sheet` and reports a press on it. The press has its own target, because
 * `BottomSheetBackdrop` passes touches through to the screen during the sheet's first frames.
 */
export function SheetBackdrop({ sheetId, onPress, ...props }: SheetBackdropProps): ReactNode {
  const styles = useStyles()
  const isOpen = useIsSheetOpen(sheetId)
  return (
    <View aria-hidden style={[props.style, styles.container]}>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.55}
        pressBehavior="none"
        style={[props.style, styles.backdrop]}
      />
      {isOpen && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onPress}
        />
      )}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.backdrop },
}))
