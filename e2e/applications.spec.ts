import { expect, test } from '@playwright/test'

import {
  addFirstProperty,
  fillField,
  findControl,
  openApp,
  openTab,
  pressButton,
  selectOption,
} from './appDriver'

test('a first property and its first application survive a reload', async ({ page }) => {
  await openApp(page)
  await addFirstProperty(page)
  await expect(findControl(page, 'button', /^Nitrogen · 2027 season, 0\.00 /)).toBeVisible()

  await pressButton(page, 'Add entry')
  await pressButton(page, 'Fertilizer')
  await fillField(page, 'Amount used', '10.4')
  await pressButton(page, /^Product, /)
  await pressButton(page, /^Add a product/)
  await fillField(page, 'Product name', 'Turf food')
  await fillField(page, 'Nitrogen', '24')
  await pressButton(page, 'Save product')
  await expect(page.getByText('Season 0.00 to 0.50')).toBeVisible()
  await pressButton(page, 'Save application')
  await expect(page.getByText('Application saved')).toBeVisible()
  await page.reload()

  await expect(findControl(page, 'button', /^Nitrogen · 2027 season, 0\.50 /)).toBeVisible({
    timeout: 60_000,
  })
})

test('an application above its cap is confirmed and flagged', async ({ page }) => {
  await openApp(page, { scenario: 'enthusiast' })
  await pressButton(page, 'Add entry')
  await pressButton(page, 'Herbicide/PGR')
  await pressButton(page, /^Product, /)
  await selectOption(page, /^T-Nex/)
  await fillField(page, 'Amount used', '2.5')

  await pressButton(page, 'Save application')
  await expect(page.getByText(/^T-Nex would reach 2\.3 of 2 fl oz/)).toBeVisible()
  await pressButton(page, 'Log it anyway')
  await openTab(page, 'History')

  await expect(findControl(page, 'button', /^T-Nex, Over cap, Sep 11/)).toBeVisible()
})
