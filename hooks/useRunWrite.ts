import { useCallback } from 'react'

import { useShowToast } from './useOverlay'

/**
 * For a write outside a form. The returned function awaits `write`, tells the user about a
 * failure, and resolves with whether the write succeeded.
 */
export function useRunWrite(): (write: Promise<unknown>) => Promise<boolean> {
  const showToast = useShowToast()
  return useCallback(
    async (write) => {
      try {
        await write
        return true
      } catch {
        showToast({ message: 'That change wasn’t saved. Free up some storage and try again.' })
        return false
      }
    },
    [showToast],
  )
}
