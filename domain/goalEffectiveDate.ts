import { isInRange, type DateRange, type IsoDate } from './dates'
import type { SeasonGoal } from './records'

/**
 * Returns the date under which a goal set `today` becomes the goal of `season`. A device with a
 * fast clock can leave a goal dated later in the season, which would otherwise keep winning.
 */
export function getGoalEffectiveDate(
  goals: readonly SeasonGoal[],
  season: DateRange,
  today: IsoDate,
): IsoDate {
  return goals
    .map(({ effectiveDate }) => effectiveDate)
    .filter((date) => isInRange(date, season))
    .reduce((latestDate, date) => (date > latestDate ? date : latestDate), today)
}
