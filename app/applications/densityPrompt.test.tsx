import { screen } from '@testing-library/react-native'

import { findRecord } from '@/domain/queries'
import {
  openApplicationForm,
  readStoredApplications,
  selectProduct,
  selectUnit,
} from '@/test/applicationForm'
import { readStoredDatabase } from '@/test/createTestServices'
import { createApplication, createProduct, createProperty, PRODUCT_ID } from '@/test/factories'
import { fillField, pressButton, renderApp, selectOption } from '@/test/renderApp'

const LIQUID = { form: 'liquid', unit: 'gal', nPct: 20 }

async function enterOneGallon({ productOverrides = {}, applications = [] } = {}) {
  const product = createProduct({ ...LIQUID, name: 'Liquid feed', ...productOverrides })
  const { services } = await renderApp({ records: [createProperty(), product, ...applications] })
  await openApplicationForm()
  await selectProduct('Liquid feed')
  await fillField('Amount used', '1')
  return services
}

it('saves a null rate when the density stays blank', async () => {
  const services = await enterOneGallon()

  await pressButton('Save application')

  expect(await readStoredApplications(services)).toMatchObject([{ nLbPer1k: null }])
})

it('stores the entered density on the product', async () => {
  const services = await enterOneGallon()
  await fillField('Density', '10')

  await pressButton('Save application')

  const database = await readStoredDatabase(services.storage)
  expect(findRecord(database, 'product', PRODUCT_ID).densityLbPerGal).toBe(10)
})

it('previews and stores the rates of earlier uncounted applications', async () => {
  const services = await enterOneGallon({
    applications: [createApplication({ ...LIQUID, date: '2027-06-01', amount: 2 })],
  })

  await fillField('Density', '10')
  expect(screen.getByText('Season 0.00 to 1.20')).toBeVisible()
  await pressButton('Save application')

  expect(await readStoredApplications(services)).toMatchObject([
    { nLbPer1k: expect.closeTo(0.8) },
    { nLbPer1k: expect.closeTo(0.4) },
  ])
})

it.each([
  ['has a density', { densityLbPerGal: 10 }],
  ['has no nitrogen', { nPct: 0 }],
])('is absent when the product %s', async (_, productOverrides) => {
  await enterOneGallon({ productOverrides })

  expect(screen.queryByLabelText('Density')).toBeNull()
})

it('keeps the nitrogen card while the density is incomplete', async () => {
  await enterOneGallon()

  await fillField('Density', '1')

  expect(screen.getByText('This feeding')).toBeVisible()
})

it('offers only volume units without a density', async () => {
  await enterOneGallon()

  await pressButton('Unit, gal')

  expect(screen.getAllByRole('radio', { name: /, Volume$/ })).toHaveLength(4)
  expect(screen.queryByRole('radio', { name: /, Weight$/ })).toBeNull()
})

it('offers weight units once a density is entered', async () => {
  await enterOneGallon()
  await fillField('Density', '10')

  await selectUnit('lb')

  expect(screen.getByText('Season 0.00 to 0.040')).toBeVisible()
})

it('shows the target N error until a density is entered', async () => {
  await enterOneGallon()
  await selectOption('Target N')
  await fillField('Target nitrogen', '0.5')
  await pressButton('Save application')
  expect(screen.getByText(/^A target N needs the density/)).toBeVisible()

  await fillField('Density', '10')

  expect(screen.queryByText(/^A target N needs the density/)).toBeNull()
})
