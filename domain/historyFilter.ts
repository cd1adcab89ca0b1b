import { formatFullDate, formatMonthDay } from './dateFormat'
import { isInRange, type DateRange } from './dates'
import {
  ENTRY_TYPE_LABELS,
  getEntryName,
  getEntryType,
  isApplication,
  type EntryType,
  type HistoryEntry,
} from './history'
import { CLIPPINGS_LABELS } from './labels'
import { getApplicationName, getProductKey } from './records'
import { createSearchFilter } from './search'
import { getSeasonLabel, getSeasonWindow } from './season'
import { sortByName } from './sorting'

/** A product that entries name: one from the inventory, a deleted one or an ad hoc one. */
export interface LoggedProduct {
  key: string
  name: string
}

/** A null field matches every entry. */
export interface HistoryFilter {
  type: EntryType | null
  range: DateRange | null
  product: LoggedProduct | null
  searchText: string
}

export const EMPTY_FILTER: HistoryFilter = {
  type: null,
  range: null,
  product: null,
  searchText: '',
}

export const TYPE_FILTER_LABELS: Record<EntryType, string> = { ...ENTRY_TYPE_LABELS, mow: 'Mows' }

const searchEntries = createSearchFilter((entry: HistoryEntry) => {
  const clippingsLabel = isApplication(entry) ? '' : CLIPPINGS_LABELS[entry.clippings]
  return `${getEntryName(entry)} ${clippingsLabel} ${entry.note}`
})

/** Keeps the order of `entries`. Every word of `searchText` must occur, in any order. */
export function filterEntries(
  entries: readonly HistoryEntry[],
  { type, range, product, searchText }: HistoryFilter,
): HistoryEntry[] {
  const filteredEntries = entries.filter(
    (entry) =>
      (!type || getEntryType(entry) === type) &&
      (!range || isInRange(entry.date, range)) &&
      (!product || (isApplication(entry) && getProductKey(entry) === product.key)),
  )
  return searchEntries(filteredEntries, searchText)
}

/** Sorted by name. `entries` are newest first, so a renamed product has its latest name. */
export function listLoggedProducts(entries: readonly HistoryEntry[]): LoggedProduct[] {
  const productsByKey = new Map<string, LoggedProduct>()
  for (const application of entries.filter(isApplication)) {
    const key = getProductKey(application)
    if (!productsByKey.has(key))
      productsByKey.set(key, { key, name: getApplicationName(application) })
  }
  return sortByName([...productsByKey.values()])
}

export function isWholeSeason(range: DateRange, seasonStartMonth: number): boolean {
  const season = getSeasonWindow(range.startDate, seasonStartMonth)
  return range.startDate === season.startDate && range.endDate === season.endDate
}

/** "Jun 1 – Aug 31, 2027", "Nov 1, 2026 – Mar 31, 2027" or, for one day, "Jun 1, 2027". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatFullDate(startDate)
  const isWithinYear = startDate.slice(0, 4) === endDate.slice(0, 4)
  const startText = isWithinYear ? formatMonthDay(startDate) : formatFullDate(startDate)
  return `${startText} – ${formatFullDate(endDate)}`
}

/** "2027 season" for a whole season, and the dates of any other range. */
export function formatPeriod(range: DateRange, seasonStartMonth: number): string {
  return isWholeSeason(range, seasonStartMonth)
    ? `${getSeasonLabel(range)} season`
    : formatDateRange(range)
}

/** Returns a label for each active filter other than the dates. */
export function listFilterLabels({ type, product, searchText }: HistoryFilter): string[] {
  const trimmedText = searchText.trim()
  return [
    type && TYPE_FILTER_LABELS[type],
    product?.name,
    trimmedText && `“${trimmedText}”`,
  ].filter((label): label is string => !!label)
}
