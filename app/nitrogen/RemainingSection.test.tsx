import { screen } from '@testing-library/react-native'

import { createApplicationAtRate, createUncountedApplication } from '@/test/createSeasonSummary'
import { createPlan, createProduct, createRestock, createSeasonGoal } from '@/test/factories'
import { pressButton, selectOption } from '@/test/renderApp'
import { renderNitrogenScreen } from '@/test/renderNitrogenScreen'

/** 60 lb of the product are used; the remaining 1.00 lb N takes another 20 lb. */
const UNDER_GOAL = [
  createSeasonGoal({ nGoalLbPer1k: 4 }),
  createProduct({ nPct: 25 }),
  createApplicationAtRate(3, '2027-04-01'),
]
const AMMONIUM_SULFATE = createProduct({ id: 'product-2', name: 'Ammonium sulfate', nPct: 20 })

describe('amount left to apply', () => {
  it('starts with the fertilizer that was used last', async () => {
    await renderNitrogenScreen([...UNDER_GOAL, AMMONIUM_SULFATE])

    expect(screen.getByText('20 lb')).toBeVisible()
  })

  it('follows the chosen fertilizer', async () => {
    await renderNitrogenScreen([...UNDER_GOAL, AMMONIUM_SULFATE])

    await pressButton('Fertilizer, Turf food 24-0-6')
    await selectOption(/^Ammonium sulfate/)

    expect(screen.getByText('25 lb')).toBeVisible()
  })

  it.each([
    [80, 'In stock'],
    [75, '5 lb short'],
    [50, '20 lb short'],
  ])('after buying %d lb, says "%s"', async (quantity, expectedText) => {
    await renderNitrogenScreen([...UNDER_GOAL, createRestock({ quantity })])

    expect(screen.getByText(expectedText)).toBeVisible()
  })

  it('says that uncounted applications can lower it', async () => {
    await renderNitrogenScreen([
      ...UNDER_GOAL,
      createUncountedApplication({ productId: null, adHocName: 'Kelp' }),
    ])

    expect(screen.getByText('1 feeding not counted, so you may need less.')).toBeVisible()
  })

  it('says that it includes the planned nitrogen', async () => {
    await renderNitrogenScreen([...UNDER_GOAL, createPlan({ targetRate: 0.75 })])

    expect(screen.getByText('Plans cover 0.75 of the 1.00 left.')).toBeVisible()
  })

  it('asks for the density of a liquid fertilizer', async () => {
    await renderNitrogenScreen([createSeasonGoal(), createProduct({ form: 'liquid', unit: 'gal' })])

    expect(screen.getByRole('button', { name: /^Add the density/ })).toBeVisible()
  })

  it('asks for a fertilizer when the inventory has only a herbicide with nitrogen', async () => {
    await renderNitrogenScreen([createSeasonGoal(), createProduct({ kind: 'herbicide' })])

    expect(screen.getByText(/^Add a fertilizer with nitrogen/)).toBeVisible()
  })

  it.each([
    [1, 'Goal met'],
    [1.5, '0.50 over your goal'],
  ])('after another %d lb N, is replaced by "%s"', async (nLbPer1k, expectedText) => {
    await renderNitrogenScreen([...UNDER_GOAL, createApplicationAtRate(nLbPer1k, '2027-05-01')])

    expect(screen.getByText(expectedText)).toBeVisible()
    expect(screen.queryByText('Left to apply')).toBeNull()
  })
})

describe('plans', () => {
  it.each([
    [0.5, 'Plans end 0.50 short'],
    [0.8, 'On track for your goal'],
    [1.5, 'Plans end 0.50 over'],
  ])('with %d lb N planned, says "%s"', async (targetRate, expectedText) => {
    await renderNitrogenScreen([...UNDER_GOAL, createPlan({ targetRate })])

    expect(screen.getByText(expectedText)).toBeVisible()
  })

  it('warns about a plan after the goal is met', async () => {
    const lastApplication = createApplicationAtRate(1, '2027-05-01')

    await renderNitrogenScreen([...UNDER_GOAL, lastApplication, createPlan({ targetRate: 0.1 })])

    expect(screen.getByText('Plans end 0.10 over')).toBeVisible()
  })

  it('opens the Plan tab', async () => {
    await renderNitrogenScreen([...UNDER_GOAL, createPlan()])

    await pressButton('See plan')

    expect(screen.getByRole('tab', { name: 'Plan' })).toBeSelected()
  })

  it('opens the season planner with the chosen fertilizer', async () => {
    await renderNitrogenScreen([...UNDER_GOAL, AMMONIUM_SULFATE])
    await pressButton('Fertilizer, Turf food 24-0-6')
    await selectOption(/^Ammonium sulfate/)

    await pressButton('Plan the rest of the season')

    expect(screen.getByRole('button', { name: 'Close' })).toBeVisible()
    expect(screen.getByRole('button', { name: /^\w+, Ammonium sulfate$/ })).toBeVisible()
  })
})

it.each(['Set a goal', 'Nitrogen goal'])('opens the goal form from "%s"', async (label) => {
  await renderNitrogenScreen([])

  await pressButton(label)

  expect(screen.getByLabelText('Season goal')).toBeVisible()
})
