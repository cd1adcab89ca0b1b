import { screen } from '@testing-library/react-native'

import { GERMAN_LOCALE } from '@/dev/locales'
import { getOwnedRecords, getProperties } from '@/domain/queries'
import { readStoredDatabase } from '@/test/createTestServices'
import { createApplication, createMow, createProperty, PROPERTY_ID } from '@/test/factories'
import { fillField, pressButton, renderApp, selectOption } from '@/test/renderApp'

const SIDE_PROPERTY = createProperty({ id: 'property-2', name: 'Side', areaSqFt: 2000 })

async function openEditForm() {
  await pressButton('Front, switch lawn')
  await pressButton('Edit Front')
}

it('lists each property with its season total', async () => {
  await renderApp({ records: [createProperty(), SIDE_PROPERTY, createApplication({ amount: 10 })] })

  await pressButton('Front, switch lawn')

  expect(
    screen.getByRole('radio', { name: 'Front, 5,000 sq ft, 0.48, lb N / 1,000' }),
  ).toBeChecked()
  expect(
    screen.getByRole('radio', { name: 'Side, 2,000 sq ft, 0.00, lb N / 1,000' }),
  ).not.toBeChecked()
})

it('remembers the selected property after a restart', async () => {
  const { services, view } = await renderApp({ records: [createProperty(), SIDE_PROPERTY] })
  await pressButton('Front, switch lawn')
  await selectOption(/^Side/)

  view.unmount()
  await renderApp({ storage: services.storage })

  expect(screen.getByRole('button', { name: 'Side, switch lawn' })).toBeVisible()
})

it('filters a long list of properties by name', async () => {
  const clientProperties = Array.from({ length: 7 }, (_, index) =>
    createProperty({ id: `client-${index}`, name: `Client ${index}` }),
  )
  await renderApp({ records: [SIDE_PROPERTY, ...clientProperties] })
  await pressButton(/switch lawn$/)

  await fillField('Search lawns', 'sid')

  expect(screen.getByRole('radio')).toHaveAccessibleName(/^Side/)
})

it('selects a property that was just added', async () => {
  await renderApp({ records: [createProperty()] })
  await pressButton('Front, switch lawn')
  await pressButton('Add a lawn')

  await fillField('Lawn name', 'Orchard')
  await fillField('Lawn area', '1/4')
  await pressButton('Area unit, sq ft')
  await selectOption('acres')
  await pressButton('Add lawn')

  expect(screen.getByRole('button', { name: 'Orchard, switch lawn' })).toHaveTextContent(
    /10,890 sq ft/,
  )
})

it('states the record count before deleting a property', async () => {
  await renderApp({ records: [createProperty(), createMow(), createApplication()] })
  await openEditForm()

  await pressButton('Delete lawn')

  expect(screen.getByText(/^2 records will be deleted with it/)).toBeVisible()
})

it('returns to first run when the last property is deleted', async () => {
  await renderApp({ records: [createProperty(), createMow()] })
  await openEditForm()

  await pressButton('Delete lawn')
  await pressButton('Delete lawn')

  expect(screen.getByText('Add your first lawn')).toBeVisible()
})

it.each([
  ['Correct the entries', 0.6],
  ['Keep them as they are', 0.48],
])('after an area change, "%s" leaves the entry at %d lb N', async (buttonLabel, expectedRate) => {
  const { services } = await renderApp({
    records: [createProperty(), createApplication({ amount: 10 })],
  })
  await openEditForm()
  await fillField('Lawn area', '4000')

  await pressButton('Save lawn')
  await pressButton(buttonLabel)

  const [application] = getOwnedRecords(
    await readStoredDatabase(services.storage),
    'application',
    PROPERTY_ID,
  )
  expect(application.nLbPer1k).toBeCloseTo(expectedRate)
})

it('keeps the exact area when a metric form is saved untouched', async () => {
  const { services } = await renderApp({ records: [createProperty()], locale: GERMAN_LOCALE })
  await openEditForm()

  await pressButton('Save lawn')

  expect(getProperties(await readStoredDatabase(services.storage))[0].areaSqFt).toBe(5000)
})

it('asks before closing a form with edits', async () => {
  await renderApp({ records: [createProperty()] })
  await openEditForm()
  await fillField('Lawn name', 'Front yard')

  await pressButton('Close')
  await pressButton('Keep editing')

  expect(screen.getByLabelText('Lawn name')).toHaveDisplayValue('Front yard')
})
