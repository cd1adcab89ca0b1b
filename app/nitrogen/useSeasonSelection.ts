import { useMemo, useState } from 'react'

import type { DateRange, IsoDate } from '@/domain/dates'
import { getOwnedRecords } from '@/domain/queries'
import { getSeasonWindow, listSeasons } from '@/domain/season'
import { useDatabase, useToday } from '@/hooks/useAppStore'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'

interface SeasonSelection {
  /** The current season, the selected one and each that has an entry, newest first. */
  seasons: DateRange[]
  selectedSeason: DateRange
  selectSeason(season: DateRange): void
}

/** Until a season is selected, the selection follows today into the next season. */
export function useSeasonSelection(initialDate: IsoDate | undefined): SeasonSelection {
  const database = useDatabase()
  const today = useToday()
  const { id: propertyId, seasonStartMonth } = useSelectedProperty()
  const [selectedDate, setSelectedDate] = useState(initialDate)
  const date = selectedDate ?? today

  const applications = getOwnedRecords(database, 'application', propertyId)
  const mows = getOwnedRecords(database, 'mow', propertyId)
  const seasons = useMemo(
    () => listSeasons([...applications, ...mows, { date }], seasonStartMonth, today),
    [applications, mows, date, seasonStartMonth, today],
  )

  return {
    seasons,
    selectedSeason: getSeasonWindow(date, seasonStartMonth),
    selectSeason: ({ startDate }) => setSelectedDate(startDate),
  }
}
