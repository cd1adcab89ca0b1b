import { useEffect } from 'react'

import { findRecord, getProperties } from '@/domain/queries'
import { useAppStore } from '@/hooks/useAppStore'
import { useShowToast } from '@/hooks/useOverlay'
import type { AppState } from '@/store/appStore'
import { getSelectedProperty } from '@/store/selectors'
import type { SyncController } from '@/store/syncController'

function describePropertyChange(state: AppState, previousState: AppState): string | null {
  const previousProperty = getSelectedProperty(previousState)
  if (previousProperty) {
    const isDeleted = !findRecord(state.database, 'property', previousProperty.id)
    return isDeleted ? `${previousProperty.name} was deleted on another device` : null
  }
  const propertyCount = getProperties(state.database).length
  if (propertyCount === 0) return null
  return propertyCount === 1 ? 'Found your lawn' : `Found your ${propertyCount} lawns`
}

/** Explains a merge that replaces the screen: the first properties, or a deleted selection. */
export function usePropertySyncNotices({ statusStore }: SyncController): void {
  const store = useAppStore()
  const showToast = useShowToast()
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const isMerge =
          statusStore.getState().state === 'syncing' &&
          state.database !== previousState.database &&
          state.localChangeCount === previousState.localChangeCount &&
          state.loadStatus === previousState.loadStatus
        const message = isMerge && describePropertyChange(state, previousState)
        if (message) showToast({ message })
      }),
    [store, statusStore, showToast],
  )
}
