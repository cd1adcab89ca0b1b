import { expect, test } from '@playwright/test'

import { fillField, findControl, openApp, openTab, pressButton } from './appDriver'

async function addAndOpenProduct(page) {
  await openApp(page, { scenario: 'blank' })
  await openTab(page, 'Inventory')
  await pressButton(page, 'Add your first product')
  await fillField(page, 'Product name', 'Turf food')
  await fillField(page, 'Nitrogen', '24')
  await fillField(page, 'Package size', '50')
  await fillField(page, 'Package cost', '30')
  await pressButton(page, 'Save product')
  await pressButton(page, 'Turf food, Granular · $0.60 / lb, 50 lb, $30.00')
}

test('a restock and a recount update the stock and its average cost', async ({ page }) => {
  await addAndOpenProduct(page)

  await pressButton(page, 'Restock')
  await fillField(page, 'Total cost', '40')
  await pressButton(page, 'Save restock')
  await pressButton(page, 'Recount')
  await fillField(page, 'What you have now', '90')
  await pressButton(page, 'Save recount')
  await pressButton(page, 'Back')

  await expect(
    findControl(page, 'button', 'Turf food, Granular · $0.70 / lb, 90 lb, $63.00'),
  ).toBeVisible()
})

test('deleting a product returns to the Inventory tab', async ({ page }) => {
  await addAndOpenProduct(page)

  await pressButton(page, 'Edit product')
  await pressButton(page, 'Delete product')
  await expect(page.getByText('Delete this product?')).toBeVisible()
  await findControl(page, 'button', 'Delete product').last().click()

  await expect(page.getByText('No products yet')).toBeVisible()
})
