import { createProduct, createProperty } from './factories'
import { openTab, pressButton, renderApp } from './renderApp'

/** Renders the app with one property, `product` and `records`, and opens the product's screen. */
export async function openProduct({ product = createProduct(), records = [], ...options } = {}) {
  const app = await renderApp({ records: [createProperty(), product, ...records], ...options })
  await openTab('Inventory')
  await pressButton(new RegExp(`^${product.name}, `))
  return app
}
