import { createApplicationAtRate, createSeasonSummary } from '@/test/createSeasonSummary'
import { createPlan, createProduct, createSeasonGoal } from '@/test/factories'

import { getDoneApplicationId } from './recordIds'

const APPLICATION = createApplicationAtRate(1, '2027-04-01')

describe('season total', () => {
  it('leaves out the applications of other properties', () => {
    const otherApplication = createApplicationAtRate(2, '2027-04-01', { propertyId: 'property-2' })

    expect(createSeasonSummary([APPLICATION, otherApplication]).totalLbPer1k).toBe(1)
  })

  it('does not change when the product gets another analysis', () => {
    expect(createSeasonSummary([APPLICATION, createProduct({ nPct: 46 })]).totalLbPer1k).toBe(1)
  })

  it('does not change when the property gets another area', () => {
    expect(createSeasonSummary([APPLICATION], { areaSqFt: 10_000 }).totalLbPer1k).toBe(1)
  })

  it.each([
    [1, 1.5],
    [9, 0.5],
  ])('regroups the same records for start month %d', (seasonStartMonth, expectedTotal) => {
    const records = [APPLICATION, createApplicationAtRate(0.5, '2027-10-01')]

    expect(createSeasonSummary(records, { seasonStartMonth }).totalLbPer1k).toBe(expectedTotal)
  })

  it('counts a leap day as the last day of a season that starts in March', () => {
    const records = [
      createApplicationAtRate(1, '2028-02-29'),
      createApplicationAtRate(2, '2028-03-01'),
    ]

    expect(createSeasonSummary(records, { seasonStartMonth: 3 }).totalLbPer1k).toBe(1)
  })

  it('starts the next season empty, with the whole goal remaining', () => {
    const records = [APPLICATION, createSeasonGoal({ nGoalLbPer1k: 4 })]

    expect(createSeasonSummary(records, { startYear: 2028 })).toMatchObject({
      totalLbPer1k: 0,
      progress: { status: 'under', remainingLbPer1k: 4 },
    })
  })
})

describe('projected total', () => {
  function calculateProjection(...records) {
    return createSeasonSummary([APPLICATION, ...records]).projectedLbPer1k
  }

  it('adds the open plans to the total', () => {
    expect(calculateProjection(createProduct(), createPlan({ targetRate: 0.75 }))).toBe(1.75)
  })

  it('weights a plan by its area', () => {
    expect(calculateProjection(createPlan({ targetRate: 1, areaSqFt: 2500 }))).toBe(1.5)
  })

  it('leaves out a skipped plan', () => {
    expect(calculateProjection(createPlan({ status: 'skipped' }))).toBe(1)
  })

  it('leaves out a plan of another season', () => {
    expect(calculateProjection(createPlan({ date: '2028-01-01' }))).toBe(1)
  })

  it('counts a done plan once, through its application', () => {
    const plan = createPlan({ targetRate: 0.75 })
    const application = createApplicationAtRate(0.5, plan.date, {
      id: getDoneApplicationId(plan.id),
    })

    expect(calculateProjection(plan, application)).toBe(1.5)
  })

  it('leaves out a plan whose nitrogen cannot be computed', () => {
    const liquid = createProduct({ form: 'liquid', unit: 'gal' })

    expect(calculateProjection(liquid, createPlan({ rateUnit: 'gal' }))).toBe(1)
  })
})
