import { createApplication } from '@/test/factories'

import { calculateSeasonCost } from './seasonCost'

const SEASON = { startDate: '2027-01-01', endDate: '2027-12-31' }

it('sums the costs of each type that was applied', () => {
  const applications = [
    createApplication({ type: 'pgr', cost: 2 }),
    createApplication({ cost: 6 }),
    createApplication({ cost: 9 }),
  ]

  expect(calculateSeasonCost(applications, SEASON)).toMatchObject({
    knownCost: 17,
    typeTotals: [
      { type: 'fertilizer', knownCost: 15, applicationCount: 2 },
      { type: 'pgr', knownCost: 2, applicationCount: 1 },
    ],
  })
})

it.each([
  ['a deleted application', { deleted: true }],
  ['an application of another season', { date: '2026-12-31' }],
])('excludes %s', (_description, overrides) => {
  const applications = [createApplication({ cost: 6 }), createApplication(overrides)]

  expect(calculateSeasonCost(applications, SEASON).knownCost).toBe(6)
})

it('counts unknown costs apart from the sum', () => {
  const applications = [createApplication({ cost: 6 }), createApplication({ cost: null })]

  expect(calculateSeasonCost(applications, SEASON)).toMatchObject({
    knownCost: 6,
    unknownCostCount: 1,
  })
})

it('returns null when no cost is known', () => {
  expect(calculateSeasonCost([createApplication({ cost: null })], SEASON).knownCost).toBeNull()
})

it('treats a cost of 0 as known', () => {
  expect(calculateSeasonCost([createApplication({ cost: 0 })], SEASON).knownCost).toBe(0)
})
