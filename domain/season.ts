import { addToDate, type DateRange, type IsoDate } from './dates'

/** Returns the year in which the season that contains `date` starts. */
export function getSeasonStartYear(date: IsoDate, seasonStartMonth: number): number {
  const year = Number(date.slice(0, 4))
  return Number(date.slice(5, 7)) >= seasonStartMonth ? year : year - 1
}

export function getSeasonWindowForYear(startYear: number, seasonStartMonth: number): DateRange {
  const startDate = `${startYear}-${String(seasonStartMonth).padStart(2, '0')}-01`
  return { startDate, endDate: addToDate(addToDate(startDate, 1, 'year'), -1, 'day') }
}

/** Returns the 12 months from the 1st of `seasonStartMonth` (1 to 12) that contain `date`. */
export function getSeasonWindow(date: IsoDate, seasonStartMonth: number): DateRange {
  return getSeasonWindowForYear(getSeasonStartYear(date, seasonStartMonth), seasonStartMonth)
}

export function getPreviousSeason({ startDate }: DateRange): DateRange {
  return { startDate: addToDate(startDate, -1, 'year'), endDate: addToDate(startDate, -1, 'day') }
}

/** Returns "2027" for a calendar-year season and "2027–28" for any other. */
export function getSeasonLabel({ startDate, endDate }: DateRange): string {
  const startYear = startDate.slice(0, 4)
  return endDate.startsWith(startYear) ? startYear : `${startYear}–${endDate.slice(2, 4)}`
}

/** Returns the current season and every season that contains a record, newest first. */
export function listSeasons(
  records: readonly { date: IsoDate }[],
  seasonStartMonth: number,
  today: IsoDate,
): DateRange[] {
  const startYears = new Set(records.map(({ date }) => getSeasonStartYear(date, seasonStartMonth)))
  startYears.add(getSeasonStartYear(today, seasonStartMonth))
  return [...startYears]
    .sort((left, right) => right - left)
    .map((startYear) => getSeasonWindowForYear(startYear, seasonStartMonth))
}
