import { screen } from '@testing-library/react-native'

import { GERMAN_LOCALE, US_LOCALE } from '@/dev/locales'
import { getProductApplications, getProducts } from '@/domain/queries'
import { readStoredDatabase } from '@/test/createTestServices'
import {
  createApplication,
  createCap,
  createProduct,
  createProperty,
  createRestock,
  PRODUCT_ID,
} from '@/test/factories'
import { openProduct } from '@/test/openProduct'
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  selectOption,
} from '@/test/renderApp'

const readProduct = async ({ storage }) => getProducts(await readStoredDatabase(storage))[0]
const readApplication = async ({ storage }) =>
  getProductApplications(await readStoredDatabase(storage), PRODUCT_ID)[0]

describe('a new product', () => {
  async function openNewForm(options) {
    const { services } = await renderApp({ records: [createProperty()], ...options })
    await openTab('Inventory')
    await pressButton('Add product')
    return services
  }

  async function fillUrea() {
    await fillField('Product name', 'Urea')
    await fillField('Nitrogen', '46')
    await fillField('Package size', '50')
    await fillField('Package cost', '35')
  }

  it.each([
    ['', '50 lb, $35.00'],
    ['20', '20 lb, $14.00'],
    ['0', '0 lb, $0.00'],
  ])('with "%s" on hand is listed with %s', async (openingQuantity, expectedStock) => {
    await openNewForm()
    await fillUrea()
    await fillField('On hand now', openingQuantity)

    await pressButton('Save product')

    expect(
      screen.getByRole('button', { name: `Urea, Granular · $0.70 / lb, ${expectedStock}` }),
    ).toBeVisible()
  })

  it.each([
    ['Granular', 'lb', US_LOCALE],
    ['Liquid', 'fl oz', US_LOCALE],
    ['Granular', 'kg', GERMAN_LOCALE],
    ['Liquid', 'ml', GERMAN_LOCALE],
  ])('defaults the unit of a %s product to %s', async (formLabel, expectedUnit, locale) => {
    await openNewForm({ locale })

    await selectOption(formLabel)

    expect(screen.getByRole('button', { name: `Unit, ${expectedUnit}` })).toBeVisible()
  })

  it.each([
    ['Nitrogen', '', 'Enter the label’s N-P-K.'],
    ['Potash', '60', 'N, P and K add up to more than 100.'],
    ['Package size', '', 'Enter the size that this cost is for.'],
    ['Package size', '0', 'Enter a number above 0.'],
    ['Package cost', 'abc', 'Enter a number, like 12 or 2.5.'],
  ])('rejects %s "%s"', async (label, text, expectedMessage) => {
    await openNewForm()
    await fillUrea()
    await fillField(label, text)

    await pressButton('Save product')

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage)
  })

  it('saves a dry herbicide that is mixed with water and has no analysis', async () => {
    const services = await openNewForm()
    await fillField('Product name', 'Prodiamine')
    await selectOption('Herbicide')
    await pressControl('switch', 'Mixed with water')

    await pressButton('Save product')

    expect(await readProduct(services)).toMatchObject({ nPct: 0, isMixedWithWater: true })
  })

  it('drops an invalid density when the form changes to granular', async () => {
    const services = await openNewForm()
    await fillUrea()
    await selectOption('Liquid')
    await fillField('Density', 'abc')
    await selectOption('Granular')

    await pressButton('Save product')

    expect(await readProduct(services)).toMatchObject({ unit: 'lb', densityLbPerGal: null })
  })

  it('keeps what was typed when the write fails', async () => {
    const services = await openNewForm()
    await fillUrea()
    services.storage.remainingWriteCount = 0

    await pressButton('Save product')

    expect(screen.getByText('Not saved')).toBeVisible()
    expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Urea')
  })
})

describe('an existing product', () => {
  async function openEditForm(options) {
    const { services } = await openProduct(options)
    await pressButton('Edit product')
    return services
  }

  it('changes no value when a metric form is saved untouched', async () => {
    const product = createProduct({ form: 'liquid', unit: 'gal', densityLbPerGal: 10.6789 })
    const services = await openEditForm({ product, locale: GERMAN_LOCALE })

    await pressButton('Save product')

    expect(await readProduct(services)).toEqual({ ...product, updatedAt: expect.any(String) })
  })

  it('offers only its own dimension once it has records', async () => {
    await openEditForm({ records: [createRestock()] })
    await selectOption('Liquid')

    await pressButton('Unit, lb')

    expect(screen.getAllByRole('radio', { name: /Weight$/ })).toHaveLength(4)
    expect(screen.queryByRole('radio', { name: /Volume$/ })).toBeNull()
  })

  it('converts the package size to a new unit', async () => {
    const services = await openEditForm({ records: [createRestock()] })
    await pressButton('Unit, lb')
    await selectOption('oz, Weight')

    await pressButton('Save product')

    expect(await readProduct(services)).toMatchObject({ unit: 'oz', packageSize: 800 })
  })

  it.each([
    ['Correct the entries', 0.6],
    ['Keep them as they are', 0.48],
  ])('after an analysis change, "%s" leaves the entry at %d lb N', async (label, expectedRate) => {
    const services = await openEditForm({ records: [createApplication({ amount: 10 })] })
    await fillField('Nitrogen', '30')

    await pressButton('Save product')
    await pressButton(label)

    expect((await readApplication(services)).nLbPer1k).toBeCloseTo(expectedRate)
  })

  it('counts earlier entries, without a question, when the density is added', async () => {
    const liquid = { form: 'liquid', unit: 'gal', nPct: 20 }
    const records = [createApplication({ ...liquid, amount: 1 })]
    const { services } = await openProduct({ product: createProduct(liquid), records })
    await pressButton(/^Add the density/)
    await fillField('Density', '10')

    await pressButton('Save product')

    expect((await readApplication(services)).nLbPer1k).toBeCloseTo(0.4)
  })

  it('states what a deletion removes and keeps', async () => {
    await openEditForm({ records: [createApplication(), createCap()] })

    await pressButton('Delete product')

    expect(screen.getByText(/1 cap will be removed. History keeps 1 entry/)).toBeVisible()
  })

  it('returns to the Inventory tab after a deletion', async () => {
    await openEditForm()

    await pressButton('Delete product')
    await pressButton('Delete product')

    expect(screen.getByText('No products yet')).toBeVisible()
  })
})
