import { screen } from '@testing-library/react-native'

import { createRestock, createStockAdjustment } from '@/test/factories'
import { openProduct } from '@/test/openProduct'
import { fillField, pressButton } from '@/test/renderApp'

async function enterCount(text) {
  await openProduct({ records: [createRestock({ quantity: 50 })] })
  await pressButton('Recount')
  await fillField('What you have now', text)
}

it('shows the difference before the save', async () => {
  await enterCount('42.5')

  expect(screen.getByText('−7.5 lb')).toBeVisible()
})

it.each([
  ['0', '−50 lb'],
  ['60', '+10 lb'],
])('lists a count of %s as %s', async (text, expectedChange) => {
  await enterCount(text)

  await pressButton('Save recount')

  expect(screen.getByRole('button', { name: `Recounted, Sep 11, ${expectedChange}` })).toBeVisible()
})

it('rejects an empty count', async () => {
  await enterCount('')

  await pressButton('Save recount')

  expect(screen.getByRole('alert')).toHaveTextContent('Enter what you have, or 0 if it’s all gone.')
})

it('restores the stock when a recount is deleted', async () => {
  await openProduct({ records: [createRestock(), createStockAdjustment({ quantity: -5 })] })
  await pressButton('Recounted, Sep 11, −5 lb')

  await pressButton('Delete recount')

  expect(screen.getByText('lb · worth $30.00')).toBeVisible()
})
