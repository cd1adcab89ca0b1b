import { createProduct } from '@/test/factories'

import { findProductByName } from './productSuggestion'

const PRODUCTS = ['T-Nex 1 AQ', 'T-Nex', 'Tenacity'].map((name) => createProduct({ name }))

it.each([
  [' t nex ', 'T-Nex'],
  ['tenac', 'Tenacity'],
  ['Tenacity herbicide', 'Tenacity'],
])('matches "%s" to %s', (name, expectedName) => {
  expect(findProductByName(PRODUCTS, name).name).toBe(expectedName)
})

it.each(['', 'te', 'Urea'])('matches no product to "%s"', (name) => {
  expect(findProductByName(PRODUCTS, name)).toBeUndefined()
})
