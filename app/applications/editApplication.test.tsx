import { screen } from '@testing-library/react-native'

import { GERMAN_LOCALE, US_LOCALE } from '@/dev/locales'
import { openHistoryEntry, readStoredApplications, selectProduct } from '@/test/applicationForm'
import { createApplication, createProduct, createProperty, createRestock } from '@/test/factories'
import { fillField, pressButton, renderApp } from '@/test/renderApp'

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

it('keeps the stored analysis, lawn area and unit price when the amount changes', async () => {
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
