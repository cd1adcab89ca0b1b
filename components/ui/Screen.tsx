import { useState, type ReactNode } from 'react'
import { View, type ScrollViewProps } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SPACING } from '@/constants/theme'
import { useContentInsets } from '@/hooks/useContentInsets'
import { createThemedStyles } from '@/hooks/useTheme'

import { FAB_SIZE } from './Fab'

interface ScreenProps {
  /** Stays in place while the content scrolls. Without it, the content starts under the status bar. */
  header?: ReactNode
  /** Pinned to the bottom edge, and above the keyboard while that is open. */
  footer?: ReactNode
  fab?: ReactNode
  /** False for a child that scrolls by itself; give that list `useListContentStyle()`. */
  isScrollable?: boolean
  onScroll?: ScrollViewProps['onScroll']
  children: ReactNode
}

/** The padding that keeps a virtualized list inside the gutters and clear of the tab bar. */
export function useListContentStyle(): { paddingHorizontal: number; paddingBottom: number } {
  const { horizontal, bottom } = useContentInsets()
  return { paddingHorizontal: horizontal, paddingBottom: bottom + SPACING.xl }
}

/** Owns the safe areas, the page gutter, scrolling and the keyboard. */
export function Screen({
  header,
  footer,
  fab,
  isScrollable = true,
  onScroll,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles()
  const safeArea = useSafeAreaInsets()
  const { horizontal, bottom } = useContentInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const paddingBottom = (footer ? 0 : bottom) + (fab ? FAB_SIZE : 0) + SPACING.xl

  return (
    <View style={styles.screen}>
      {header && (
        <View
          style={[
            styles.header,
            { paddingTop: safeArea.top + SPACING.sm, paddingHorizontal: horizontal },
          ]}
        >
          {header}
        </View>
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={Math.max(0, footerHeight - bottom) + SPACING.xxl + SPACING.lg}
          keyboardShouldPersistTaps="handled"
          onScroll={onScroll}
          contentContainerStyle={[
            styles.content,
            !!header && styles.contentBelowHeader,
            { paddingHorizontal: horizontal, paddingBottom },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[
              styles.footer,
              { paddingHorizontal: horizontal, paddingBottom: bottom + SPACING.md },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
      {fab}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  content: { gap: SPACING.md },
  contentBelowHeader: { paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}))
