import { createContext, use } from 'react'
import { StyleSheet } from 'react-native'

import { LIGHT_THEME, type Theme } from '@/constants/theme'
import { memoizeByReference } from '@/domain/memoize'

export const ThemeContext = createContext(LIGHT_THEME)

export function useTheme(): Theme {
  return use(ThemeContext)
}

/** Returns a hook that gives the styles for the current theme, built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoizeByReference((theme: Theme) => StyleSheet.create(createStyles(theme)))
  return function useStyles() {
    return getStyles(useTheme())
  }
}
