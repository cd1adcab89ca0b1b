import { expect, test } from '@playwright/test'

import { fillField, openApp, pressButton } from './appDriver'
import { openMowForm } from './mowingDriver'

test.beforeEach(async ({ page }) => {
  await openApp(page, { scenario: 'blank' })
  await openMowForm(page)
})

test('a stepped height appears on the Dashboard', async ({ page }) => {
  await pressButton(page, 'Raise the cut')
  await pressButton(page, 'Raise the cut')
  await pressButton(page, 'Save mow')

  await expect(page.getByText('3.5 in', { exact: true })).toBeVisible()
})

test('a height of 7 gets a range message', async ({ page }) => {
  await fillField(page, 'Height of cut', '7')
  await pressButton(page, 'Save mow')

  await expect(page.getByText('Enter a height from 0.1 to 6 in.')).toBeVisible()
})
