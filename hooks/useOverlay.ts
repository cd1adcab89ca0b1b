import { createContext, use, useCallback } from 'react'
import { useStore } from 'zustand'

import type {
  ConfirmationOptions,
  ConfirmationResult,
  OverlayState,
  OverlayStore,
  Toast,
} from '@/store/overlayStore'

export const OverlayStoreContext = createContext<OverlayStore | null>(null)

export function useOverlayStore(): OverlayStore {
  const store = use(OverlayStoreContext)
  if (!store) throw new Error('useOverlayStore must be called below OverlayStoreContext')
  return store
}

export function useOverlayState<Value>(selector: (state: OverlayState) => Value): Value {
  return useStore(useOverlayStore(), selector)
}

export function useShowToast(): (toast: Toast) => void {
  const store = useOverlayStore()
  return useCallback((toast) => store.setState({ toast }), [store])
}

/** Returns a function that opens a confirmation sheet and resolves with the user's choice. */
export function useRequestConfirmation(): (
  options: ConfirmationOptions,
) => Promise<ConfirmationResult> {
  const store = useOverlayStore()
  return useCallback(
    (options) =>
      new Promise((resolve) => {
        store.getState().confirmation?.resolve('dismissed')
        store.setState({ confirmation: { ...options, resolve } })
      }),
    [store],
  )
}
