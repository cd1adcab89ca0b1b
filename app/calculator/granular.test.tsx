import { screen } from '@testing-library/react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { GERMAN_LOCALE } from '@/dev/locales'
import { createApplication, createProduct, createProperty, createRestock } from '@/test/factories'
import { fillField, openTab, pressButton, renderApp, selectOption } from '@/test/renderApp'

async function openCalculator(records = [], options = {}) {
  await renderApp({ records: [createProperty(), ...records], ...options })
  await openTab('Calculator')
}

async function selectProduct() {
  await pressButton(/^Product \(optional\)/)
  await selectOption(/^Turf food/)
}

function setKeyboardVisible(isVisible) {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible, height: 0 }))
}

afterEach(() => setKeyboardVisible(false))

it('names the field that the result is waiting for', async () => {
  await openCalculator()

  await fillField('Target nitrogen', '1')

  expect(screen.getByText('Enter the nitrogen %')).toBeVisible()
})

it('explains that 0% N cannot reach a target', async () => {
  await openCalculator()

  await fillField('Nitrogen', '0')

  expect(screen.getByText('With 0% N, no amount reaches your target.')).toBeVisible()
})

it('takes the nitrogen percentage and the price from a chosen product', async () => {
  await openCalculator([createProduct(), createRestock()])
  await fillField('Target nitrogen', '0.48')

  await selectProduct()

  expect(screen.getByText('10')).toBeVisible()
  expect(screen.getByText('$6.00')).toBeVisible()
})

it('deselects the product when its nitrogen percentage is typed over', async () => {
  await openCalculator([createProduct()])
  await selectProduct()

  await fillField('Nitrogen', '30')

  expect(screen.getByRole('button', { name: 'Product (optional), Choose a product' })).toBeVisible()
})

it('starts the product rate from the latest application', async () => {
  await openCalculator([createProduct(), createApplication({ amount: 15 })])
  await selectProduct()

  await selectOption('Product rate')

  expect(screen.getByLabelText('Rate')).toHaveDisplayValue('3')
  expect(screen.getByText('As you last used it')).toBeVisible()
})

it('converts the rate of the latest application to a new unit', async () => {
  await openCalculator([createProduct(), createApplication({ amount: 15 })])
  await selectProduct()
  await selectOption('Product rate')

  await pressButton('Unit, lb')
  await selectOption(/^oz/)

  expect(screen.getByLabelText('Rate')).toHaveDisplayValue('48')
})

it('keeps a typed rate when the first product is chosen', async () => {
  await openCalculator([createProduct()])
  await selectOption('Product rate')
  await fillField('Rate', '4')

  await selectProduct()

  expect(screen.getByLabelText('Rate')).toHaveDisplayValue('4')
})

it('clears a typed rate when the product is replaced', async () => {
  await openCalculator([createProduct(), createProduct({ id: 'product-2', name: 'Urea' })])
  await selectProduct()
  await selectOption('Product rate')
  await fillField('Rate', '4')

  await pressButton(/^Product \(optional\)/)
  await selectOption(/^Urea/)

  expect(screen.getByLabelText('Rate')).toHaveDisplayValue('')
})

it('clears a typed target when the unit system changes', async () => {
  await openCalculator()
  await fillField('Target nitrogen', '1')

  await openTab('Dashboard')
  await pressButton('Settings')
  await selectOption('Metric')
  await pressButton('Back')
  await openTab('Calculator')

  expect(screen.getByLabelText('Target nitrogen')).toHaveDisplayValue('')
})

it('gives the nitrogen rate of a product rate', async () => {
  await openCalculator()
  await selectOption('Product rate')

  await fillField('Rate', '3')
  await fillField('Nitrogen', '24')

  expect(screen.getByText('0.72')).toBeVisible()
})

it('counts the packages to buy beyond the stock', async () => {
  await openCalculator([createProduct(), createRestock({ quantity: 20 })])
  await selectProduct()

  await fillField('Target nitrogen', '1.2')
  await fillField('Area', '20,000')

  expect(screen.getByText('Buy 2 bags of 50 lb')).toBeVisible()
})

it('gives the 720 m² that Landscape Ontario publishes for 18 kg of 20% N at 5 g N/m²', async () => {
  const product = createProduct({ nPct: 20, unit: 'kg', packageSize: 18 })
  await openCalculator([product], { locale: GERMAN_LOCALE })
  await selectProduct()

  await fillField('Target nitrogen', '5')

  expect(screen.getByText(/One bag covers 720 m²/)).toBeVisible()
})

it('follows the area of the selected property', async () => {
  await openCalculator([createProperty({ id: 'property-2', name: 'Side', areaSqFt: 1800 })])
  await fillField('Area', '250')

  await openTab('Dashboard')
  await pressButton('Front, switch lawn')
  await selectOption(/^Side/)
  await openTab('Calculator')

  expect(screen.getByLabelText('Area')).toHaveDisplayValue('1,800')
})

it('repeats the result above the keyboard', async () => {
  setKeyboardVisible(true)
  await openCalculator()

  await fillField('Target nitrogen', '1')
  await fillField('Nitrogen', '20')

  expect(screen.getByText('25 lb of product')).toBeVisible()
})
