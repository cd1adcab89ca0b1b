import { createApplication, createPlan, PROPERTY_ID, TODAY } from '@/test/factories'

import { createDatabase } from './database'
import { createMonthGrid, groupMonthPlans, groupPlans } from './planSchedule'

function groupPlanIds(records) {
  const groups = groupPlans(createDatabase(records), PROPERTY_ID, TODAY)
  return Object.fromEntries(
    Object.entries(groups).map(([name, plans]) => [name, plans.map(({ id }) => id)]),
  )
}

describe('groupPlans', () => {
  it('treats a plan as overdue from the day after its date', () => {
    const plans = [
      createPlan({ id: 'today', date: TODAY }),
      createPlan({ id: 'yesterday', date: '2027-09-10' }),
    ]

    expect(groupPlanIds(plans)).toEqual({ overdue: ['yesterday'], upcoming: ['today'], closed: [] })
  })

  it('lists done and skipped plans latest first', () => {
    const records = [
      createPlan({ id: 'skipped', date: '2027-05-01', status: 'skipped' }),
      createPlan({ id: 'applied', date: '2027-06-01' }),
      createApplication({ id: 'applied:done' }),
    ]

    expect(groupPlanIds(records).closed).toEqual(['applied', 'skipped'])
  })
})

describe('groupMonthPlans', () => {
  it('returns the dates of one month in order', () => {
    const plans = ['2027-09-30', '2027-10-01', '2026-09-05', '2027-09-01'].map((date) =>
      createPlan({ date }),
    )

    expect([...groupMonthPlans(plans, TODAY).keys()]).toEqual(['2027-09-01', '2027-09-30'])
  })
})

describe('createMonthGrid', () => {
  it.each([
    [0, 3],
    [1, 2],
    [6, 4],
  ])('with firstWeekday %d puts Wednesday the 1st in column %d', (firstWeekday, expectedIndex) => {
    expect(createMonthGrid(TODAY, firstWeekday)[0].indexOf('2027-09-01')).toBe(expectedIndex)
  })

  it.each([
    ['2027-02-10', 1, 4],
    ['2027-10-10', 0, 6],
  ])('gives %s with firstWeekday %d %d rows', (date, firstWeekday, expectedRowCount) => {
    expect(createMonthGrid(date, firstWeekday)).toHaveLength(expectedRowCount)
  })

  it('includes a leap day', () => {
    expect(createMonthGrid('2028-02-01', 0).flat().filter(Boolean).at(-1)).toBe('2028-02-29')
  })
})
