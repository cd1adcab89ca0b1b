import { expect, test } from '@playwright/test'

import { findControl, openApp, openTab, pressButton } from './appDriver'
import { fillCalculator, openPlanner } from './calculatorDriver'

test('logging a granular result adds its target N to the season', async ({ page }) => {
  await openApp(page, { scenario: 'blank' })
  await fillCalculator(page, { fields: { 'Target nitrogen': '0.8', Nitrogen: '46' } })

  await pressButton(page, 'Log it now')
  await pressButton(page, 'Save application')
  await openTab(page, 'Dashboard')

  await expect(findControl(page, 'button', /^Nitrogen · 2027 season, 0\.80 /)).toBeVisible()
})

test('a liquid result opens as a plan with its carrier', async ({ page }) => {
  await openApp(page, { scenario: 'blank' })
  await fillCalculator(page, { mode: 'Liquid', fields: { Rate: '0.375', Carrier: '1.5' } })

  await pressButton(page, 'Plan it')

  await expect(findControl(page, 'textbox', 'Carrier water')).toHaveValue('1.5')
})

test('saved season plans take the projection to the goal', async ({ page }) => {
  await openApp(page, { scenario: 'enthusiast' })
  await openPlanner(page)

  await pressButton(page, /^Save \d plans?$/)
  await pressButton(page, 'Back')

  await expect(findControl(page, 'button', /Plans take you to 4\.00$/)).toBeVisible()
})
