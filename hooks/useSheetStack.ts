import { useEffect, useId } from 'react'

import { useOverlayState, useOverlayStore } from './useOverlay'

/** Registers an open sheet while mounted, and returns whether no other sheet covers it. */
export function useSheetStack(): boolean {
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
  return useOverlayState(({ openSheetIds }) => openSheetIds.at(-1) === sheetId)
}
