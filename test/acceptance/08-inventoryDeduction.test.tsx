import { screen } from '@testing-library/react-native'

import { openApplicationForm, openHistoryEntry, selectProduct } from '../applicationForm'
import { createProduct, createProperty, createRestock } from '../factories'
import { fillField, openTab, pressButton, renderApp } from '../renderApp'

async function logTenOfFiftyPounds() {
  await renderApp({ records: [createProperty(), createProduct(), createRestock({ quantity: 50 })] })
  await openApplicationForm()
  await selectProduct('Turf food')
  await fillField('Amount used', '10')
  await pressButton('Save application')
}

it('leaves 40 lb after 10 lb of 50 lb are logged', async () => {
  await logTenOfFiftyPounds()

  await openTab('Inventory')

  expect(screen.getByRole('button', { name: /^Turf food.*, 40 lb,/ })).toBeVisible()
})

it('restores 50 lb when the entry is deleted', async () => {
  await logTenOfFiftyPounds()
  await openHistoryEntry(/^Turf food/)

  await pressButton('Delete application')
  await openTab('Inventory')

  expect(screen.getByRole('button', { name: /^Turf food.*, 50 lb,/ })).toBeVisible()
})
