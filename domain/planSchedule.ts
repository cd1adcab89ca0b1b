import type { Database } from './database'
import { addToDate, getMonthStart, toLocalNoon, type IsoDate } from './dates'
import { getPlanStatus } from './plans'
import { getOwnedRecords } from './queries'
import type { PlannedApplication } from './records'
import { compareByDate } from './sorting'

export interface PlanGroups {
  /** Earliest first. */
  overdue: PlannedApplication[]
  /** Earliest first, from `today` on. */
  upcoming: PlannedApplication[]
  /** Done and skipped plans, latest first. */
  closed: PlannedApplication[]
}

export function groupPlans(database: Database, propertyId: string, today: IsoDate): PlanGroups {
  const groups: PlanGroups = { overdue: [], upcoming: [], closed: [] }
  for (const plan of [...getOwnedRecords(database, 'plan', propertyId)].sort(compareByDate)) {
    if (getPlanStatus(database, plan) !== 'planned') groups.closed.push(plan)
    else if (plan.date < today) groups.overdue.push(plan)
    else groups.upcoming.push(plan)
  }
  groups.closed.reverse()
  return groups
}

/** Returns the plans of the month that contains `date`, by date and in creation order. */
export function groupMonthPlans(
  plans: readonly PlannedApplication[],
  date: IsoDate,
): Map<IsoDate, PlannedApplication[]> {
  const monthPrefix = date.slice(0, 7)
  const plansByDate = new Map<IsoDate, PlannedApplication[]>()
  for (const plan of plans
    .filter((plan) => plan.date.startsWith(monthPrefix))
    .sort(compareByDate)) {
    plansByDate.set(plan.date, [...(plansByDate.get(plan.date) ?? []), plan])
  }
  return plansByDate
}

export const DAYS_PER_WEEK = 7

/**
 * Returns the month that contains `date` as rows of 7 cells; a cell outside the month is null.
 * `firstWeekday` 0 is Sunday.
 */
export function createMonthGrid(date: IsoDate, firstWeekday: number): (IsoDate | null)[][] {
  const monthStart = getMonthStart(date)
  const dayCount = Number(addToDate(addToDate(monthStart, 1, 'month'), -1, 'day').slice(8))
  const offset = (toLocalNoon(monthStart).getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK

  return Array.from({ length: Math.ceil((offset + dayCount) / DAYS_PER_WEEK) }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, columnIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + columnIndex - offset + 1
      if (day < 1 || day > dayCount) return null
      return `${monthStart.slice(0, 8)}${String(day).padStart(2, '0')}`
    }),
  )
}
