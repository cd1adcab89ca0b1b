import { listCapUsages, type ProductCapUsage } from '@/domain/caps'
import type { Database } from '@/domain/database'
import type { DateRange, IsoDate } from '@/domain/dates'
import { getGoalProgress, getSeasonGoal } from '@/domain/goals'
import type { HistoryEntry } from '@/domain/history'
import { listFilterLabels, type HistoryFilter } from '@/domain/historyFilter'
import { calculateSeasonNitrogen } from '@/domain/nitrogen'
import { getOwnedRecords } from '@/domain/queries'
import type { Property } from '@/domain/records'
import { getSeasonStartYear, getSeasonWindowForYear } from '@/domain/season'
import type { SeasonSummary } from '@/domain/seasonSummary'
import { compareByDate } from '@/domain/sorting'

interface ReportInput {
  database: Database
  property: Property
  filter: HistoryFilter
  /** The entries that match `filter`; at least one. */
  entries: readonly HistoryEntry[]
  today: IsoDate
}

/**
 * A goal and a cap apply to a whole season. These figures therefore count every application from
 * the season's first day through `cutoffDate`, whether or not the report lists it.
 */
export interface SeasonReport {
  cutoffDate: IsoDate
  /** Without plans. */
  summary: SeasonSummary
  capUsages: ProductCapUsage[]
}

export interface HistoryReport {
  property: Property
  today: IsoDate
  /** The filter's range, or else from the first entry to the last. */
  period: DateRange
  filterLabels: string[]
  /** Oldest first. */
  entries: HistoryEntry[]
  /** Each season that has one of `entries`, oldest first. */
  seasons: SeasonReport[]
}

function createSeasonReport(input: ReportInput, season: DateRange): SeasonReport {
  const { database, property, filter } = input
  const cutoffDate =
    filter.range && filter.range.endDate < season.endDate ? filter.range.endDate : season.endDate
  const countedRange = { startDate: season.startDate, endDate: cutoffDate }
  const applications = getOwnedRecords(database, 'application', property.id)
  const nitrogen = calculateSeasonNitrogen(applications, countedRange)
  const goalLbPer1k = getSeasonGoal(getOwnedRecords(database, 'seasonGoal', property.id), season)
  return {
    cutoffDate,
    summary: {
      ...nitrogen,
      season,
      goalLbPer1k,
      progress: getGoalProgress(nitrogen.totalLbPer1k, goalLbPer1k),
      plannedContributions: [],
      projectedLbPer1k: nitrogen.totalLbPer1k,
    },
    capUsages: listCapUsages(database, property.id, countedRange).filter(
      (usage) => usage.applications.length > 0,
    ),
  }
}

export function createHistoryReport(input: ReportInput): HistoryReport {
  const { property, filter, today } = input
  const entries = [...input.entries].sort(compareByDate)
  const [firstEntry] = entries
  const lastEntry = entries.at(-1)
  if (!firstEntry || !lastEntry) throw new RangeError('entries must not be empty')

  const startYears = new Set(
    entries.map(({ date }) => getSeasonStartYear(date, property.seasonStartMonth)),
  )
  return {
    property,
    today,
    period: filter.range ?? { startDate: firstEntry.date, endDate: lastEntry.date },
    filterLabels: listFilterLabels(filter),
    entries,
    seasons: [...startYears].map((startYear) =>
      createSeasonReport(input, getSeasonWindowForYear(startYear, property.seasonStartMonth)),
    ),
  }
}
