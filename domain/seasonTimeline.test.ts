import { createApplicationAtRate, createSeasonSummary } from '@/test/createSeasonSummary'
import { createPlan, TODAY } from '@/test/factories'

import { calculateYearOverYearDifference, listSteps } from './seasonTimeline'

describe('listSteps', () => {
  it('merges the applications of one date into one step', () => {
    const summary = createSeasonSummary([
      createApplicationAtRate(0.5, '2027-04-01'),
      createApplicationAtRate(0.25, '2027-04-01', { productName: 'Urea' }),
    ])

    expect(listSteps(summary, TODAY)).toEqual([
      {
        date: '2027-04-01',
        isPlanned: false,
        productNames: ['Turf food 24-0-6', 'Urea'],
        addedLbPer1k: 0.75,
        cumulativeLbPer1k: 0.75,
      },
    ])
  })

  it('continues a planned step from the season total', () => {
    const summary = createSeasonSummary([
      createApplicationAtRate(1, '2027-04-01'),
      createPlan({ date: '2027-10-02', targetRate: 0.75 }),
    ])

    expect(listSteps(summary, TODAY)[1]).toMatchObject({ isPlanned: true, cumulativeLbPer1k: 1.75 })
  })

  it('moves an overdue plan to today', () => {
    const summary = createSeasonSummary([createPlan({ date: '2027-06-01' })])

    expect(listSteps(summary, TODAY)[0].date).toBe(TODAY)
  })

  it('moves a plan behind an application that is dated after it', () => {
    const summary = createSeasonSummary([
      createPlan({ date: '2027-10-02' }),
      createApplicationAtRate(1, '2027-11-01'),
    ])

    expect(listSteps(summary, TODAY)[1].date).toBe('2027-11-01')
  })

  it('leaves the open plans out of a finished season', () => {
    expect(listSteps(createSeasonSummary([createPlan()]), '2028-01-01')).toEqual([])
  })
})

describe('calculateYearOverYearDifference', () => {
  function calculateDifference(records, today, startYear = 2027) {
    return calculateYearOverYearDifference(
      createSeasonSummary(records, { startYear }),
      createSeasonSummary(records, { startYear: startYear - 1 }),
      today,
    )
  }
  const records = [
    createApplicationAtRate(0.5, '2026-09-11'),
    createApplicationAtRate(2, '2026-09-12'),
    createApplicationAtRate(1.25, '2027-04-01'),
  ]

  it('compares with the end of the same date a year ago', () => {
    expect(calculateDifference(records, '2027-09-11')).toBe(0.75)
  })

  it('compares the final totals once the season is finished', () => {
    expect(calculateDifference(records, '2029-03-01')).toBe(-1.25)
  })

  it('compares a leap day with February 28', () => {
    const leapRecords = [
      createApplicationAtRate(0.5, '2027-02-28'),
      createApplicationAtRate(2, '2027-03-01'),
    ]

    expect(calculateDifference(leapRecords, '2028-02-29', 2028)).toBe(-0.5)
  })

  it('returns null when the previous season has no nitrogen', () => {
    expect(calculateDifference(records, '2026-10-01', 2026)).toBeNull()
  })
})
