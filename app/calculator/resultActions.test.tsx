import { screen } from '@testing-library/react-native'

import { getOwnedRecords } from '@/domain/queries'
import { readStoredDatabase } from '@/test/createTestServices'
import { createProduct, createProperty, PRODUCT_ID, PROPERTY_ID } from '@/test/factories'
import { fillField, openTab, pressButton, renderApp, selectOption } from '@/test/renderApp'

async function openCalculator(products = []) {
  const { services } = await renderApp({ records: [createProperty(), ...products] })
  await openTab('Calculator')
  return services
}

async function selectLiquidProduct() {
  await selectOption('Liquid')
  await pressButton(/^Product \(optional\)/)
  await selectOption(/^Turf food/)
}

async function readStoredRecords({ storage }, recordType) {
  return getOwnedRecords(await readStoredDatabase(storage), recordType, PROPERTY_ID)
}

it('marks the missing fields instead of opening a form', async () => {
  await openCalculator()

  await pressButton('Plan it')

  expect(screen.getByText('Enter the nitrogen you’re aiming for.')).toBeVisible()
})

it('logs a one-off product at the target N', async () => {
  const services = await openCalculator()
  await fillField('Target nitrogen', '1')
  await fillField('Nitrogen', '46')
  await fillField('Area', '2,000')

  await pressButton('Log it now')
  await pressButton('Save application')

  expect(await readStoredRecords(services, 'application')).toMatchObject([
    {
      adHocName: '46% N fertilizer',
      areaSqFt: 2000,
      amount: expect.closeTo(4.35),
      nLbPer1k: expect.closeTo(1, 9),
    },
  ])
})

it('plans a one-off product with its nitrogen percentage', async () => {
  const services = await openCalculator()
  await fillField('Target nitrogen', '0.75')
  await fillField('Nitrogen', '46')

  await pressButton('Plan it')
  await pressButton('Save plan')

  expect(await readStoredRecords(services, 'plan')).toMatchObject([
    { adHocProduct: { nPct: 46 }, targetRate: 0.75, rateUnit: 'lb_n', areaSqFt: null },
  ])
})

it('plans a spray with its product, type, rate, area and carrier', async () => {
  const services = await openCalculator([
    createProduct({ kind: 'pgr', form: 'liquid', unit: 'gal', nPct: 0 }),
  ])
  await selectLiquidProduct()
  await fillField('Rate', '0.375')
  await fillField('Area', '4,000')
  await fillField('Carrier', '1.5')

  await pressButton('Plan it')
  await pressButton('Save plan')

  expect(await readStoredRecords(services, 'plan')).toMatchObject([
    {
      productId: PRODUCT_ID,
      type: 'pgr',
      targetRate: 0.375,
      rateUnit: 'fl_oz',
      areaSqFt: 4000,
      carrierGalPer1k: 1.5,
    },
  ])
})

describe('with a density that the product lacked', () => {
  async function logWithDensity() {
    const services = await openCalculator([
      createProduct({ form: 'liquid', unit: 'gal', nPct: 20 }),
    ])
    await selectLiquidProduct()
    await selectOption('Target N')
    await fillField('Target nitrogen', '0.2')
    await fillField('Density', '10')
    await pressButton('Log it now')
    return services
  }

  it('carries the density over', async () => {
    const services = await logWithDensity()

    await pressButton('Save application')

    expect(await readStoredRecords(services, 'application')).toMatchObject([
      { productId: PRODUCT_ID, densityLbPerGal: 10, amount: expect.closeTo(64), unit: 'fl_oz' },
    ])
  })

  it('says that the product now has it', async () => {
    await logWithDensity()

    expect(screen.getByText('Density saved to Turf food 24-0-6')).toBeVisible()
  })
})
