import { screen } from '@testing-library/react-native'

import { GERMAN_LOCALE } from '@/dev/locales'
import { getSeasonGoal } from '@/domain/goals'
import { getOwnedRecords } from '@/domain/queries'
import { getSeasonWindowForYear } from '@/domain/season'
import { readStoredDatabase } from '@/test/createTestServices'
import { createApplication, createProperty, createSeasonGoal, PROPERTY_ID } from '@/test/factories'
import { fillField, pressButton, renderApp } from '@/test/renderApp'

async function openGoalForm(records, options = {}) {
  const { services } = await renderApp({ records, ...options })
  await pressButton('Manage')
  await pressButton(/^(Edit goal|Set a goal)$/)
  return services
}

async function saveGoal(text) {
  await fillField('Season goal', text)
  await pressButton('Save goal')
}

async function readStoredGoal({ storage }, year = 2027) {
  const goals = getOwnedRecords(await readStoredDatabase(storage), 'seasonGoal', PROPERTY_ID)
  return getSeasonGoal(goals, getSeasonWindowForYear(year, 1))
}

it('shows progress against a goal that was just set', async () => {
  await openGoalForm([createProperty(), createApplication({ amount: 10 })])

  await saveGoal('4')

  expect(screen.getByText('0.48 applied · 3.52 to go')).toBeVisible()
})

it('shows the published range with its source and a note on regions', async () => {
  await openGoalForm([createProperty({ grassType: 'Tall fescue' })])

  expect(screen.getByText('2–4')).toBeVisible()
  expect(screen.getByText('Source: University of Illinois')).toBeVisible()
  expect(screen.getByText(/^Advice varies by region/)).toBeVisible()
})

it('does not use the published range as a default', async () => {
  await openGoalForm([createProperty({ grassType: 'Tall fescue' })])

  await pressButton('Save goal')

  expect(screen.getByText('Enter your goal for the season.')).toBeVisible()
})

it('leads to the property form when the grass type is unknown', async () => {
  await openGoalForm([createProperty()])

  await pressButton('Choose grass type')

  expect(screen.getByRole('heading', { name: 'Edit lawn' })).toBeVisible()
})

it('stores a metric goal in lb per 1,000 sq ft', async () => {
  const services = await openGoalForm([createProperty()], { locale: GERMAN_LOCALE })

  await saveGoal('7,3')

  expect(await readStoredGoal(services)).toBeCloseTo(1.495158, 5)
})

it('keeps the goal of a finished season', async () => {
  const services = await openGoalForm([
    createProperty(),
    createSeasonGoal({ effectiveDate: '2026-03-01', nGoalLbPer1k: 3 }),
  ])

  await saveGoal('5')

  expect(await readStoredGoal(services, 2026)).toBe(3)
})

it('overrides a goal that a fast clock dated later in the season', async () => {
  const services = await openGoalForm([
    createProperty(),
    createSeasonGoal({ effectiveDate: '2027-11-20', updatedAt: '2027-11-20T12:00:00.000Z' }),
  ])

  await saveGoal('2.5')

  expect(await readStoredGoal(services)).toBe(2.5)
})

it('removes the goal', async () => {
  await openGoalForm([createProperty(), createSeasonGoal()])

  await pressButton('Remove goal')

  expect(screen.getByText('No goal yet')).toBeVisible()
})

it('restores a removed goal on undo', async () => {
  const services = await openGoalForm([createProperty(), createSeasonGoal({ nGoalLbPer1k: 4 })])
  await pressButton('Remove goal')

  await pressButton('Undo')

  expect(await readStoredGoal(services)).toBe(4)
})
