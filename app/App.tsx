import { useEffect, useState, type ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { AppStoreContext } from '@/hooks/useAppStore'
import { OverlayStoreContext } from '@/hooks/useOverlay'
import { useTodayUpdates } from '@/hooks/useTodayUpdates'
import type { Services } from '@/services/services'
import { createAppStore } from '@/store/appStore'
import { loadStore } from '@/store/loadStore'
import { createOverlayStore } from '@/store/overlayStore'

import { AppNavigation } from './navigation/AppNavigation'
import { CalendarProvider } from './plans/CalendarProvider'
import { ErrorBoundary } from './recovery/ErrorBoundary'
import { SyncProvider } from './settings/SyncProvider'
import { ThemeProvider } from './ThemeProvider'

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createAppStore(services))
  const [overlayStore] = useState(createOverlayStore)
  const isLoading = useStore(store, (state) => state.loadStatus === 'loading')
  useTodayUpdates(store)

  useEffect(() => {
    void loadStore(store)
  }, [store])

  useEffect(() => {
    if (!isLoading) services.systemUi.hideSplashScreen()
  }, [services, isLoading])

  if (isLoading) return null
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppStoreContext value={store}>
            <OverlayStoreContext value={overlayStore}>
              <ThemeProvider>
                <ErrorBoundary>
                  <SyncProvider>
                    <CalendarProvider>
                      <AppNavigation />
                    </CalendarProvider>
                  </SyncProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </OverlayStoreContext>
          </AppStoreContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
