import { screen } from '@testing-library/react-native'

import { GERMAN_LOCALE } from '@/dev/locales'
import { findRecord } from '@/domain/queries'
import { createUncountedApplication } from '@/test/createSeasonSummary'
import { readStoredDatabase } from '@/test/createTestServices'
import { createProduct, PRODUCT_ID } from '@/test/factories'
import { fillField, pressButton } from '@/test/renderApp'
import { renderNitrogenScreen } from '@/test/renderNitrogenScreen'

const LIQUID = createProduct({ name: 'Liquid', form: 'liquid', unit: 'gal', nPct: 18 })
const INVENTORY_RECORDS = [LIQUID, createUncountedApplication({ productName: 'Liquid' })]
const AD_HOC_APPLICATION = createUncountedApplication({
  productId: null,
  productName: null,
  adHocName: 'Kelp',
})

async function openDensitySheet(records, options) {
  const { services } = await renderNitrogenScreen(records, options)
  await pressButton('Add density')
  return services
}

async function saveDensities(textByProductName) {
  for (const [name, text] of Object.entries(textByProductName)) {
    await fillField(`Density of ${name}`, text)
  }
  await pressButton('Save and count')
}

it('lists each uncounted application', async () => {
  await renderNitrogenScreen([...INVENTORY_RECORDS, AD_HOC_APPLICATION])

  expect(screen.getAllByRole('button', { name: /, Not counted, / })).toHaveLength(2)
})

it('counts inventory, ad hoc and deleted products in one save', async () => {
  const deletedProductRecords = [
    { ...LIQUID, id: 'product-2', deleted: true },
    createUncountedApplication({ productId: 'product-2', productName: 'Old jug' }),
  ]
  await openDensitySheet([...INVENTORY_RECORDS, AD_HOC_APPLICATION, ...deletedProductRecords])

  await saveDensities({ Liquid: '10', Kelp: '9', 'Old jug': '11' })

  expect(screen.getByLabelText(/1\.08 lb N \/ 1,000 sq ft from 3 feedings/)).toBeVisible()
})

it('stores a metric density on the inventory product in lb per gallon', async () => {
  const { storage } = await openDensitySheet(INVENTORY_RECORDS, { locale: GERMAN_LOCALE })

  await saveDensities({ Liquid: '1,2' })

  const product = findRecord(await readStoredDatabase(storage), 'product', PRODUCT_ID)
  expect(product.densityLbPerGal).toBeCloseTo(10.01)
})

it('leaves a product uncounted when its field stays blank', async () => {
  await openDensitySheet([...INVENTORY_RECORDS, AD_HOC_APPLICATION])

  await saveDensities({ Kelp: '9' })

  expect(screen.getByText('1 feeding not counted')).toBeVisible()
})

it.each([
  ['', 'Enter the density.'],
  ['1.2', 'Enter 4 to 20 lb / gal. Water is 8.35 lb / gal.'],
])('rejects the density "%s"', async (text, expectedMessage) => {
  await openDensitySheet(INVENTORY_RECORDS)

  await saveDensities({ Liquid: text })

  expect(screen.getByText(expectedMessage)).toBeVisible()
})

it('keeps the typed density when the write fails', async () => {
  const { storage } = await openDensitySheet(INVENTORY_RECORDS)
  storage.remainingWriteCount = 0

  await saveDensities({ Liquid: '10' })

  expect(screen.getByText('Not saved')).toBeVisible()
  expect(screen.getByLabelText('Density of Liquid')).toHaveDisplayValue('10')
})

it('stays open when the write of the product fails after that of its applications', async () => {
  const { storage } = await openDensitySheet(INVENTORY_RECORDS)
  storage.remainingWriteCount = 1

  await saveDensities({ Liquid: '10' })

  expect(screen.getByText('Not saved')).toBeVisible()
})

describe('dismissing the sheet', () => {
  async function dismissWithDensity(text) {
    await openDensitySheet(INVENTORY_RECORDS)
    await fillField('Density of Liquid', text)
    await pressButton('Dismiss')
  }

  it('needs no confirmation without typed text', async () => {
    await dismissWithDensity('')

    expect(screen.getByRole('button', { name: 'Add density' })).toBeVisible()
    expect(screen.queryByText('Discard the density?')).toBeNull()
  })

  it('keeps the typed text after "Keep editing"', async () => {
    await dismissWithDensity('10')

    await pressButton('Keep editing')

    expect(screen.getByLabelText('Density of Liquid')).toHaveDisplayValue('10')
  })

  it('closes it after "Discard"', async () => {
    await dismissWithDensity('10')

    await pressButton('Discard')

    expect(screen.queryByLabelText('Density of Liquid')).toBeNull()
  })
})
