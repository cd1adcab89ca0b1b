import { useEffect } from 'react'

import { findRecord, getProperties } from '@/domain/queries'
import type { Property } from '@/domain/records'
import { useAppStore } from '@/hooks/useAppStore'
import { useRequestConfirmation, useShowToast } from '@/hooks/useOverlay'
import type { AppState } from '@/store/appStore'
import type { ConfirmationOptions } from '@/store/overlayStore'
import { getSelectedProperty } from '@/store/selectors'
import type { SyncController } from '@/store/syncController'

function describeDeletion(deletedProperty: Property, state: AppState): ConfirmationOptions {
  const nextProperty = getSelectedProperty(state)
  return {
    title: `${deletedProperty.name} was deleted on another device`,
    message: [
      'Its entries and plans are gone here too, and any form you had open was closed.',
      nextProperty && `You’re now looking at ${nextProperty.name}.`,
      'If that was a mistake, restoring a backup brings it back.',
    ]
      .filter(Boolean)
      .join(' '),
    confirmLabel: 'OK',
  }
}

/** Explains a merge that replaces the screen: the first properties, or a deleted selection. */
export function usePropertySyncNotices({ statusStore }: SyncController): void {
  const store = useAppStore()
  const showToast = useShowToast()
  const requestConfirmation = useRequestConfirmation()

  useEffect(() => {
    function explainMerge(state: AppState, previousState: AppState): void {
      const previousProperty = getSelectedProperty(previousState)
      const propertyCount = getProperties(state.database).length
      if (previousProperty && !findRecord(state.database, 'property', previousProperty.id)) {
        // It also dismisses a confirmation that the closed form was waiting for.
        void requestConfirmation(describeDeletion(previousProperty, state))
      } else if (!previousProperty && propertyCount > 0) {
        showToast({
          message: propertyCount === 1 ? 'Found your lawn' : `Found your ${propertyCount} lawns`,
        })
      }
    }

    return store.subscribe((state, previousState) => {
      const isMerge =
        statusStore.getState().state === 'syncing' &&
        state.database !== previousState.database &&
        state.localChangeCount === previousState.localChangeCount &&
        state.loadStatus === previousState.loadStatus
      if (isMerge) explainMerge(state, previousState)
    })
  }, [store, statusStore, showToast, requestConfirmation])
}
