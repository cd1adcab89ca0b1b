import { addToDate, countDaysBetween, type DateRange, type IsoDate } from './dates'
import { FLOAT_TOLERANCE } from './limits'
import { HIGH_NITROGEN_RATE_LB_PER_1K } from './nitrogen'

/** Applications closer than this act as one heavy application. */
export const MIN_INTERVAL_DAYS = 14
const SUGGESTED_INTERVAL_DAYS = 28

export interface ProposalDates {
  firstDate: IsoDate
  lastDate: IsoDate
}

export interface Proposal {
  /** The rate of each application, in lb N per 1,000 sq ft. */
  nLbPer1k: number
  dates: IsoDate[]
}

/** Returns the fewest applications that apply `remainingLbPer1k` without a high rate. */
export function countRequiredApplications(remainingLbPer1k: number): number {
  if (!(remainingLbPer1k > 0))
    throw new RangeError(`remainingLbPer1k must be greater than 0, received ${remainingLbPer1k}`)
  return Math.max(1, Math.ceil(remainingLbPer1k / HIGH_NITROGEN_RATE_LB_PER_1K - FLOAT_TOLERANCE))
}

/** Returns the earliest date of the last application that keeps `MIN_INTERVAL_DAYS` between all. */
export function getEarliestLastDate(firstDate: IsoDate, applicationCount: number): IsoDate {
  return addToDate(firstDate, (applicationCount - 1) * MIN_INTERVAL_DAYS, 'day')
}

/** Returns how many applications fit in `range` at `MIN_INTERVAL_DAYS`. */
export function countPossibleApplications({ startDate, endDate }: DateRange): number {
  return Math.floor(countDaysBetween(startDate, endDate) / MIN_INTERVAL_DAYS) + 1
}

/** Returns `applicationCount` whole day offsets, evenly spaced from 0 to `spanDays`. */
function listDayOffsets(applicationCount: number, spanDays: number): number[] {
  const intervalDays = spanDays / Math.max(1, applicationCount - 1)
  return Array.from({ length: applicationCount }, (_, index) => Math.round(index * intervalDays))
}

function isShortInterval(dayCount: number): boolean {
  return Math.abs(dayCount) < MIN_INTERVAL_DAYS
}

/** Spaces equal applications evenly from `firstDate` to `lastDate`. A single one is on `firstDate`. */
export function createProposal(
  remainingLbPer1k: number,
  { firstDate, lastDate }: ProposalDates,
): Proposal {
  const applicationCount = countRequiredApplications(remainingLbPer1k)
  const dayOffsets = listDayOffsets(applicationCount, countDaysBetween(firstDate, lastDate))
  return {
    nLbPer1k: remainingLbPer1k / applicationCount,
    dates: dayOffsets.map((dayOffset) => addToDate(firstDate, dayOffset, 'day')),
  }
}

/** The dates of the property's applications and plans that add nitrogen. */
export interface ExistingDates {
  lastAppliedDate?: IsoDate
  plannedDates: IsoDate[]
  /** Oldest first. */
  previousSeasonDates?: IsoDate[]
}

/** Returns the first existing application that is under `MIN_INTERVAL_DAYS` from one of `dates`. */
export function findConflictingDate(
  dates: readonly IsoDate[],
  { lastAppliedDate, plannedDates }: ExistingDates,
): IsoDate | undefined {
  return [lastAppliedDate, ...plannedDates].find(
    (existingDate) =>
      existingDate && dates.some((date) => isShortInterval(countDaysBetween(date, existingDate))),
  )
}

/**
 * Returns the range from the first to the last of `previousSeasonDates`, one year later. It stands
 * for the months in which the grass grows, in either hemisphere. Null when it is too short for
 * `applicationCount` applications at `SUGGESTED_INTERVAL_DAYS`.
 */
function getGrowingRange(
  previousSeasonDates: readonly IsoDate[],
  applicationCount: number,
): DateRange | null {
  const firstDate = previousSeasonDates.at(0)
  const lastDate = previousSeasonDates.at(-1)
  if (!firstDate || !lastDate) return null
  const requiredDays = (applicationCount - 1) * SUGGESTED_INTERVAL_DAYS
  if (countDaysBetween(firstDate, lastDate) < requiredDays) return null
  return { startDate: addToDate(firstDate, 1, 'year'), endDate: addToDate(lastDate, 1, 'year') }
}

/**
 * Starts inside the growing range and `SUGGESTED_INTERVAL_DAYS` after the latest application, or
 * later if that avoids the plans. Ends with the growing range, or later to keep that interval as
 * far as `range` allows. The dates are valid whenever
 * `countPossibleApplications(range) >= applicationCount`.
 */
export function suggestProposalDates(
  applicationCount: number,
  { startDate, endDate }: DateRange,
  { lastAppliedDate, plannedDates, previousSeasonDates = [] }: ExistingDates,
): ProposalDates {
  const getOffset = (date: IsoDate): number => countDaysBetween(startDate, date)
  const growingRange = getGrowingRange(previousSeasonDates, applicationCount)
  const endOffset = getOffset(endDate)
  const growingEndOffset = growingRange ? getOffset(growingRange.endDate) : 0
  const plannedOffsets = plannedDates.map(getOffset)
  const preferredOffset = Math.max(
    lastAppliedDate ? getOffset(lastAppliedDate) + SUGGESTED_INTERVAL_DAYS : 0,
    growingRange ? getOffset(growingRange.startDate) : 0,
  )
  const maxOffset = endOffset - (applicationCount - 1) * MIN_INTERVAL_DAYS
  const minOffset = Math.max(0, Math.min(preferredOffset, maxOffset))

  function getSpanDays(firstOffset: number): number {
    const suggestedOffset = firstOffset + (applicationCount - 1) * SUGGESTED_INTERVAL_DAYS
    return Math.min(endOffset, Math.max(suggestedOffset, growingEndOffset)) - firstOffset
  }
  function hasConflict(firstOffset: number): boolean {
    return listDayOffsets(applicationCount, getSpanDays(firstOffset)).some((dayOffset) =>
      plannedOffsets.some((planned) => isShortInterval(firstOffset + dayOffset - planned)),
    )
  }

  const candidates = Array.from(
    { length: maxOffset - minOffset + 1 },
    (_, index) => minOffset + index,
  )
  const firstOffset = candidates.find((candidate) => !hasConflict(candidate)) ?? minOffset
  return {
    firstDate: addToDate(startDate, firstOffset, 'day'),
    lastDate: addToDate(startDate, firstOffset + getSpanDays(firstOffset), 'day'),
  }
}
