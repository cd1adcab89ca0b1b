import { useEffect, useState } from 'react'
import { KeyboardEvents } from 'react-native-keyboard-controller'

/**
 * Returns the height of a keyboard that opened after the caller mounted. It becomes 0 as the
 * keyboard starts to close, whereas `useKeyboardState` waits for the end of that animation.
 */
export function useKeyboardHeight(): number {
  const [keyboardHeight, setKeyboardHeight] = useState(0)
  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', ({ height }) => setKeyboardHeight(height)),
      KeyboardEvents.addListener('keyboardWillHide', () => setKeyboardHeight(0)),
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  }, [])
  return keyboardHeight
}
