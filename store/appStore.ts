import { createStore, type StoreApi } from 'zustand/vanilla'

import { createDatabase, type Database } from '@/domain/database'
import { toIsoDate, type IsoDate } from '@/domain/dates'
import type { Services } from '@/services/services'

import { createSerialQueue, type EnqueueTask } from './serialQueue'
import { DEFAULT_SETTINGS, type Settings } from './settings'

export type LoadStatus = 'loading' | 'ready' | 'unreadable' | 'corrupt' | 'newerVersion'

export interface AppState {
  loadStatus: LoadStatus
  database: Database
  settings: Settings
  today: IsoDate
  /** Increases with every change that the user makes on this device; a merge leaves it as it is. */
  localChangeCount: number
}

/** Actions are plain functions that take this store as their first parameter. */
export interface AppStore extends StoreApi<AppState> {
  services: Services
  /** The serial queue that all storage writes go through. */
  enqueueWrite: EnqueueTask
}

export function createAppStore(services: Services): AppStore {
  const store = createStore<AppState>(() => ({
    loadStatus: 'loading',
    database: createDatabase(),
    settings: DEFAULT_SETTINGS,
    today: toIsoDate(services.getCurrentTime()),
    localChangeCount: 0,
  }))

  return { ...store, services, enqueueWrite: createSerialQueue() }
}

/** Prevents a write from replacing data that could not be read. */
export function assertLoaded(store: AppStore): void {
  const { loadStatus } = store.getState()
  if (loadStatus !== 'ready')
    throw new Error(`loadStatus must be "ready" to write, received "${loadStatus}"`)
}
