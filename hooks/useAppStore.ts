import { createContext, use, useState } from 'react'
import { useStore } from 'zustand'

import type { Database } from '@/domain/database'
import type { IsoDate } from '@/domain/dates'
import type { Services } from '@/services/services'
import type { AppState, AppStore } from '@/store/appStore'

export const AppStoreContext = createContext<AppStore | null>(null)

/** Returns the store to pass to actions. It does not subscribe to changes. */
export function useAppStore(): AppStore {
  const store = use(AppStoreContext)
  if (!store) throw new Error('useAppStore must be called below AppStoreContext')
  return store
}

/** `selector` must return a stable reference for an unchanged state. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppStore(), selector)
}

export function useDatabase(): Database {
  return useAppState((state) => state.database)
}

export function useToday(): IsoDate {
  return useAppState((state) => state.today)
}

export function useServices(): Services {
  return useAppStore().services
}

/** An id that is stable across renders, so that a repeated save writes the same record. */
export function useNewRecordId(): string {
  const { createId } = useServices()
  return useState(createId)[0]
}
