import type { ReactNode } from 'react'
import { createStore, type StoreApi } from 'zustand/vanilla'

export interface Toast {
  message: string
  action?: { label: string; onPress(): void }
}

export interface ConfirmationOptions {
  title: string
  message: string
  /** Rendered between the message and the buttons. */
  detail?: ReactNode
  confirmLabel: string
  /** Absent in a notice, which has only the confirm button. */
  cancelLabel?: string
  /** Puts the cancel button first and draws the confirm button in red. */
  isDestructive?: boolean
}

export type ConfirmationResult = 'confirmed' | 'cancelled' | 'dismissed'

/** What is drawn above the screens. */
export interface OverlayState {
  toast: Toast | null
  confirmation: (ConfirmationOptions & { resolve(result: ConfirmationResult): void }) | null
  /** The topmost sheet is last. */
  openSheetIds: string[]
  isFabVisible: boolean
}

export type OverlayStore = StoreApi<OverlayState>

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>(() => ({
    toast: null,
    confirmation: null,
    openSheetIds: [],
    isFabVisible: false,
  }))
}
