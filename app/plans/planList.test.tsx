import { screen } from '@testing-library/react-native'

import { GERMAN_LOCALE } from '@/dev/locales'
import { copyAsAdHocProduct } from '@/domain/records'
import {
  createApplication,
  createCap,
  createPlan,
  createProduct,
  createSeasonGoal,
} from '@/test/factories'
import { pressButton, renderApp } from '@/test/renderApp'
import { BASE_RECORDS, getButton, renderPlanTab } from '@/test/renderPlanTab'

const listLabels = (role, name) =>
  screen.getAllByRole(role, { name }).map(({ props }) => props.accessibilityLabel ?? props.children)

describe('list', () => {
  it('opens the plan form from the empty state', async () => {
    await renderPlanTab()

    await pressButton('Plan an application')

    expect(screen.getByRole('heading', { name: 'New plan' })).toBeVisible()
  })

  it('shows an overdue plan first and keeps it open', async () => {
    await renderPlanTab([
      createPlan({ status: 'skipped' }),
      createPlan(),
      createPlan({ date: '2027-09-01' }),
    ])

    expect(listLabels('heading', /^(Overdue|Upcoming|Done and skipped)$/)).toEqual([
      'Overdue',
      'Upcoming',
      'Done and skipped',
    ])
    expect(screen.getAllByRole('button', { name: /^Mark done/ })).toHaveLength(2)
  })

  it('shows the rate and the amount needed', async () => {
    await renderPlanTab([createPlan({ targetRate: 0.48 })])

    expect(
      getButton('Turf food 24-0-6, Oct 2 · in 3 weeks, 0.48 lb N per 1,000 · 10 lb in all'),
    ).toBeVisible()
  })

  it('shows a target N in metric', async () => {
    await renderPlanTab([createPlan({ targetRate: 1 })], { locale: GERMAN_LOCALE })

    expect(getButton(/4,88 g N per m²/)).toBeVisible()
  })

  it('notes a stock shortage', async () => {
    await renderPlanTab([createPlan({ targetRate: 12, rateUnit: 'lb' })])

    expect(screen.getByText('10 lb short')).toBeVisible()
  })

  it('notes a cap that would be passed', async () => {
    await renderPlanTab([
      createCap({ capAmount: 3 }),
      createPlan({ targetRate: 4, rateUnit: 'lb' }),
    ])

    expect(screen.getByText('Takes the season to 4 of 3 lb per 1,000.')).toBeVisible()
  })

  it('projects the season total plus its open plans with computable nitrogen', async () => {
    const liquid = { ...copyAsAdHocProduct(createProduct()), form: 'liquid', unit: 'fl_oz' }
    await renderPlanTab([
      createSeasonGoal(),
      createApplication({ nLbPer1k: 2 }),
      createPlan({ targetRate: 0.75 }),
      createPlan({ status: 'skipped' }),
      createPlan({ date: '2028-04-01' }),
      createPlan({ productId: null, adHocProduct: liquid, rateUnit: 'fl_oz' }),
    ])

    expect(
      getButton('Plans reach 2.75 lb N / 1,000, 1 feeding this season · goal 4.00'),
    ).toBeVisible()
  })

  it('shows by how much the plans pass the goal', async () => {
    await renderPlanTab([createSeasonGoal({ nGoalLbPer1k: 0.5 }), createPlan({ targetRate: 0.75 })])

    expect(screen.getByText('1 feeding this season · 0.25 over goal')).toBeVisible()
  })

  it('shows the date on which a done plan was applied', async () => {
    await renderPlanTab([createPlan({ id: 'plan-1' }), createApplication({ id: 'plan-1:done' })])

    expect(screen.getByText('Oct 2 · applied Sep 11')).toBeVisible()
  })

  it('keeps the name of a deleted product', async () => {
    const adHocProduct = copyAsAdHocProduct(createProduct({ name: 'Old blend' }))
    await renderPlanTab([createPlan({ productId: 'deleted-product', adHocProduct })])

    expect(getButton('Mark done, Old blend')).toBeVisible()
  })

  it('mounts about a screenful of 1,000 plans', async () => {
    await renderPlanTab(Array.from({ length: 1000 }, () => createPlan({ status: 'skipped' })))

    expect(screen.getAllByText('Skipped').length).toBeLessThan(40)
  })
})

describe('Dashboard', () => {
  it('shows the next three open plans, an overdue one first', async () => {
    const dates = ['2027-11-06', '2027-09-18', '2027-09-08', '2027-10-02']
    const skippedPlan = createPlan({ date: '2027-09-12', status: 'skipped' })
    await renderApp({
      records: [...BASE_RECORDS, skippedPlan, ...dates.map((date) => createPlan({ date }))],
    })

    expect(listLabels('button', /^Turf food/)).toEqual([
      'Turf food 24-0-6, Overdue, Sep 8 · 3 days ago, 0.75 lb N, per 1,000',
      'Turf food 24-0-6, Sep 18 · in 7 days, 0.75 lb N, per 1,000',
      'Turf food 24-0-6, Oct 2 · in 3 weeks, 0.75 lb N, per 1,000',
    ])
  })

  it('opens the Plan tab from "See plan"', async () => {
    await renderApp({ records: [...BASE_RECORDS, createPlan()] })

    await pressButton('See plan')

    expect(screen.getByText('Front · 1 upcoming')).toBeVisible()
  })
})
