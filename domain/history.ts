import { getMonthStart, type DateRange, type IsoDate } from './dates'
import type { Formatter } from './formatter'
import { formatCount, joinDetails, KIND_LABELS } from './labels'
import { calculateSeasonNitrogen, type SeasonNitrogen } from './nitrogen'
import {
  getApplicationName,
  type Application,
  type ApplicationType,
  type MowEntry,
} from './records'
import { compareByDate } from './sorting'

export type HistoryEntry = MowEntry | Application
export type EntryType = 'mow' | ApplicationType

export const ENTRY_TYPE_LABELS: Record<EntryType, string> = { ...KIND_LABELS, mow: 'Mow' }

const ALL_DATES: DateRange = { startDate: '0000-01-01', endDate: '9999-12-31' }

export function isApplication(entry: HistoryEntry): entry is Application {
  return entry.recordType === 'application'
}

export function getEntryType(entry: HistoryEntry): EntryType {
  return isApplication(entry) ? entry.type : 'mow'
}

export function getEntryName(entry: HistoryEntry): string {
  return isApplication(entry) ? getApplicationName(entry) : ENTRY_TYPE_LABELS.mow
}

/** Newest first. */
export function listHistoryEntries(
  mows: readonly MowEntry[],
  applications: readonly Application[],
): HistoryEntry[] {
  return [...mows, ...applications].sort((left, right) => compareByDate(right, left))
}

export interface MonthGroup {
  /** The first day of the month. */
  startDate: IsoDate
  entries: HistoryEntry[]
}

/** `entries` must be sorted by date, in either direction. The groups keep that order. */
export function groupByMonth(entries: readonly HistoryEntry[]): MonthGroup[] {
  const groups: MonthGroup[] = []
  for (const entry of entries) {
    const startDate = getMonthStart(entry.date)
    const lastGroup = groups[groups.length - 1]
    if (lastGroup?.startDate === startDate) lastGroup.entries.push(entry)
    else groups.push({ startDate, entries: [entry] })
  }
  return groups
}

export interface EntryTotals extends SeasonNitrogen {
  mowCount: number
  applicationCount: number
}

/** `entries` are those of a single property. */
export function calculateEntryTotals(entries: readonly HistoryEntry[]): EntryTotals {
  const applications = entries.filter(isApplication)
  return {
    ...calculateSeasonNitrogen(applications, ALL_DATES),
    mowCount: entries.length - applications.length,
    applicationCount: applications.length,
  }
}

/** "0.75 lb N / 1,000 · 2 mows". Applications that add no nitrogen are given as a count. */
export function formatEntryTotals(totals: EntryTotals, formatter: Formatter): string {
  const { totalLbPer1k, uncountedApplications, mowCount, applicationCount } = totals
  const nitrogenText = `${formatter.formatNitrogen(totalLbPer1k)} ${formatter.measures.nitrogenRate.shortLabel}`
  return joinDetails(
    totalLbPer1k > 0 && nitrogenText,
    totalLbPer1k === 0 && applicationCount > 0 && formatCount(applicationCount, 'application'),
    uncountedApplications.length > 0 && `${uncountedApplications.length} not counted`,
    mowCount > 0 && formatCount(mowCount, 'mow'),
  )
}
