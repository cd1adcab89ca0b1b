import { screen } from '@testing-library/react-native'

import { GERMAN_LOCALE } from '@/dev/locales'
import { getOwnedRecords } from '@/domain/queries'
import { copyAsAdHocProduct } from '@/domain/records'
import { readStoredDatabase } from '@/test/createTestServices'
import {
  createApplication,
  createCap,
  createPlan,
  createProduct,
  createProperty,
  createRestock,
  createSeasonGoal,
  PROPERTY_ID,
} from '@/test/factories'
import { openTab, pressButton, renderApp, selectOption } from '@/test/renderApp'

const BASE_RECORDS = [createProperty(), createProduct(), createRestock()]

async function renderPlanTab(records = [], options = {}) {
  const result = await renderApp({ records: [...BASE_RECORDS, ...records], ...options })
  await openTab('Plan')
  return result
}

const getButton = (name) => screen.getByRole('button', { name })
const listLabels = (role, name) =>
  screen.getAllByRole(role, { name }).map(({ props }) => props.accessibilityLabel ?? props.children)
const openPlanSheet = () => pressButton(/^Turf food 24-0-6, /)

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

    expect(screen.getByText('Takes the season to 4 lb per 1,000. The cap is 3 lb.')).toBeVisible()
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

describe('actions', () => {
  it('skips a plan', async () => {
    await renderPlanTab([createPlan()])
    await openPlanSheet()

    await pressButton('Skip')

    expect(getButton(/^Turf food 24-0-6, Skipped/)).toBeVisible()
  })

  it('reopens a skipped plan', async () => {
    await renderPlanTab([createPlan({ status: 'skipped' })])
    await openPlanSheet()

    await pressButton('Reopen plan')

    expect(getButton(/^Mark done/)).toBeVisible()
  })

  it('restores a deleted plan with Undo', async () => {
    await renderPlanTab([createPlan()])
    await openPlanSheet()
    await pressButton('Delete')
    expect(screen.getByText('Nothing planned')).toBeVisible()

    await pressButton('Undo')

    expect(getButton(/^Mark done/)).toBeVisible()
  })

  it('reports a skip that was not saved', async () => {
    const { services } = await renderPlanTab([createPlan({ date: '2027-09-01' })])
    services.storage.remainingWriteCount = 0

    await pressButton('Skip, Turf food 24-0-6')

    expect(screen.getByText(/^That change wasn’t saved/)).toBeVisible()
  })

  it('saves one record for "Mark done", with an id derived from the plan', async () => {
    const plan = createPlan({
      id: 'plan-1',
      areaSqFt: 2000,
      targetRate: 3,
      rateUnit: 'lb',
      carrierGalPer1k: 2,
      note: 'Edges',
    })
    const { services } = await renderPlanTab([plan])

    await pressButton(/^Mark done/)
    await pressButton('Save application')

    const database = await readStoredDatabase(services.storage)
    expect(getOwnedRecords(database, 'plan', PROPERTY_ID)).toEqual([plan])
    expect(getOwnedRecords(database, 'application', PROPERTY_ID)).toMatchObject([
      {
        id: 'plan-1:done',
        date: '2027-09-11',
        areaSqFt: 2000,
        amount: 6,
        carrierGalPer1k: 2,
        note: 'Edges',
      },
    ])
  })

  it('keeps the plan open when the application form is closed unsaved', async () => {
    await renderPlanTab([createPlan()])
    await pressButton(/^Mark done/)

    await pressButton('Close')

    expect(getButton(/^Mark done/)).toBeVisible()
  })

  it('reopens a done plan when its application is deleted', async () => {
    await renderPlanTab([createPlan({ id: 'plan-1' }), createApplication({ id: 'plan-1:done' })])
    await openPlanSheet()
    await pressButton('See the entry')

    await pressButton('Delete application')

    expect(getButton(/^Mark done/)).toBeVisible()
  })
})

describe('month', () => {
  async function renderMonth(records, options) {
    await renderPlanTab(records, options)
    await selectOption('Month')
  }

  it('shows the plans of the selected day', async () => {
    await renderMonth([createPlan({ date: '2027-09-18' })])

    await selectOption('Saturday, Sep 18, 1 plan')

    expect(getButton('Mark done, Turf food 24-0-6')).toBeVisible()
  })

  it('selects the first planned day of the next month', async () => {
    await renderMonth([createPlan({ date: '2027-10-02' })])

    await pressButton('Next month')

    expect(screen.getByRole('radio', { name: 'Saturday, Oct 2, 1 plan' })).toBeChecked()
  })

  it('returns to today from another month', async () => {
    await renderMonth([])
    await pressButton('Previous month')

    await pressButton('Today')

    expect(screen.getByRole('radio', { name: 'Saturday, Sep 11, today' })).toBeChecked()
  })

  it('starts a new plan on the selected day', async () => {
    await renderMonth([])
    await selectOption('Monday, Sep 20')

    await pressButton(/^Nothing planned/)

    expect(getButton('Date, Sep 20')).toBeVisible()
  })

  it('starts the week on the first weekday of the locale', async () => {
    await renderMonth([], { locale: GERMAN_LOCALE })

    const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true })

    expect(initials.map(({ props }) => props.children).join('')).toBe('MTWTFSS')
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
