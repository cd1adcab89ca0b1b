import { screen } from '@testing-library/react-native'

import { createProduct, createProperty, createRestock } from '../factories'
import { fillField, openTab, pressButton, renderApp } from '../renderApp'

it('averages 50 lb for $40 on top of 50 lb at $0.60 to $0.70', async () => {
  await renderApp({
    records: [createProperty(), createProduct(), createRestock({ quantity: 50, totalCost: 30 })],
  })
  await openTab('Inventory')
  await pressButton('Turf food 24-0-6, Granular · $0.60 / lb, 50 lb, $30.00')

  await pressButton('Restock')
  await fillField('Total cost', '40')
  await pressButton('Save restock')
  await pressButton('Back')

  expect(
    screen.getByRole('button', { name: 'Turf food 24-0-6, Granular · $0.70 / lb, 100 lb, $70.00' }),
  ).toBeVisible()
})
