import { expect, test } from '@playwright/test'

import { fillField, findControl, openApp, pressButton } from './appDriver'
import { fillCap, openGoalForm, openNewCapForm } from './limitsDriver'

test('a saved goal appears on the Dashboard', async ({ page }) => {
  await openApp(page, { scenario: 'blank' })
  await openGoalForm(page)

  await fillField(page, 'Season goal', '3.5')
  await pressButton(page, 'Save goal')
  await pressButton(page, 'Back')

  await expect(findControl(page, 'button', /0\.00 of 3\.50 lb N/)).toBeVisible()
})

test('a cap below the season’s use warns on the Dashboard', async ({ page }) => {
  await openApp(page, { scenario: 'homeowner' })
  await openNewCapForm(page)

  await fillCap(page, /^Turf food/, '5')
  await pressButton(page, 'Save cap')
  await pressButton(page, 'Back')

  await expect(findControl(page, 'button', /^Turf food 24-0-6 is over its cap/)).toBeVisible()
})

test('undo restores a deleted cap', async ({ page }) => {
  await openApp(page, { scenario: 'enthusiast' })
  await pressButton(page, /^T-Nex is at/)
  await pressButton(page, 'Edit cap')
  await pressButton(page, 'Delete cap')
  await expect(findControl(page, 'button', /^Within your caps/)).toBeVisible()

  await pressButton(page, 'Undo')

  await expect(findControl(page, 'button', /^T-Nex is at 90% of its cap/)).toBeVisible()
})
