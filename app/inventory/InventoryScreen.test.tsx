import { screen } from '@testing-library/react-native'

import { createApplication, createProduct, createProperty, createRestock } from '@/test/factories'
import { fillField, openTab, pressButton, renderApp } from '@/test/renderApp'

const HERBICIDE = createProduct({ id: 'product-2', name: 'Prodiamine', kind: 'herbicide', nPct: 0 })

async function openInventory(...records) {
  await renderApp({ records: [createProperty(), ...records] })
  await openTab('Inventory')
}

async function searchProducts(query) {
  await openInventory(createProduct(), HERBICIDE)
  await pressButton('Search')
  await fillField('Search products', query)
}

const listProductNames = () =>
  screen
    .queryAllByRole('button', { name: /, Granular · / })
    .map(({ props }) => props.accessibilityLabel.split(',')[0])

it('leads from the empty state to the product form', async () => {
  await openInventory()

  await pressButton('Add your first product')

  expect(screen.getByRole('heading', { name: 'New product' })).toBeVisible()
})

it('groups products by kind', async () => {
  await openInventory(HERBICIDE, createProduct())

  expect(listProductNames()).toEqual(['Turf food 24-0-6', 'Prodiamine'])
  expect(screen.getByRole('heading', { name: 'Herbicide' })).toBeVisible()
})

it('shows the stock value and the cost used this season', async () => {
  await openInventory(
    createProduct(),
    createRestock(),
    createRestock({ productId: HERBICIDE.id, totalCost: 11 }),
    HERBICIDE,
    createApplication({ amount: 10, cost: 6 }),
  )

  expect(screen.getByText('$35.00')).toBeVisible()
  expect(screen.getByText('$6.00')).toBeVisible()
})

it('states what the totals leave out for lack of a price', async () => {
  await openInventory(
    createProduct({ packageCost: null }),
    createRestock({ totalCost: null }),
    createApplication({ cost: null }),
  )

  expect(screen.getByText('Leaves out 1 product and 1 entry with no price')).toBeVisible()
})

it('marks negative stock in red with "Restock"', async () => {
  await openInventory(createProduct(), createRestock(), createApplication({ amount: 52 }))

  expect(screen.getByText('−2 lb')).toHaveStyle({ color: '#C12626' })
  expect(screen.getByText('Restock')).toBeVisible()
})

it.each([
  ['FOOD turf ', 'Turf food 24-0-6'],
  ['herb', 'Prodiamine'],
  ['0-0-6', 'Prodiamine'],
])('finds by "%s" only %s', async (query, expectedName) => {
  await searchProducts(query)

  expect(listProductNames()).toEqual([expectedName])
})

it('lists every product again after clearing a search without a match', async () => {
  await searchProducts('lime')

  await pressButton('Clear search')

  expect(listProductNames()).toHaveLength(2)
})
