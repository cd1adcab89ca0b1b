import { Portal, PortalProvider } from '@gorhom/portal'
import { useImperativeHandle } from 'react'

export {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet/mock'

// The official mock renders a modal in place. The real one renders in a portal at its provider,
// which decides the contexts that its children see and whether they are hidden with the screen.
export const BottomSheetModalProvider = PortalProvider

export function BottomSheetModal({ ref, onChange, children }) {
  useImperativeHandle(ref, () => ({ present: () => setTimeout(() => onChange(0)) }))
  return <Portal>{children}</Portal>
}
