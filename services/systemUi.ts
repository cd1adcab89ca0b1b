import type { HostInstance } from 'react-native'

export interface SystemUiService {
  hideSplashScreen(): void
  /** Makes system dialogs and the window behind the screens follow the app's appearance. */
  applyAppearance(appearance: 'system' | 'light' | 'dark', backgroundColor: string): void
  moveScreenReaderFocus(element: HostInstance): void
}
