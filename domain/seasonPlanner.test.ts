import * as fc from 'fast-check'

import { addToDate, countDaysBetween } from './dates'
import {
  countFeedings,
  countPossibleFeedings,
  proposeFeedings,
  suggestFeedingDates,
} from './seasonPlanner'

const RANGE = { startDate: '2027-09-11', endDate: '2027-12-31' }

it.each([
  [0.01, 1],
  [1, 1],
  [1.01, 2],
  [4.4 - 2.4, 2],
])('divides %d lb N into %d feedings', (remainingLbPer1k, expectedCount) => {
  expect(countFeedings(remainingLbPer1k)).toBe(expectedCount)
})

it('spaces equal feedings evenly from the first date to the last', () => {
  expect(proposeFeedings(2.25, { firstDate: '2027-09-11', lastDate: '2027-11-10' })).toEqual({
    nLbPer1k: 0.75,
    dates: ['2027-09-11', '2027-10-11', '2027-11-10'],
  })
})

it('puts a single feeding on the first date', () => {
  const { dates } = proposeFeedings(0.5, { firstDate: '2027-09-11', lastDate: '2027-11-10' })

  expect(dates).toEqual(['2027-09-11'])
})

it('suggests starting four weeks after the previous feeding', () => {
  expect(
    suggestFeedingDates(2, RANGE, { lastAppliedDate: '2027-09-04', plannedDates: [] }),
  ).toEqual({
    firstDate: '2027-10-02',
    lastDate: '2027-10-30',
  })
})

it('suggests starting today when the previous feeding is older', () => {
  expect(
    suggestFeedingDates(2, RANGE, { lastAppliedDate: '2027-05-01', plannedDates: [] }).firstDate,
  ).toBe('2027-09-11')
})

it('suggests dates that keep 14 days from a planned feeding', () => {
  const existingFeedings = { lastAppliedDate: '2027-09-04', plannedDates: ['2027-10-23'] }

  expect(suggestFeedingDates(2, RANGE, existingFeedings)).toEqual({
    firstDate: '2027-10-09',
    lastDate: '2027-11-06',
  })
})

it('suggests dates inside the range and 14 days apart whenever the feedings fit', () => {
  const inputs = fc.record({
    feedingCount: fc.integer({ min: 1, max: 10 }),
    dayCount: fc.integer({ min: 0, max: 365 }),
    previousOffset: fc.integer({ min: -100, max: 100 }),
  })

  fc.assert(
    fc.property(inputs, ({ feedingCount, dayCount, previousOffset }) => {
      const { startDate } = RANGE
      const range = { startDate, endDate: addToDate(startDate, dayCount, 'day') }
      fc.pre(feedingCount <= countPossibleFeedings(range))
      const lastAppliedDate = addToDate(startDate, previousOffset, 'day')

      const { dates } = proposeFeedings(
        feedingCount,
        suggestFeedingDates(feedingCount, range, { lastAppliedDate, plannedDates: ['2027-10-23'] }),
      )

      const intervals = dates.slice(1).map((date, index) => countDaysBetween(dates[index], date))
      expect(intervals.filter((intervalDays) => intervalDays < 14)).toEqual([])
      expect(dates.filter((date) => date < startDate || date > range.endDate)).toEqual([])
    }),
    { seed: 20_270_911 },
  )
})
