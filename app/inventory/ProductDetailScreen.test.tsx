import { screen } from '@testing-library/react-native'

import { GERMAN_LOCALE } from '@/dev/locales'
import { emitAppState } from '@/test/emitAppState'
import {
  createApplication,
  createProduct,
  createProperty,
  createRestock,
  createStockAdjustment,
} from '@/test/factories'
import { openProduct } from '@/test/openProduct'
import { advanceTime, pressButton, selectOption } from '@/test/renderApp'

const SIDE_RECORDS = [
  createProperty({ id: 'property-2', name: 'Side', areaSqFt: 2000 }),
  createApplication({
    propertyId: 'property-2',
    areaSqFt: 2000,
    propertyAreaSqFt: 2000,
    amount: 4,
  }),
]

it('shows the cost per lb of N', async () => {
  await openProduct({ records: [createRestock()] })

  expect(screen.getByText('$2.50')).toBeVisible()
})

it('shows the cost per kg of N in metric', async () => {
  await openProduct({ records: [createRestock()], locale: GERMAN_LOCALE })

  expect(screen.getByText(/^5,51\s€$/)).toBeVisible()
})

it('states how many applications the stock covers at the last rate', async () => {
  await openProduct({ records: [createRestock(), createApplication({ amount: 10 })] })

  expect(
    screen.getByText('Enough for 4 applications on Front at your last rate, 2 lb per 1,000 sq ft'),
  ).toBeVisible()
})

it('explains negative stock', async () => {
  await openProduct({ records: [createRestock(), createApplication({ amount: 52 })] })

  expect(screen.getByText(/^You’ve logged 2 lb more than you had/)).toBeVisible()
})

it('opens a use on another property from a row that names that property', async () => {
  await openProduct({ records: SIDE_RECORDS })

  await pressButton('Side, Sep 11 · 2,000 sq ft, −4 lb, $6.00')

  expect(screen.getByLabelText('Area treated')).toHaveDisplayValue('2,000')
})

it('lists only restocks under that filter', async () => {
  await openProduct({ records: [createRestock(), ...SIDE_RECORDS] })

  await selectOption('Restocks')

  expect(screen.getByRole('button', { name: /^Restocked, Sep 11/ })).toBeVisible()
  expect(screen.queryByRole('button', { name: /^Side, / })).toBeNull()
})

it.each([
  ['a usage adjustment', createStockAdjustment({ quantity: -10, applicationId: 'deleted-1' })],
  ['an application from another device', createApplication({ propertyId: 'deleted-1' })],
])('lists %s of a deleted property as a use', async (_description, record) => {
  await openProduct({ records: [record, createRestock()] })

  await selectOption('Uses')

  expect(screen.getByText('A deleted lawn')).toBeVisible()
  expect(screen.getByText('−10 lb')).toBeVisible()
})

it('mounts about a screenful of 3,000 uses', async () => {
  const records = Array.from({ length: 3000 }, () => createApplication())

  await openProduct({ records })

  expect(screen.getAllByRole('button', { name: /^Front, Sep 11/ }).length).toBeLessThan(40)
})

it('says so when a sync deletes the product that it shows', async () => {
  const { services } = await openProduct()
  await pressButton('Restock')
  await pressButton('Save restock')
  await services.syncStore.push([createProduct({ deleted: true })])

  await advanceTime(5000)

  expect(screen.getByText('This product was deleted')).toBeVisible()
})

it.each(['Restock', 'Recount'])(
  'replaces the open %s form when a sync deletes the product',
  async (formName) => {
    const { services } = await openProduct()
    await pressButton(formName)
    await services.syncStore.push([createProduct({ deleted: true })])

    await emitAppState('active')

    expect(screen.getByText('This product was deleted')).toBeVisible()
  },
)
