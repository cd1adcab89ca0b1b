import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { ConfirmationHost } from '@/components/ui/ConfirmationHost'
import { ToastHost } from '@/components/ui/ToastHost'
import { useAppState } from '@/hooks/useAppStore'
import { useOverlayState } from '@/hooks/useOverlay'
import { SelectedPropertyContext } from '@/hooks/useSelectedProperty'
import { useTheme } from '@/hooks/useTheme'
import { getSelectedProperty } from '@/store/selectors'

import { RootNavigator } from './RootNavigator'
import { RecoveryScreen } from '../recovery/RecoveryScreen'

/** Hides the screens from screen readers while a sheet covers them. */
function ScreenLayer({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useOverlayState((state) => state.openSheetIds.length > 0)
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  )
}

export function AppNavigation(): ReactNode {
  const { colors, colorScheme } = useTheme()
  const isReady = useAppState((state) => state.loadStatus === 'ready')
  const property = useAppState(getSelectedProperty)

  // A sheet that is still closing after the last property was deleted keeps reading that property.
  const [lastProperty, setLastProperty] = useState(property)
  if (property && property !== lastProperty) setLastProperty(property)

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  )

  return (
    <SelectedPropertyContext value={property ?? lastProperty ?? null}>
      <NavigationContainer theme={navigationTheme}>
        <BottomSheetModalProvider>
          <ScreenLayer>
            {isReady ? <RootNavigator propertyId={property?.id} /> : <RecoveryScreen />}
          </ScreenLayer>
          <ConfirmationHost />
        </BottomSheetModalProvider>
        <ToastHost />
      </NavigationContainer>
    </SelectedPropertyContext>
  )
}

const styles = StyleSheet.create({ layer: { flex: 1 } })
