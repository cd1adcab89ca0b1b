import { screen } from '@testing-library/react-native'

import { GERMAN_LOCALE } from '@/dev/locales'
import {
  openApplicationForm,
  readStoredApplications,
  selectProduct,
  selectUnit,
} from '@/test/applicationForm'
import { createProduct, createProperty } from '@/test/factories'
import { fillField, pressButton, renderApp, selectOption } from '@/test/renderApp'

const RECORDS = [
  createProperty(),
  createProduct(),
  createProduct({
    id: 'liquid',
    name: 'Liquid feed',
    form: 'liquid',
    unit: 'gal',
    nPct: 20,
    densityLbPerGal: 10,
  }),
  createProduct({ id: 'pgr', name: 'T-Nex', kind: 'pgr', form: 'liquid', unit: 'fl_oz', nPct: 0 }),
]

async function renderForm(options = {}) {
  const { services } = await renderApp({ records: RECORDS, ...options })
  await openApplicationForm()
  return services
}

describe('changing the mode', () => {
  it('restores an amount that could not be converted', async () => {
    await renderForm()
    await fillField('Amount used', '10.4')
    await selectOption('Target N')

    await selectOption('Amount')

    expect(screen.getByLabelText('Amount used')).toHaveDisplayValue('10.4')
  })

  it('leaves a cleared quantity blank', async () => {
    await renderForm()
    await selectProduct('Turf food')
    await fillField('Amount used', '10.4')
    await selectOption('Target N')
    await fillField('Target nitrogen', '')

    await selectOption('Amount')

    expect(screen.getByLabelText('Amount used')).toHaveDisplayValue('')
  })

  it('keeps an amount typed with a decimal comma through every mode', async () => {
    const services = await renderForm({ locale: GERMAN_LOCALE })
    await selectProduct('Turf food')
    await fillField('Amount used', '10,4')
    await selectOption('Product rate')
    await selectOption('Target N')

    await pressButton('Save application')

    expect(await readStoredApplications(services)).toMatchObject([
      { amount: expect.closeTo(10.4, 9), unit: 'lb' },
    ])
  })
})

describe('changing the unit', () => {
  it('keeps a typed amount', async () => {
    await renderForm()
    await selectProduct('Turf food')
    await fillField('Amount used', '12')

    await selectUnit('oz')

    expect(screen.getByLabelText('Amount used')).toHaveDisplayValue('12')
  })

  it('converts a computed amount', async () => {
    await renderForm()
    await selectProduct('Turf food')
    await selectOption('Target N')
    await fillField('Target nitrogen', '0.6')
    await selectOption('Amount')

    await selectUnit('oz')

    expect(screen.getByLabelText('Amount used')).toHaveDisplayValue('200')
  })
})

describe('choosing a product after the quantity', () => {
  it('measures a target N in the unit of the product', async () => {
    await renderForm()
    await selectOption('Target N')
    await fillField('Target nitrogen', '0.4')

    await selectProduct('Liquid feed')

    expect(screen.getByText(/^Uses 1 gal/)).toBeVisible()
  })

  it('does not keep a weight unit for a product measured by volume', async () => {
    await renderForm()
    await fillField('Amount used', '2')

    await selectProduct('Liquid feed')

    expect(screen.getByRole('button', { name: 'Unit, gal' })).toBeVisible()
  })

  it('keeps a unit of the same dimension', async () => {
    await renderForm()
    await selectUnit('kg')
    await fillField('Amount used', '2')

    await selectProduct('Turf food')

    expect(screen.getByRole('button', { name: 'Unit, kg' })).toBeVisible()
  })

  it('replaces a blank target N with a product rate for a product without nitrogen', async () => {
    await renderForm()
    await selectOption('Target N')

    await selectProduct('T-Nex')

    expect(screen.getByRole('radio', { name: 'Product rate' })).toBeChecked()
  })
})

describe('the treated area', () => {
  it('has a note when it is larger than the property', async () => {
    await renderForm()

    await fillField('Area treated', '50000')

    expect(screen.getByText('More than the whole lawn')).toBeVisible()
  })

  it.each(['464,5', '465'])('has no note at the rounded property area of %s m²', async (text) => {
    await renderForm({ locale: GERMAN_LOCALE })
    await selectProduct('Turf food')
    await fillField('Amount used', '10,4')

    await fillField('Area treated', text)

    expect(screen.queryByText(/whole lawn|part of the lawn/)).toBeNull()
  })
})
