import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import { useEffect, useRef, type ReactNode } from 'react'
import { Keyboard, useWindowDimensions, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/theme'
import { useAndroidBack } from '@/hooks/useAndroidBack'
import { useSheetStack } from '@/hooks/useSheetStack'
import { createThemedStyles } from '@/hooks/useTheme'

import { IconButton } from './IconButton'
import { Column, Row } from './Layout'
import { Text } from './Text'

interface SheetProps {
  title: string
  subtitle?: string
  /** Sits before the title. */
  leading?: ReactNode
  /** Called when the user dismisses the sheet; the parent must then stop rendering it. */
  onClose(): void
  children: ReactNode
}

const ANIMATION_CONFIG = { duration: 260 }

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles()
  return (
    <View aria-hidden style={[props.style, styles.backdropContainer]}>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.55}
        style={[props.style, styles.backdrop]}
      />
    </View>
  )
}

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
export function Sheet({ title, subtitle, leading, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles()
  const modalRef = useRef<BottomSheetModal>(null)
  const safeArea = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const keyboardHeight = useKeyboardState((state) => state.height)
  const isTopmost = useSheetStack()
  useAndroidBack(onClose)

  useEffect(() => {
    Keyboard.dismiss()
    modalRef.current?.present()
  }, [])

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
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal={isTopmost}
          aria-hidden={!isTopmost}
          accessibilityLabel={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { paddingBottom: Math.max(keyboardHeight, safeArea.bottom) + SPACING.lg },
          ]}
        >
          <Row>
            {leading}
            <Column gap="none" isFlexible>
              <Text role="heading" variant="sheetTitle">
                {title}
              </Text>
              {!!subtitle && (
                <Text variant="caption" color="textSecondary">
                  {subtitle}
                </Text>
              )}
            </Column>
            <IconButton icon={X} variant="muted" accessibilityLabel="Dismiss" onPress={onClose} />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}

/** Lets `ListRow` children reach the edges of a sheet, with their text on the sheet's margin. */
export function SheetRows({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().rows}>{children}</View>
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdropContainer: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.backdrop },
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
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  rows: { marginHorizontal: -SPACING.lg },
}))
