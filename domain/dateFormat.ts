import { countDaysBetween, toLocalNoon, type IsoDate } from './dates'

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const

/** Values are month numbers, 1 to 12. */
export const MONTH_OPTIONS = MONTH_NAMES.map((label, monthIndex) => ({
  value: monthIndex + 1,
  label,
}))

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const

// List rows format many dates, so these functions slice the ISO string instead of parsing it.

function getMonthName(date: IsoDate): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? ''
}

/** "Sep" */
export function formatShortMonth(date: IsoDate): string {
  return getMonthName(date).slice(0, 3)
}

/** "September 2027" */
export function formatMonth(date: IsoDate): string {
  return `${getMonthName(date)} ${date.slice(0, 4)}`
}

/** "Sep 9" */
export function formatMonthDay(date: IsoDate): string {
  return `${formatShortMonth(date)} ${Number(date.slice(8, 10))}`
}

/** "Sep 9, 2027" */
export function formatFullDate(date: IsoDate): string {
  return `${formatMonthDay(date)}, ${date.slice(0, 4)}`
}

/** "Sep 9", with the year when it is not the year of `today`. */
export function formatDate(date: IsoDate, today: IsoDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatMonthDay(date) : formatFullDate(date)
}

/** "Saturday, Sep 18" */
export function formatWeekdayDate(date: IsoDate, today: IsoDate): string {
  return `${WEEKDAY_NAMES[toLocalNoon(date).getDay()]}, ${formatDate(date, today)}`
}

/** "today", "in 7 days", "3 weeks ago", "in 5 months" */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  const dayOffset = countDaysBetween(today, date)
  if (dayOffset === 0) return 'today'
  if (dayOffset === 1) return 'tomorrow'
  if (dayOffset === -1) return 'yesterday'

  const dayCount = Math.abs(dayOffset)
  let duration = `${dayCount} days`
  if (dayCount >= 70) duration = `${Math.round(dayCount / 30.4)} months`
  else if (dayCount >= 14) duration = `${Math.round(dayCount / 7)} weeks`
  return dayOffset > 0 ? `in ${duration}` : `${duration} ago`
}
