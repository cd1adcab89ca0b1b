import * as fc from 'fast-check'

import { addToDate } from './dates'
import { getSeasonWindow } from './season'

const date = fc
  .integer({ min: 0, max: 36_500 })
  .map((dayOffset) => addToDate('1990-01-01', dayOffset, 'day'))
const month = fc.integer({ min: 1, max: 12 })

function assertForAnyDateAndMonth(assertion) {
  fc.assert(fc.property(date, month, assertion), { seed: 1, numRuns: 300 })
}

it('contains the given date', () => {
  assertForAnyDateAndMonth((date, month) => {
    const { startDate, endDate } = getSeasonWindow(date, month)
    expect([endDate, date, startDate].sort()).toEqual([startDate, date, endDate])
  })
})

it('starts on the first day of the start month', () => {
  assertForAnyDateAndMonth((date, month) => {
    expect(getSeasonWindow(date, month).startDate.split('-').slice(1).map(Number)).toEqual([
      month,
      1,
    ])
  })
})

it('is followed by the next season without a gap', () => {
  assertForAnyDateAndMonth((date, month) => {
    const nextDate = addToDate(getSeasonWindow(date, month).endDate, 1, 'day')
    expect(getSeasonWindow(nextDate, month).startDate).toBe(nextDate)
  })
})
