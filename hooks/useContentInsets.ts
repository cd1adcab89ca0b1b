import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { use } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme'

/** Below this width in points, divided by the font scale, side-by-side parts are stacked. */
const COMPACT_WIDTH = 350

export interface ContentInsets {
  /** The page gutter, widened on tablets so that the content forms a centred column. */
  horizontal: number
  /** The height covered by the tab bar, or by the home indicator on a screen without tabs. */
  bottom: number
}

export function useContentInsets(): ContentInsets {
  const { width } = useWindowDimensions()
  const safeArea = useSafeAreaInsets()
  const tabBarHeight = use(BottomTabBarHeightContext)
  const gutter = width < COMPACT_WIDTH ? SPACING.md : SPACING.gutter
  return {
    horizontal: Math.max(
      gutter + Math.max(safeArea.left, safeArea.right),
      (width - MAX_CONTENT_WIDTH) / 2,
    ),
    bottom: tabBarHeight ?? safeArea.bottom,
  }
}

/** True on a narrow phone and with enlarged text. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < COMPACT_WIDTH
}
