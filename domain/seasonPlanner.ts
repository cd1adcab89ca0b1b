import { addToDate, countDaysBetween, type DateRange, type IsoDate } from './dates'
import { FLOAT_TOLERANCE } from './limits'
import { HIGH_NITROGEN_RATE_LB_PER_1K } from './nitrogen'

/** Feedings closer than this act as one heavy feeding. */
export const MIN_INTERVAL_DAYS = 14
const SUGGESTED_INTERVAL_DAYS = 28

export interface FeedingDates {
  firstDate: IsoDate
  lastDate: IsoDate
}

export interface FeedingProposal {
  /** The rate of each feeding, in lb N per 1,000 sq ft. */
  nLbPer1k: number
  dates: IsoDate[]
}

/** Returns the fewest feedings that apply `remainingLbPer1k` without a high rate. */
export function countFeedings(remainingLbPer1k: number): number {
  if (!(remainingLbPer1k > 0))
    throw new RangeError(`remainingLbPer1k must be greater than 0, received ${remainingLbPer1k}`)
  return Math.max(1, Math.ceil(remainingLbPer1k / HIGH_NITROGEN_RATE_LB_PER_1K - FLOAT_TOLERANCE))
}

/** Returns the earliest date of the last feeding that keeps `MIN_INTERVAL_DAYS` between all. */
export function getEarliestLastDate(firstDate: IsoDate, feedingCount: number): IsoDate {
  return addToDate(firstDate, (feedingCount - 1) * MIN_INTERVAL_DAYS, 'day')
}

/** Returns how many feedings fit in `range` at `MIN_INTERVAL_DAYS`. */
export function countPossibleFeedings({ startDate, endDate }: DateRange): number {
  return Math.floor(countDaysBetween(startDate, endDate) / MIN_INTERVAL_DAYS) + 1
}

/** Spaces equal feedings evenly from `firstDate` to `lastDate`. A single one is on `firstDate`. */
export function proposeFeedings(
  remainingLbPer1k: number,
  { firstDate, lastDate }: FeedingDates,
): FeedingProposal {
  const feedingCount = countFeedings(remainingLbPer1k)
  const intervalDays = countDaysBetween(firstDate, lastDate) / Math.max(1, feedingCount - 1)
  return {
    nLbPer1k: remainingLbPer1k / feedingCount,
    dates: Array.from({ length: feedingCount }, (_, feedingIndex) =>
      addToDate(firstDate, Math.round(feedingIndex * intervalDays), 'day'),
    ),
  }
}

/**
 * Starts `SUGGESTED_INTERVAL_DAYS` after the previous feeding and keeps that interval, as far as
 * `range` allows. The dates are valid whenever `countPossibleFeedings(range) >= feedingCount`.
 */
export function suggestFeedingDates(
  feedingCount: number,
  range: DateRange,
  previousFeedingDate?: IsoDate,
): FeedingDates {
  function getDayOffset(date: IsoDate): number {
    return countDaysBetween(range.startDate, date)
  }
  const endOffset = getDayOffset(range.endDate)
  const preferredOffset = previousFeedingDate
    ? getDayOffset(previousFeedingDate) + SUGGESTED_INTERVAL_DAYS
    : 0
  const latestFirstOffset = endOffset - (feedingCount - 1) * MIN_INTERVAL_DAYS
  const firstOffset = Math.max(0, Math.min(preferredOffset, latestFirstOffset))
  const lastOffset = Math.min(endOffset, firstOffset + (feedingCount - 1) * SUGGESTED_INTERVAL_DAYS)
  return {
    firstDate: addToDate(range.startDate, firstOffset, 'day'),
    lastDate: addToDate(range.startDate, lastOffset, 'day'),
  }
}
