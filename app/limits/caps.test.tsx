import { screen } from '@testing-library/react-native'

import { GERMAN_LOCALE } from '@/dev/locales'
import { getOwnedRecords } from '@/domain/queries'
import { readStoredDatabase } from '@/test/createTestServices'
import {
  createApplication,
  createCap,
  createProduct,
  createProperty,
  PROPERTY_ID,
} from '@/test/factories'
import { fillField, pressButton, renderApp, selectOption } from '@/test/renderApp'

const LIQUID = { form: 'liquid', unit: 'fl_oz', nPct: 0, kPct: 0 }
const BASE_RECORDS = [createProperty(), createProduct({ ...LIQUID, name: 'T-Nex', kind: 'pgr' })]
const CAP = createCap({ capAmount: 2, unit: 'fl_oz' })

function createPgrUse(ratePer1k, overrides = {}) {
  const application = { ...LIQUID, type: 'pgr', productName: 'T-Nex', amount: ratePer1k * 5 }
  return createApplication({ ...application, ...overrides })
}

async function renderWithRecords(records, options = {}) {
  return (await renderApp({ records: [...BASE_RECORDS, ...records], ...options })).services
}

async function openNewCapForm() {
  await pressButton('Manage')
  await pressButton('Add cap')
}

async function openEditCapForm() {
  await pressButton('Manage')
  await pressButton(/^T-Nex, /)
  await pressButton('Edit cap')
}

async function fillCap(amountText) {
  await pressButton(/^Product, /)
  await selectOption(/^T-Nex/)
  await fillField('Most per season', amountText)
}

async function readStoredCaps({ storage }) {
  return getOwnedRecords(await readStoredDatabase(storage), 'cap', PROPERTY_ID)
}

describe('Dashboard', () => {
  it.each([
    [1.59, 'Within your caps, Closest: T-Nex, at 79%'],
    [1.8, 'T-Nex is at 90% of its cap, 0.2 fl oz per 1,000 left this season'],
    [2, 'T-Nex is at 100% of its cap, None left this season'],
    [2.3, 'T-Nex is over its cap, Over by 0.3 fl oz per 1,000 this season'],
  ])('describes a use of %d against a cap of 2', async (ratePer1k, expectedLabel) => {
    await renderWithRecords([CAP, createPgrUse(ratePer1k)])

    expect(screen.getByRole('button', { name: expectedLabel })).toBeVisible()
  })

  it('leads to the cap form when there is no cap', async () => {
    await renderWithRecords([])

    await pressButton(/^Cap a product/)

    expect(screen.getByRole('heading', { name: 'New cap' })).toBeVisible()
  })

  it('lists the entries behind a warning with what each added', async () => {
    await renderWithRecords([CAP, createPgrUse(1.8, { amount: 0.9, areaSqFt: 500 })])

    await pressButton(/^T-Nex is at/)

    expect(
      screen.getByRole('button', { name: 'Sep 11, 0.9 fl oz on 500 sq ft, +1.8, fl oz per 1,000' }),
    ).toBeVisible()
  })
})

it('leads from an unused cap to an entry of its product', async () => {
  await renderWithRecords([CAP])
  await pressButton('Manage')
  await pressButton(/^T-Nex, /)

  await pressButton('Log this product')

  expect(screen.getByRole('button', { name: 'Product, T-Nex' })).toBeVisible()
})

describe('cap form', () => {
  it('counts earlier entries toward a new cap', async () => {
    await renderWithRecords([createPgrUse(2.3)])
    await openNewCapForm()
    await fillCap('2')

    await pressButton('Save cap')

    expect(
      screen.getByRole('button', { name: /^T-Nex, Over cap, 2.3 of 2 fl oz per 1,000/ }),
    ).toBeVisible()
  })

  it('suggests no amount for a chosen product', async () => {
    await renderWithRecords([])
    await openNewCapForm()

    await pressButton(/^Product, /)
    await selectOption(/^T-Nex/)

    expect(screen.getByLabelText('Most per season')).toHaveDisplayValue('')
  })

  it('requires a product', async () => {
    await renderWithRecords([])
    await openNewCapForm()

    await pressButton('Save cap')

    expect(screen.getByText('Choose the product to cap.')).toBeVisible()
  })

  it('offers no weight unit for a liquid that has a density', async () => {
    const product = createProduct({ ...LIQUID, name: 'T-Nex', densityLbPerGal: 9 })
    await renderApp({ records: [createProperty(), product, CAP] })
    await openEditCapForm()

    await pressButton('Unit, fl oz')

    expect(screen.getByRole('radio', { name: /^ml/ })).toBeVisible()
    expect(screen.queryByRole('radio', { name: /^lb/ })).toBeNull()
  })

  it('rejects a unit of the wrong dimension with the reason', async () => {
    const services = await renderWithRecords([])
    await openNewCapForm()
    await pressButton('Unit, fl oz')
    await selectOption('oz, Weight')
    await fillCap('2')

    await pressButton('Save cap')

    expect(screen.getByText(/^T-Nex is measured by volume, and oz is a weight/)).toBeVisible()
    expect(await readStoredCaps(services)).toEqual([])
  })

  it.each([
    ['Keep editing', 2],
    ['Replace cap', 3],
  ])('for a second cap on one product, "%s" stores %d', async (buttonLabel, expectedAmount) => {
    const services = await renderWithRecords([CAP])
    await openNewCapForm()
    await fillCap('3')

    await pressButton('Save cap')
    await pressButton(buttonLabel)

    expect(await readStoredCaps(services)).toMatchObject([{ capAmount: expectedAmount }])
  })

  it('changes a cap to a total', async () => {
    const services = await renderWithRecords([CAP])
    await openEditCapForm()
    await selectOption('In total')
    await fillField('Most per season', '12')

    await pressButton('Save cap')

    expect(await readStoredCaps(services)).toMatchObject([{ capAmount: 12, basis: 'total' }])
  })

  it('stores a cap typed per 100 m² per 1,000 sq ft', async () => {
    const services = await renderWithRecords([], { locale: GERMAN_LOCALE })
    await openNewCapForm()
    await fillCap('10')

    await pressButton('Save cap')

    expect((await readStoredCaps(services))[0].capAmount).toBeCloseTo(9.290304, 6)
  })

  it('returns to Limits after a cap is deleted', async () => {
    await renderWithRecords([CAP])
    await openEditCapForm()

    await pressButton('Delete cap')

    expect(screen.getByText('No caps yet')).toBeVisible()
  })

  it('restores a deleted cap on undo', async () => {
    await renderWithRecords([CAP])
    await openEditCapForm()
    await pressButton('Delete cap')

    await pressButton('Undo')

    expect(screen.getByRole('button', { name: /^T-Nex, 0%, 0 of 2 fl oz/ })).toBeVisible()
  })
})
