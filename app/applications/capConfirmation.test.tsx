import { screen } from '@testing-library/react-native'

import {
  openApplicationForm,
  openHistoryEntry,
  readStoredApplications,
  selectProduct,
} from '@/test/applicationForm'
import { createApplication, createCap, createProduct, createProperty } from '@/test/factories'
import { fillField, pickDate, pressButton, renderApp } from '@/test/renderApp'

/** The cap is 30 lb in total, of which the application of May 1 has used 20 lb by default. */
async function renderWithCap(applicationOverrides = {}) {
  const { services } = await renderApp({
    records: [
      createProperty(),
      createProduct(),
      createCap({ capAmount: 30, basis: 'total' }),
      createApplication({ date: '2027-05-01', amount: 20, ...applicationOverrides }),
    ],
  })
  return services
}

async function enterNewAmount(amountText) {
  const services = await renderWithCap()
  await openApplicationForm()
  await selectProduct('Turf food')
  await fillField('Amount used', amountText)
  return services
}

it('shows the season use and the remainder while the amount is typed', async () => {
  await enterNewAmount('6')

  expect(screen.getByText('20 used + 6 now')).toBeVisible()
  expect(screen.getByText('4 lb left')).toBeVisible()
})

it('saves without confirmation at exactly the cap', async () => {
  const services = await enterNewAmount('10')

  await pressButton('Save application')

  expect((await readStoredApplications(services))[1].exceedsCap).toBe(false)
})

it('gives a warning haptic above the cap', async () => {
  const services = await enterNewAmount('11')

  await pressButton('Save application')

  expect(services.haptics.notifyWarning).toHaveBeenCalledTimes(1)
})

it('flags a confirmed application', async () => {
  const services = await enterNewAmount('11')
  await pressButton('Save application')

  await pressButton('Log it anyway')

  expect((await readStoredApplications(services))[1].exceedsCap).toBe(true)
})

it('returns to the form without saving when the confirmation is declined', async () => {
  const services = await enterNewAmount('11')
  await pressButton('Save application')

  await pressButton('Change the amount')

  expect(screen.getByLabelText('Amount used')).toHaveDisplayValue('11')
  expect(await readStoredApplications(services)).toHaveLength(1)
})

it('checks the cap in the season of the date', async () => {
  const services = await enterNewAmount('11')
  await pickDate(services, '2026-12-31')

  await pressButton('Save application')

  expect((await readStoredApplications(services))[0]).toMatchObject({
    amount: 11,
    exceedsCap: false,
  })
})

it('clears the flag when an edit brings the amount within the cap', async () => {
  const services = await renderWithCap({ amount: 35, exceedsCap: true })
  await openHistoryEntry(/^Turf food/)
  await fillField('Amount used', '25')

  await pressButton('Save application')

  expect(await readStoredApplications(services)).toMatchObject([{ amount: 25, exceedsCap: false }])
})

it('keeps the flag without asking again when only the note is edited', async () => {
  const services = await renderWithCap({ amount: 35, exceedsCap: true })
  await openHistoryEntry(/^Turf food/)
  await fillField('Note', 'Windy')

  await pressButton('Save application')

  expect(await readStoredApplications(services)).toMatchObject([
    { note: 'Windy', exceedsCap: true },
  ])
})
