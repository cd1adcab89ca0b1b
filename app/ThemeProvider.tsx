import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme'
import { useAppState, useServices } from '@/hooks/useAppStore'
import { ThemeContext } from '@/hooks/useTheme'

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { systemUi } = useServices()
  const systemColorScheme = useColorScheme()
  const appearance = useAppState((state) => state.settings.appearance)
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark'
  const theme = isDark ? DARK_THEME : LIGHT_THEME

  useEffect(() => {
    systemUi.applyAppearance(appearance, theme.colors.background)
  }, [systemUi, appearance, theme])

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  )
}
