import { createSeasonGoal } from '@/test/factories'

import { getGoalProgress, getSeasonGoal } from './goals'

const SEASON = { startDate: '2027-01-01', endDate: '2027-12-31' }

function createGoals(goalsByDate) {
  return Object.entries(goalsByDate).map(([effectiveDate, nGoalLbPer1k]) =>
    createSeasonGoal({ effectiveDate, nGoalLbPer1k }),
  )
}

describe('getSeasonGoal', () => {
  it('carries an earlier goal forward', () => {
    expect(getSeasonGoal(createGoals({ '2025-04-01': 3 }), SEASON)).toBe(3)
  })

  it('keeps the goal of a finished season after a later change', () => {
    expect(getSeasonGoal(createGoals({ '2027-04-01': 3, '2028-01-01': 4 }), SEASON)).toBe(3)
  })

  it('takes a change on the last day of the season', () => {
    expect(getSeasonGoal(createGoals({ '2027-12-31': 4, '2027-04-01': 3 }), SEASON)).toBe(4)
  })

  it('returns null for a season before the first goal', () => {
    expect(getSeasonGoal(createGoals({ '2028-04-01': 3 }), SEASON)).toBeNull()
  })

  it('returns null after the goal was removed', () => {
    expect(getSeasonGoal(createGoals({ '2026-04-01': 3, '2027-05-01': null }), SEASON)).toBeNull()
  })
})

describe('getGoalProgress', () => {
  it.each([
    [2.5, null, { status: 'none' }],
    [2.5, 4, { status: 'under', remainingLbPer1k: 1.5 }],
    [4.5, 4, { status: 'over', excessLbPer1k: 0.5 }],
  ])('compares a total of %d with a goal of %s', (total, goal, expectedProgress) => {
    expect(getGoalProgress(total, goal)).toEqual(expectedProgress)
  })

  it.each([3.996, 4, 4.004])('treats %d, which is shown as 4.00, as meeting 4', (total) => {
    expect(getGoalProgress(total, 4)).toEqual({ status: 'met' })
  })
})
