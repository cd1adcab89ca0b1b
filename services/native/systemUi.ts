import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { AccessibilityInfo, Appearance } from 'react-native'

import type { SystemUiService } from '../systemUi'

/** Keeps the splash screen up until `hideSplashScreen` is called. */
export function createNativeSystemUi(): SystemUiService {
  void preventAutoHideAsync()
  return {
    hideSplashScreen: hide,
    applyAppearance(appearance, backgroundColor) {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance)
      void setBackgroundColorAsync(backgroundColor)
    },
    moveScreenReaderFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  }
}
