import { screen } from '@testing-library/react-native'

import { GERMAN_LOCALE } from '@/dev/locales'
import { getOwnedRecords } from '@/domain/queries'
import { readStoredDatabase } from '@/test/createTestServices'
import { createMow, createProperty, PROPERTY_ID, TODAY } from '@/test/factories'
import { fillField, openTab, pickDate, pressButton, renderApp } from '@/test/renderApp'

async function openNewMowForm(mows = [], options = {}) {
  const { services } = await renderApp({ records: [createProperty(), ...mows], ...options })
  await pressButton('Add entry')
  await pressButton('Mow')
  return services
}

async function openEditMowForm(mow, options = {}) {
  const { services } = await renderApp({ records: [createProperty(), mow], ...options })
  await openTab('History')
  await pressButton(/^Mow, /)
  return services
}

async function readStoredMows({ storage }) {
  return getOwnedRecords(await readStoredDatabase(storage), 'mow', PROPERTY_ID)
}

it('repeats the height and clippings of the last mow in three taps', async () => {
  const services = await openNewMowForm([
    createMow({ date: '2027-09-09', heightIn: 2.75, clippings: 'bagged', note: 'Wet' }),
    createMow({ date: '2027-09-02', heightIn: 4 }),
  ])

  await pressButton('Save mow')

  expect(await readStoredMows(services)).toContainEqual(
    expect.objectContaining({ date: TODAY, heightIn: 2.75, clippings: 'bagged', note: '' }),
  )
})

it.each(['0.375', '3/8'])('stores a height typed as %s exactly', async (text) => {
  const services = await openNewMowForm()
  await fillField('Height of cut', text)

  await pressButton('Save mow')

  expect(await readStoredMows(services)).toMatchObject([{ heightIn: 0.375 }])
})

it('steps from a typed height', async () => {
  await openNewMowForm()
  await fillField('Height of cut', '2')

  await pressButton('Raise the cut')

  expect(screen.getByLabelText('Height of cut')).toHaveDisplayValue('2.25')
})

it('states the last height once the height differs from it', async () => {
  await openNewMowForm([createMow({ date: '2027-09-09', heightIn: 3.5 })])

  await pressButton('Lower the cut')

  expect(screen.getByText('Your last mow was 3.5 in, Sep 9')).toBeVisible()
})

it('stores a height typed in millimeters in inches', async () => {
  const services = await openNewMowForm([], { locale: GERMAN_LOCALE })
  await fillField('Height of cut', '50,8')

  await pressButton('Save mow')

  expect((await readStoredMows(services))[0].heightIn).toBeCloseTo(2, 9)
})

it('rejects a date more than a year ahead', async () => {
  const services = await openNewMowForm()
  await pickDate(services, '2028-09-12')

  await pressButton('Save mow')

  expect(screen.getByText('Choose a date no more than a year ahead.')).toBeVisible()
})

it('keeps the form open when the write fails', async () => {
  const services = await openNewMowForm()
  await fillField('Height of cut', '2.5')
  services.storage.remainingWriteCount = 0

  await pressButton('Save mow')

  expect(screen.getByText('Not saved')).toBeVisible()
  expect(screen.getByLabelText('Height of cut')).toHaveDisplayValue('2.5')
})

it('replaces the edited mow', async () => {
  const mow = createMow({ date: '2027-09-02' })
  const services = await openEditMowForm(mow)
  await fillField('Height of cut', '2')

  await pressButton('Save mow')

  expect(await readStoredMows(services)).toMatchObject([
    { id: mow.id, date: '2027-09-02', heightIn: 2 },
  ])
})

it('keeps the exact height when a metric form is saved untouched', async () => {
  const services = await openEditMowForm(createMow({ heightIn: 1 / 3 }), { locale: GERMAN_LOCALE })

  await pressButton('Save mow')

  expect(await readStoredMows(services)).toMatchObject([{ heightIn: 1 / 3 }])
})

it('deletes the edited mow', async () => {
  const services = await openEditMowForm(createMow())

  await pressButton('Delete mow')

  expect(await readStoredMows(services)).toEqual([])
})

it('restores a deleted mow on undo', async () => {
  const mow = createMow()
  const services = await openEditMowForm(mow)
  await pressButton('Delete mow')

  await pressButton('Undo')

  expect(await readStoredMows(services)).toMatchObject([{ id: mow.id, heightIn: 3.5 }])
})
