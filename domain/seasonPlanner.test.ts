import * as fc from 'fast-check'

import { addToDate, countDaysBetween } from './dates'
import {
  countRequiredApplications,
  countPossibleApplications,
  createProposal,
  suggestProposalDates,
} from './seasonPlanner'

const RANGE = { startDate: '2027-09-11', endDate: '2027-12-31' }

it.each([
  [0.01, 1],
  [1, 1],
  [1.01, 2],
  [4.4 - 2.4, 2],
])('divides %d lb N into %d applications', (remainingLbPer1k, expectedCount) => {
  expect(countRequiredApplications(remainingLbPer1k)).toBe(expectedCount)
})

it('spaces equal applications evenly from the first date to the last', () => {
  expect(createProposal(2.25, { firstDate: '2027-09-11', lastDate: '2027-11-10' })).toEqual({
    nLbPer1k: 0.75,
    dates: ['2027-09-11', '2027-10-11', '2027-11-10'],
  })
})

it('puts a single application on the first date', () => {
  const { dates } = createProposal(0.5, { firstDate: '2027-09-11', lastDate: '2027-11-10' })

  expect(dates).toEqual(['2027-09-11'])
})

it('suggests starting four weeks after the previous application', () => {
  expect(
    suggestProposalDates(2, RANGE, { lastAppliedDate: '2027-09-04', plannedDates: [] }),
  ).toEqual({
    firstDate: '2027-10-02',
    lastDate: '2027-10-30',
  })
})

it('suggests starting today when the previous application is older', () => {
  expect(
    suggestProposalDates(2, RANGE, { lastAppliedDate: '2027-05-01', plannedDates: [] }).firstDate,
  ).toBe('2027-09-11')
})

it('suggests dates that keep 14 days from a planned application', () => {
  const existingDates = { lastAppliedDate: '2027-09-04', plannedDates: ['2027-10-23'] }

  expect(suggestProposalDates(2, RANGE, existingDates)).toEqual({
    firstDate: '2027-10-09',
    lastDate: '2027-11-06',
  })
})

it('ignores a previous season that is too short for the applications', () => {
  const existingDates = { plannedDates: [], previousSeasonDates: ['2026-11-01', '2026-11-20'] }

  expect(suggestProposalDates(2, RANGE, existingDates).firstDate).toBe('2027-09-11')
})

it('suggests dates inside the range and 14 days apart whenever the applications fit', () => {
  const inputs = fc.record({
    applicationCount: fc.integer({ min: 1, max: 10 }),
    dayCount: fc.integer({ min: 0, max: 365 }),
    previousOffset: fc.integer({ min: -100, max: 100 }),
  })

  fc.assert(
    fc.property(inputs, ({ applicationCount, dayCount, previousOffset }) => {
      const { startDate } = RANGE
      const range = { startDate, endDate: addToDate(startDate, dayCount, 'day') }
      fc.pre(applicationCount <= countPossibleApplications(range))
      const lastAppliedDate = addToDate(startDate, previousOffset, 'day')

      const { dates } = createProposal(
        applicationCount,
        suggestProposalDates(applicationCount, range, {
          lastAppliedDate,
          plannedDates: ['2027-10-23'],
        }),
      )

      const intervals = dates.slice(1).map((date, index) => countDaysBetween(dates[index], date))
      expect(intervals.filter((intervalDays) => intervalDays < 14)).toEqual([])
      expect(dates.filter((date) => date < startDate || date > range.endDate)).toEqual([])
    }),
    { seed: 20_270_911 },
  )
})
