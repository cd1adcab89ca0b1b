import { screen } from '@testing-library/react-native'

import { getOwnedRecords } from '@/domain/queries'
import { createApplicationAtRate } from '@/test/createSeasonSummary'
import { readStoredDatabase } from '@/test/createTestServices'
import {
  createPlan,
  createProduct,
  createProperty,
  createSeasonGoal,
  PROPERTY_ID,
} from '@/test/factories'
import { fillField, pickDate, pressButton, renderApp } from '@/test/renderApp'

async function openPlanner({ goal = 2.25, records = [createProduct()], ...options } = {}) {
  const { services } = await renderApp({
    records: [createProperty(), createSeasonGoal({ nGoalLbPer1k: goal }), ...records],
    ...options,
  })
  await pressButton(/^Nitrogen · /)
  await pressButton('Plan the rest of the season')
  return services
}

async function readStoredPlans({ storage }) {
  const plans = getOwnedRecords(await readStoredDatabase(storage), 'plan', PROPERTY_ID)
  return [...plans].sort((left, right) => left.date.localeCompare(right.date))
}

it('shows the proposal without saving it', async () => {
  const services = await openPlanner()

  expect(screen.getByText('Saturday, Oct 9')).toBeVisible()
  expect(await readStoredPlans(services)).toEqual([])
})

it('saves evenly spaced applications that reach the goal', async () => {
  const services = await openPlanner()
  await pickDate(services, '2027-11-10', 'Last feeding')

  await pressButton('Save 3 plans')

  const planFields = { targetRate: 0.75, rateUnit: 'lb_n', reminder: false }
  expect(await readStoredPlans(services)).toMatchObject([
    { ...planFields, date: '2027-09-11' },
    { ...planFields, date: '2027-10-11' },
    { ...planFields, date: '2027-11-10' },
  ])
})

it('counts what is already planned', async () => {
  await openPlanner({ records: [createProduct(), createPlan({ targetRate: 1.5 })] })

  expect(screen.getByRole('button', { name: 'Save 1 plan' })).toBeVisible()
})

it('proposes the dates of the previous season in January', async () => {
  const previousApplications = ['2027-04-10', '2027-10-20'].map((date) =>
    createApplicationAtRate(1, date),
  )
  const services = await openPlanner({
    goal: 2,
    today: '2028-01-01',
    records: [createProduct(), ...previousApplications],
  })

  await pressButton('Save 2 plans')

  expect((await readStoredPlans(services)).map(({ date }) => date)).toEqual([
    '2028-04-10',
    '2028-10-20',
  ])
})

it('starts four weeks after an application at the end of the previous season', async () => {
  const records = [createProduct(), createApplicationAtRate(1, '2027-12-28')]

  await openPlanner({ today: '2028-01-01', records })

  expect(screen.getByRole('button', { name: 'First feeding, Jan 25' })).toBeVisible()
})

it('creates no duplicates when an interrupted save is repeated', async () => {
  const services = await openPlanner()
  services.storage.remainingWriteCount = 1
  await pressButton('Save 3 plans')
  services.storage.remainingWriteCount = Infinity

  await pressButton('Save 3 plans')

  expect((await readStoredPlans(services)).map(({ targetRate }) => targetRate)).toEqual([
    0.75, 0.75, 0.75,
  ])
})

it.each([
  ['First feeding', '2027-09-10', 'Choose today or a later date.'],
  ['Last feeding', '2028-01-01', 'This season ends on Dec 31.'],
  ['Last feeding', '2027-10-08', 'Too close together. Choose Oct 9 or later.'],
])('rejects a "%s" on %s', async (label, date, expectedMessage) => {
  const services = await openPlanner()
  await pickDate(services, date, label)

  await pressButton('Save 3 plans')

  expect(screen.getByText(expectedMessage)).toBeVisible()
  expect(await readStoredPlans(services)).toEqual([])
})

it('warns about a date close to a planned application', async () => {
  const services = await openPlanner({
    records: [createProduct(), createPlan({ date: '2027-10-02', targetRate: 1.5 })],
  })

  await pickDate(services, '2027-10-09')

  expect(screen.getByText('Close to your Oct 2 feeding')).toBeVisible()
})

it('asks for a fertilizer when there is none', async () => {
  await openPlanner({ records: [] })

  expect(screen.getByText('Add a fertilizer first')).toBeVisible()
})

it('says that the amounts of a liquid need its density', async () => {
  await openPlanner({ records: [createProduct({ form: 'liquid', unit: 'gal' })] })

  expect(screen.getByRole('button', { name: /^Add the density/ })).toBeVisible()
})

describe('late in the season', () => {
  const openLatePlanner = () => openPlanner({ today: '2027-12-20' })

  it('says that the applications do not fit', async () => {
    await openLatePlanner()

    expect(screen.getByText('Not enough season left')).toBeVisible()
  })

  it('asks for a goal once it is removed', async () => {
    await openLatePlanner()
    await pressButton('Edit goal')

    await pressButton('Remove goal')

    expect(screen.getByText('Set a goal first')).toBeVisible()
  })

  it('says that a lowered goal is covered', async () => {
    await openPlanner({ today: '2027-12-20', records: [createProduct(), createPlan()] })
    await pressButton('Edit goal')
    await fillField('Season goal', '0.75')

    await pressButton('Save goal')

    expect(screen.getByText('Your goal is covered')).toBeVisible()
  })
})
