import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { useContentInsets } from '@/hooks/useContentInsets'

/**
 * The footer of a searchable list, which lets the last row scroll above the keyboard. The list's
 * own padding already covers the bottom inset.
 */
export function KeyboardSpacer(): ReactNode {
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0))
  const { bottom } = useContentInsets()
  return <View style={{ height: Math.max(0, keyboardHeight - bottom) }} />
}
