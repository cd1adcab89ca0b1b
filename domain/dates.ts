import dayjs from 'dayjs'

/** A local calendar date, `YYYY-MM-DD`. Compare these as strings; they never pass through UTC. */
export type IsoDate = string

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: IsoDate
  endDate: IsoDate
}

const ISO_DATE_FORMAT = 'YYYY-MM-DD'

export function toIsoDate(date: Date): IsoDate {
  return dayjs(date).format(ISO_DATE_FORMAT)
}

/** Noon stays inside the calendar date across daylight saving transitions. */
export function toLocalNoon(date: IsoDate): Date {
  return dayjs(`${date}T12:00:00`).toDate()
}

export function addToDate(date: IsoDate, amount: number, unit: 'day' | 'month' | 'year'): IsoDate {
  return dayjs(toLocalNoon(date)).add(amount, unit).format(ISO_DATE_FORMAT)
}

export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return dayjs(toLocalNoon(endDate)).diff(toLocalNoon(startDate), 'day')
}

export function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 7)}-01`
}

export function isInRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate
}

export function getMillisecondsUntilMidnight(now: Date): number {
  return dayjs(now).add(1, 'day').startOf('day').diff(now)
}
