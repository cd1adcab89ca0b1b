import { screen } from '@testing-library/react-native'

import {
  createApplication,
  createMow,
  createPlan,
  createProduct,
  createProperty,
  createSeasonGoal,
} from '@/test/factories'
import { pressButton, renderApp } from '@/test/renderApp'

const SUMMARY_CARD = { name: /^Nitrogen · / }

function renderDashboard(...records) {
  return renderApp({ records: [createProperty(), createProduct(), ...records] })
}

it.each([
  [4, '3.00 to go'],
  [1, 'Goal met'],
  [0.75, '0.25 over your goal'],
])('with 1 lb N applied and a goal of %d, reads "%s"', async (nGoalLbPer1k, expectedText) => {
  await renderDashboard(createApplication({ nLbPer1k: 1 }), createSeasonGoal({ nGoalLbPer1k }))

  expect(screen.getByRole('button', SUMMARY_CARD)).toHaveTextContent(expectedText, { exact: false })
})

it('offers to set a goal when there is none', async () => {
  await renderDashboard()

  expect(screen.getByRole('button', { name: 'Set a goal' })).toBeVisible()
})

it('shows the total that the open plans reach', async () => {
  await renderDashboard(createApplication({ nLbPer1k: 1 }), createPlan({ targetRate: 0.75 }))

  expect(screen.getByText('Plans take you to 1.75')).toBeVisible()
})

it('says how many applications are not counted', async () => {
  await renderDashboard(createApplication({ form: 'liquid', unit: 'gal' }))

  expect(screen.getByText('1 feeding not counted')).toBeVisible()
})

it('shows a dash and the reason when every application is uncounted', async () => {
  await renderDashboard(createApplication({ form: 'liquid', unit: 'gal' }), createSeasonGoal())

  expect(screen.getByRole('button', SUMMARY_CARD)).toHaveAccessibleName(
    /, – of .*, No total until a density is added$/,
  )
})

it('omits the plan section in a season without entries or plans', async () => {
  await renderDashboard()

  expect(screen.queryByText('Up next')).toBeNull()
})

it('lists a plan in a season without entries', async () => {
  await renderDashboard(createPlan())

  expect(screen.getByText('Up next')).toBeVisible()
})

it('counts only the mows of this season', async () => {
  await renderDashboard(createMow({ date: '2026-12-31' }), createMow(), createMow())

  expect(screen.getByText('2')).toBeVisible()
})

it('lists only the latest application of a product under "Log again"', async () => {
  await renderDashboard(
    createApplication({ date: '2027-05-01' }),
    createApplication({ date: '2027-09-04' }),
  )

  await pressButton('Add entry')

  expect(screen.getByRole('button', { name: /^Turf food/ })).toHaveTextContent(/Sep 4/)
})
