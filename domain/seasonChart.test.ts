import { createApplicationAtRate, createSeasonSummary } from '@/test/createSeasonSummary'
import { createPlan, createSeasonGoal } from '@/test/factories'

import { MEASURES } from './measures'
import { createSeasonChart, findNearestStepIndex } from './seasonChart'

const GOAL = createSeasonGoal({ nGoalLbPer1k: 4 })
const APPLICATION = createApplicationAtRate(1, '2027-01-11')

/** With one-digit ticks, day 0 is at x = 19 and a day is 1 wide; 0 is at y = 122 and 4 at 22. */
function createChart(records, overrides) {
  return createSeasonChart({
    summary: createSeasonSummary(records),
    today: '2027-01-31',
    width: 391,
    height: 146,
    unitScale: 1,
    ...overrides,
  })
}

const listTickValues = ({ valueTicks }) => valueTicks.map(({ value }) => value)
const listMonthLabels = ({ monthTicks }) => monthTicks.map(({ label }) => label)

it('draws a step on the date of an application and ends the line today', () => {
  expect(createChart([GOAL, APPLICATION]).appliedPath).toBe('M19,122L29,122L29,97L49,97L49,97')
})

it('draws a level line along the axis without applications', () => {
  expect(createChart([]).appliedPath).toBe('M19,122L49,122L49,122')
})

it('runs the line of a finished season to the right edge', () => {
  expect(createChart([GOAL, APPLICATION], { today: '2028-05-01' }).appliedPath).toMatch(/L383,97$/)
})

it('marks today at the total of that date', () => {
  const futureApplication = createApplicationAtRate(1, '2027-06-01')

  expect(createChart([GOAL, APPLICATION, futureApplication]).todayPoint).toEqual({
    x: expect.closeTo(49),
    y: 97,
  })
})

it('has no today marker in a finished season', () => {
  expect(createChart([APPLICATION], { today: '2028-05-01' }).todayPoint).toBeNull()
})

it('continues the projected line from today to the end of the season', () => {
  const plan = createPlan({ date: '2027-02-10', targetRate: 1 })

  expect(createChart([GOAL, APPLICATION, plan]).projectedPath).toBe(
    'M49,97L59,97L59,72L383,72L383,72',
  )
})

it('aligns the previous season by date', () => {
  const previousSummary = createSeasonSummary([createApplicationAtRate(2, '2026-01-11')], {
    startYear: 2026,
  })

  expect(createChart([GOAL], { previousSummary }).previousPath).toBe(
    'M19,122L29,122L29,72L383,72L383,72',
  )
})

it('has no path for a series without data', () => {
  const previousSummary = createSeasonSummary([], { startYear: 2026 })

  expect(createChart([APPLICATION], { previousSummary })).toMatchObject({
    projectedPath: null,
    previousPath: null,
    goalY: null,
  })
})

it('extends the value axis past the goal to hold the total', () => {
  const chart = createChart([GOAL, createApplicationAtRate(4.4, '2027-01-11')])

  expect(listTickValues(chart)).toEqual([0, 1, 2, 3, 4, 5])
})

it('adds no tick for the floating-point error of a sum', () => {
  const applications = Array.from({ length: 40 }, () => createApplicationAtRate(0.1, '2027-01-11'))

  expect(listTickValues(createChart(applications))).toEqual([0, 1, 2, 3, 4])
})

it('chooses round ticks in metric units', () => {
  const chart = createChart([GOAL], { unitScale: MEASURES.metric.nitrogenRate.scale })

  expect(listTickValues(chart)).toEqual([0, 5, 10, 15, 20])
})

it('starts the month axis at the start month', () => {
  const summary = createSeasonSummary([], { seasonStartMonth: 9 })

  expect(listMonthLabels(createChart([], { summary })).join()).toBe('Sep,Nov,Jan,Mar,May,Jul')
})

it('labels every month on a wide chart', () => {
  expect(listMonthLabels(createChart([], { width: 660 }))).toHaveLength(12)
})

it.each([
  [-20, 0],
  [54, 0],
  [56, 1],
  [500, 1],
])('finds the step nearest to x = %d', (x, expectedIndex) => {
  expect(findNearestStepIndex([{ x: 10 }, { x: 100 }], x)).toBe(expectedIndex)
})
