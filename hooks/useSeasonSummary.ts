import { useMemo } from 'react'

import type { DateRange } from '@/domain/dates'
import { getSeasonSummary, type SeasonSummary } from '@/domain/seasonSummary'

import { useDatabase } from './useAppStore'
import { useSelectedProperty } from './useSelectedProperty'

export function useSeasonSummary({ startDate, endDate }: DateRange): SeasonSummary {
  const database = useDatabase()
  const property = useSelectedProperty()
  return useMemo(
    () => getSeasonSummary(database, property, { startDate, endDate }),
    [database, property, startDate, endDate],
  )
}
