import { screen } from '@testing-library/react-native'

import { GERMAN_LOCALE } from '@/dev/locales'
import { createApplicationAtRate, createUncountedApplication } from '@/test/createSeasonSummary'
import { createApplication, createMow, createSeasonGoal } from '@/test/factories'
import { pressButton, selectOption } from '@/test/renderApp'
import { renderNitrogenScreen } from '@/test/renderNitrogenScreen'

const TWO_SEASONS = [
  createSeasonGoal({ effectiveDate: '2026-01-01', nGoalLbPer1k: 3 }),
  createSeasonGoal({ effectiveDate: '2027-01-01', nGoalLbPer1k: 4 }),
  createApplicationAtRate(1, '2026-04-01'),
  createApplicationAtRate(2.5, '2026-10-01'),
  createApplicationAtRate(1.5, '2027-04-01'),
]

describe('seasons', () => {
  it('offers each season that has an entry', async () => {
    await renderNitrogenScreen([createMow({ date: '2024-06-01' }), ...TWO_SEASONS])

    expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
      '2027',
      '2026',
      '2024',
    ])
  })

  it('shows a finished season against the goal that it had', async () => {
    await renderNitrogenScreen(TWO_SEASONS)

    await selectOption('2026')

    expect(screen.getByText('3.50 of 3.00 lb N / 1,000 sq ft')).toBeVisible()
  })

  it('shows the difference from the same date a year ago', async () => {
    await renderNitrogenScreen(TWO_SEASONS)

    expect(screen.getByText('+0.50 vs. a year ago')).toBeVisible()
  })

  it('separates the total so far from applications dated after today', async () => {
    await renderNitrogenScreen([...TWO_SEASONS, createApplicationAtRate(1, '2027-11-01')])

    expect(screen.getByText('lb N / 1,000 sq ft in 2027 · 1.50 so far')).toBeVisible()
  })

  it('shows no difference from a year ago while the total is unknown', async () => {
    await renderNitrogenScreen([
      createApplicationAtRate(1, '2026-04-01'),
      createUncountedApplication(),
    ])

    expect(screen.queryByText(/a year ago/)).toBeNull()
  })

  it('compares every season with its own goal', async () => {
    await renderNitrogenScreen(TWO_SEASONS)

    expect(screen.getByLabelText('2027, 1.50, of 4.00, 2.50 to go')).toBeVisible()
    expect(screen.getByLabelText('2026, 3.50, of 3.00, 0.50 over your goal')).toBeVisible()
  })

  it('opens the entry form from an empty season', async () => {
    await renderNitrogenScreen([])

    await pressButton('Log a feeding')

    expect(screen.getByRole('button', { name: 'Save application' })).toBeVisible()
  })
})

describe('figures', () => {
  const application = createApplication({ amount: 10, slowReleasePct: 45, cost: 6 })

  it.each([
    'Phosphate, 0.00, lb / 1,000',
    'Potash, 0.12, lb / 1,000',
    'Slow release, 45%, of the N',
    'Total N, 2.4, lb applied',
    'Cost of N, $2.50, per lb N',
    'Fertilizer cost, $6.00, for 1 feeding',
  ])('shows "%s"', async (label) => {
    await renderNitrogenScreen([application])

    expect(screen.getByLabelText(label)).toBeVisible()
  })

  it('shows the cost of nitrogen per kg in metric', async () => {
    await renderNitrogenScreen([application], { locale: GERMAN_LOCALE })

    expect(screen.getByLabelText(/^Cost of N, 5,51\s€, per kg N$/)).toBeVisible()
  })

  it('says why a figure cannot be computed', async () => {
    await renderNitrogenScreen([createApplication({ cost: null })])

    expect(screen.getByLabelText('Fertilizer cost, Needs a price')).toBeVisible()
  })

  it('says what a partial figure leaves out', async () => {
    await renderNitrogenScreen([application, createUncountedApplication()])

    expect(
      screen.getByText('Potash, Total N: leaves out 1 feeding without a density.'),
    ).toBeVisible()
  })

  it('shows no total while every application is uncounted', async () => {
    await renderNitrogenScreen([createUncountedApplication()])

    expect(screen.getByText('No total until a density is added')).toBeVisible()
  })

  it('shows nitrogen by month', async () => {
    await renderNitrogenScreen([application, createApplicationAtRate(1, '2027-04-01')])

    expect(screen.getByLabelText('Nitrogen by month: Apr 1.00, Sep 0.48')).toBeVisible()
  })

  it('shows nitrogen by product', async () => {
    const urea = createApplicationAtRate(1.44, '2027-04-01', {
      productId: 'urea',
      productName: 'Urea',
    })

    await renderNitrogenScreen([application, urea])

    expect(screen.getByLabelText('Urea, 1.44, 75% of the season, 1 feeding')).toBeVisible()
  })
})

describe('applications', () => {
  const ROW_LABEL = /^Turf food 24-0-6, Sep 11/
  const application = createApplication({ amount: 10.4 })

  it('shows both rates of a partial-area application', async () => {
    await renderNitrogenScreen([createApplication({ amount: 10, areaSqFt: 2500 })])

    expect(screen.getByRole('button', { name: ROW_LABEL })).toHaveTextContent(
      /0\.96 on 2,500 sq ft.*\+0\.48/,
    )
  })

  it('shows the arithmetic of an application', async () => {
    await renderNitrogenScreen([application])

    await pressButton(ROW_LABEL)

    expect(screen.getByText('10.4 lb × 24% ÷ 5 thousand sq ft = 0.50')).toBeVisible()
  })

  it('opens an application for editing', async () => {
    await renderNitrogenScreen([application])
    await pressButton(ROW_LABEL)

    await pressButton('Edit feeding')

    expect(screen.getByLabelText('Amount used')).toHaveDisplayValue('10.4')
  })

  it('deletes an application', async () => {
    await renderNitrogenScreen([application])
    await pressButton(ROW_LABEL)

    await pressButton('Delete feeding')

    expect(screen.getByText('No feedings yet this season')).toBeVisible()
  })

  it('restores a deleted application on undo', async () => {
    await renderNitrogenScreen([application])
    await pressButton(ROW_LABEL)
    await pressButton('Delete feeding')

    await pressButton('Undo')

    expect(screen.getByRole('button', { name: ROW_LABEL })).toBeVisible()
  })

  it('lists 6 of 60 applications until all are requested', async () => {
    await renderNitrogenScreen(Array.from({ length: 60 }, () => createApplication()))
    expect(screen.getAllByLabelText(ROW_LABEL)).toHaveLength(6)

    await pressButton('Show all 60')

    expect(screen.getAllByLabelText(ROW_LABEL)).toHaveLength(60)
  })
})
