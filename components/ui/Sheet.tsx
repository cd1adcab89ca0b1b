import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet'
import { useCallback, useEffect, useRef, type ReactNode } from 'react'
import { Keyboard, useWindowDimensions, View, type Text } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/theme'
import { useAndroidBack } from '@/hooks/useAndroidBack'
import { useServices } from '@/hooks/useAppStore'
import { useSheetStack } from '@/hooks/useSheetStack'
import { createThemedStyles } from '@/hooks/useTheme'

import { SheetBackdrop } from './SheetBackdrop'
import { SheetContent } from './SheetContent'
import { SheetHeader, type SheetHeaderProps } from './SheetHeader'

const ANIMATION_CONFIG = { duration: 260 }

/** Replaces the default background, which announces itself as a slider. */
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />
}

/**
 * A bottom sheet that is open while it is rendered: `{isOpen && <Sheet ... />}`. Its children
 * render in a portal at the app's root, outside any context that a screen provides.
 */
export function Sheet({
  children,
  ...headerProps
}: SheetHeaderProps & { children: ReactNode }): ReactNode {
  const { onClose } = headerProps
  const { systemUi } = useServices()
  const titleRef = useRef<Text>(null)
  const modalRef = useRef<BottomSheetModal>(null)
  const safeArea = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const sheetId = useSheetStack()
  useAndroidBack(onClose)

  useEffect(() => {
    Keyboard.dismiss()
    modalRef.current?.present()
  }, [])

  // A new `backdropComponent` would remount the backdrop and cancel a press in progress.
  const onCloseRef = useRef(onClose)
  useEffect(() => {
    onCloseRef.current = onClose
  }, [onClose])
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} sheetId={sheetId} onPress={() => onCloseRef.current()} />
    ),
    [sheetId],
  )

  function focusTitle(snapIndex: number): void {
    if (snapIndex === 0 && titleRef.current) systemUi.moveScreenReaderFocus(titleRef.current)
  }

  function handleDismiss(): void {
    // The modal also reports the closing animation that follows an unmount, which cleared the ref.
    if (modalRef.current) onClose()
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={ANIMATION_CONFIG}
      maxDynamicContentSize={height - safeArea.top - SPACING.xl}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      backdropComponent={renderBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={focusTitle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetContent sheetId={sheetId} onClose={onClose}>
          <SheetHeader titleRef={titleRef} {...headerProps} />
          {children}
        </SheetContent>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}

/** Lets `ListRow` children reach the edges of a sheet, with their text on the sheet's margin. */
export function SheetRows({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().rows}>{children}</View>
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.summaryCard,
    borderTopRightRadius: RADIUS.summaryCard,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  rows: { marginHorizontal: -SPACING.lg },
}))
