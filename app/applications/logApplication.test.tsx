import { fireEvent, screen } from '@testing-library/react-native'

import {
  openApplicationForm,
  readStoredApplications,
  selectAdHocProduct,
  selectProduct,
} from '@/test/applicationForm'
import {
  createApplication,
  createProduct,
  createProperty,
  createRestock,
  PRODUCT_ID,
  TODAY,
} from '@/test/factories'
import {
  advanceTime,
  fillField,
  pickDate,
  pressButton,
  renderApp,
  selectOption,
} from '@/test/renderApp'

async function renderForm(extraRecords = []) {
  const { services } = await renderApp({
    records: [createProperty(), createProduct(), createRestock(), ...extraRecords],
  })
  await openApplicationForm()
  return services
}

async function enterFertilizerApplication(extraRecords = []) {
  const services = await renderForm(extraRecords)
  await selectProduct('Turf food')
  await fillField('Amount used', '10')
  return services
}

describe('saving', () => {
  it('stores the product copy, the property area and the cost', async () => {
    const services = await enterFertilizerApplication()

    await pressButton('Save application')

    expect(await readStoredApplications(services)).toMatchObject([
      {
        productId: PRODUCT_ID,
        productName: 'Turf food 24-0-6',
        nPct: 24,
        date: TODAY,
        propertyAreaSqFt: 5000,
        amount: 10,
        unit: 'lb',
        cost: 6,
      },
    ])
  })

  it('gives a success haptic', async () => {
    const services = await enterFertilizerApplication()

    await pressButton('Save application')

    expect(services.haptics.notifySuccess).toHaveBeenCalledTimes(1)
  })

  it('saves once on a double tap', async () => {
    const services = await enterFertilizerApplication()
    const saveButton = screen.getByRole('button', { name: 'Save application' })

    fireEvent.press(saveButton)
    fireEvent.press(saveButton)
    await advanceTime()

    expect(await readStoredApplications(services)).toHaveLength(1)
  })

  it('keeps the form and reports a failed write', async () => {
    const services = await enterFertilizerApplication()
    services.storage.remainingWriteCount = 0

    await pressButton('Save application')

    expect(screen.getByText('Not saved')).toBeVisible()
    expect(screen.getByLabelText('Amount used')).toHaveDisplayValue('10')
    expect(services.haptics.notifySuccess).not.toHaveBeenCalled()
  })

  it('asks before closing after only a product was chosen', async () => {
    await renderForm()
    await selectProduct('Turf food')

    await pressButton('Close')

    expect(screen.getByText('Discard your changes?')).toBeVisible()
  })

  it('repeats an application in three taps from the Dashboard', async () => {
    const earlier = createApplication({ date: '2027-08-01', amount: 12.5, spreaderSetting: '5.5' })
    const { services } = await renderApp({ records: [createProperty(), createProduct(), earlier] })

    await pressButton('Add entry')
    await pressButton(/^Turf food/)
    await pressButton('Save application')

    expect(await readStoredApplications(services)).toMatchObject([
      { date: '2027-08-01' },
      { date: TODAY, amount: 12.5, spreaderSetting: '5.5' },
    ])
  })
})

describe('validation', () => {
  it.each([
    ['Area treated', '0', 'Enter a number above 0.'],
    ['Amount used', 'abc', 'Enter a number, like 12 or 2.5.'],
  ])('rejects %s "%s" and keeps the text', async (label, text, expectedMessage) => {
    await enterFertilizerApplication()
    await fillField(label, text)

    await pressButton('Save application')

    expect(screen.getByText(expectedMessage)).toBeVisible()
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text)
  })

  it('rejects a date more than a year ahead', async () => {
    const services = await enterFertilizerApplication()
    await pickDate(services, '2028-09-12')

    await pressButton('Save application')

    expect(screen.getByText('Choose a date no more than a year ahead.')).toBeVisible()
  })

  it('shows the product error until a product is chosen', async () => {
    await renderForm()
    await pressButton('Save application')
    expect(screen.getByText('Choose what you applied.')).toBeVisible()

    await selectProduct('Turf food')

    expect(screen.queryByText('Choose what you applied.')).toBeNull()
  })
})

describe('choosing a product', () => {
  it('takes the type from the kind of the product', async () => {
    await renderForm([createProduct({ id: 'product-2', name: 'T-Nex', kind: 'pgr', nPct: 0 })])

    await selectProduct('T-Nex')

    expect(screen.getByRole('radio', { name: 'PGR' })).toBeChecked()
  })

  it('offers carrier water for a dry product that is mixed with water', async () => {
    await renderForm([createProduct({ id: 'product-2', name: 'WDG', isMixedWithWater: true })])
    await selectProduct('WDG')

    await fillField('Carrier water', '1.5')

    expect(screen.getByText('7.5 gal in all')).toBeVisible()
    expect(screen.queryByLabelText('Spreader setting')).toBeNull()
  })

  it('selects a product added from the form and keeps what was typed', async () => {
    await renderForm()
    await fillField('Amount used', '5')
    await pressButton(/^Product, /)
    await pressButton(/^Add a product/)
    await fillField('Product name', 'Urea')
    await fillField('Nitrogen', '46')

    await pressButton('Save product')

    expect(screen.getByRole('button', { name: 'Product, Urea' })).toBeVisible()
    expect(screen.getByText('Season 0.00 to 0.46')).toBeVisible()
  })
})

describe('an ad hoc product', () => {
  it('is stored with its own analysis, density and cost', async () => {
    const services = await renderForm()
    await selectAdHocProduct()
    await fillField('Product name', 'Fish emulsion')
    await selectOption('Liquid')
    await fillField('Nitrogen', '5')
    await fillField('Density', '10')
    await fillField('Amount used', '128')
    await fillField('Cost of what you used', '18.50')

    await pressButton('Save application')

    expect(await readStoredApplications(services)).toMatchObject([
      {
        productId: null,
        adHocName: 'Fish emulsion',
        unit: 'fl_oz',
        nLbPer1k: expect.closeTo(0.1, 10),
        cost: 18.5,
      },
    ])
  })

  it('is replaced by the suggested inventory product of the same name', async () => {
    await renderForm()
    await selectAdHocProduct()
    await fillField('Product name', 'turf food')

    await pressButton(/^Use Turf food 24-0-6\?/)

    expect(screen.getByRole('button', { name: 'Product, Turf food 24-0-6' })).toBeVisible()
  })
})
