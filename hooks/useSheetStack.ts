import { useEffect, useId } from 'react'

import { useOverlayState, useOverlayStore } from './useOverlay'

/** Registers an open sheet while mounted, and returns its id in `openSheetIds`. */
export function useSheetStack(): string {
  const sheetId = useId()
  const store = useOverlayStore()
  useEffect(() => {
    // An earlier toast would cover the sheet's buttons.
    store.setState(({ openSheetIds }) => ({
      openSheetIds: [...openSheetIds, sheetId],
      toast: null,
    }))
    return () =>
      store.setState(({ openSheetIds }) => ({
        openSheetIds: openSheetIds.filter((id) => id !== sheetId),
      }))
  }, [store, sheetId])
  return sheetId
}

/** Turns false when the `Sheet` unmounts, while its parts in the portal are still animating out. */
export function useIsSheetOpen(sheetId: string): boolean {
  return useOverlayState(({ openSheetIds }) => openSheetIds.includes(sheetId))
}
