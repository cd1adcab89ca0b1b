import { createContext, use, useMemo } from 'react'

import type { DateRange } from '@/domain/dates'
import type { Property } from '@/domain/records'
import { getSeasonWindow } from '@/domain/season'

import { useToday } from './useAppStore'

export const SelectedPropertyContext = createContext<Property | null>(null)

/** For screens that exist only while there is a property; first run has none. */
export function useSelectedProperty(): Property {
  const property = use(SelectedPropertyContext)
  if (!property) throw new Error('useSelectedProperty must be called while a property exists')
  return property
}

export function useCurrentSeason(): DateRange {
  const { seasonStartMonth } = useSelectedProperty()
  const today = useToday()
  return useMemo(() => getSeasonWindow(today, seasonStartMonth), [today, seasonStartMonth])
}
