import { screen } from '@testing-library/react-native'

import { getOwnedRecords } from '@/domain/queries'
import { readStoredApplications } from '@/test/applicationForm'
import { readStoredDatabase } from '@/test/createTestServices'
import { createApplication, createPlan, PROPERTY_ID } from '@/test/factories'
import { fillField, pressButton } from '@/test/renderApp'
import { getButton, openPlanSheet, renderPlanTab } from '@/test/renderPlanTab'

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

it('stores a new application when a reopened plan is marked done again', async () => {
  const { services } = await renderPlanTab([
    createPlan({ id: 'plan-1' }),
    createApplication({ id: 'plan-1:done', note: 'First', exceedsCap: true }),
  ])
  await openPlanSheet()
  await pressButton('See the entry')
  await pressButton('Delete application')
  await pressButton(/^Mark done/)
  await fillField('Target nitrogen', '0.96')

  await pressButton('Save application')

  expect(await readStoredApplications(services)).toMatchObject([
    { id: 'plan-1:done', amount: expect.closeTo(20), note: '', exceedsCap: false },
  ])
})
