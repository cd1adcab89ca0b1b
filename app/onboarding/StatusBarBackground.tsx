import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { BRAND_COLORS } from '@/constants/colors'

/** Keeps the light status bar legible once the banner has scrolled from under it. */
export function StatusBarBackground(): ReactNode {
  return <View style={[styles.background, { height: useSafeAreaInsets().top }]} />
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: BRAND_COLORS.gradient[0],
  },
})
