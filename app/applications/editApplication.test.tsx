import { screen } from '@testing-library/react-native'

import { GERMAN_LOCALE, US_LOCALE } from '@/dev/locales'
import { getOwnedRecords } from '@/domain/queries'
import { openHistoryEntry, readStoredApplications, selectProduct } from '@/test/applicationForm'
import { readStoredDatabase } from '@/test/createTestServices'
import { createApplication, createProduct, createProperty, createRestock } from '@/test/factories'
import { fillField, openTab, pressButton, renderApp } from '@/test/renderApp'

const APPLICATION = createApplication({ amount: 10.4, areaSqFt: 3700, cost: 5.2 })

async function openEditForm(records, options = {}) {
  const { services } = await renderApp({ records, ...options })
  await openHistoryEntry(/^Turf food/)
  return services
}

it.each([
  ['US', US_LOCALE],
  ['metric', GERMAN_LOCALE],
])('changes no value in an untouched %s save with a deleted product', async (_, locale) => {
  const application = { ...APPLICATION, quantityMode: 'targetN' }
  const services = await openEditForm(
    [createProperty(), createProduct({ deleted: true }), application],
    { locale },
  )

  await pressButton('Save application')

  expect(services.haptics.notifySuccess).toHaveBeenCalled()
  expect(await readStoredApplications(services)).toEqual([
    { ...application, updatedAt: expect.any(String) },
  ])
})

it('keeps the stored analysis, property area and unit price when the amount changes', async () => {
  const services = await openEditForm([
    createProperty({ areaSqFt: 8000 }),
    createProduct({ nPct: 30 }),
    createRestock({ totalCost: 100 }),
    APPLICATION,
  ])
  await fillField('Amount used', '20.8')

  await pressButton('Save application')

  expect(await readStoredApplications(services)).toMatchObject([
    { amount: 20.8, nPct: 24, propertyAreaSqFt: 5000, cost: 10.4 },
  ])
})

it('restores the stored analysis when the original product is chosen again', async () => {
  const urea = createProduct({ id: 'product-2', name: 'Urea', nPct: 46 })
  const services = await openEditForm([
    createProperty(),
    createProduct({ nPct: 30 }),
    urea,
    APPLICATION,
  ])
  await selectProduct('Urea')

  await selectProduct('Turf food')
  await pressButton('Save application')

  expect(await readStoredApplications(services)).toMatchObject([{ nPct: 24, cost: 5.2 }])
})

it('shows the cost of an ad hoc product at its unit price when the amount changes', async () => {
  const adHocFields = { productId: null, productName: null, adHocName: 'Turf food sample' }
  await openEditForm([createProperty(), { ...APPLICATION, ...adHocFields }])

  await fillField('Amount used', '20.8')

  expect(screen.getByLabelText('Cost of what you used')).toHaveDisplayValue('10.4')
})

it('restores a deleted application on undo', async () => {
  const services = await openEditForm([createProperty(), createProduct(), APPLICATION])
  await pressButton('Delete application')
  expect(await readStoredApplications(services)).toEqual([])

  await pressButton('Undo')

  expect(await readStoredApplications(services)).toEqual([
    { ...APPLICATION, updatedAt: expect.any(String) },
  ])
})

it('says that the stored analysis applies after the product’s analysis changed', async () => {
  await openEditForm([createProperty(), createProduct({ nPct: 30 }), APPLICATION])

  expect(screen.getByText(/^This entry keeps the 24-0-6 it was logged with/)).toBeVisible()
})

it('says that the product was deleted', async () => {
  await openEditForm([createProperty(), createProduct({ deleted: true }), APPLICATION])

  expect(screen.getByText(/^No longer in your inventory/)).toBeVisible()
})

describe('an application on a property that is not selected', () => {
  const application = createApplication({ propertyId: 'property-2' })

  async function openFromProduct() {
    const { services } = await renderApp({
      records: [
        createProperty(),
        createProperty({ id: 'property-2', name: 'Side' }),
        createProduct(),
        createApplication({ amount: 25 }),
        application,
      ],
    })
    await openTab('Inventory')
    await pressButton(/^Turf food/)
    await pressButton(/^Side, /)
    return services
  }

  it('previews the season of its own property', async () => {
    await openFromProduct()

    expect(screen.getByText('Season 0.00 to 0.48')).toBeVisible()
  })

  it('stays on its own property after an edit', async () => {
    const { storage } = await openFromProduct()
    await fillField('Amount used', '12')

    await pressButton('Save application')

    const database = await readStoredDatabase(storage)
    expect(getOwnedRecords(database, 'application', 'property-2')).toMatchObject([{ amount: 12 }])
  })
})
