import { expect, test } from '@playwright/test'

import {
  fillField,
  findControl,
  openApp,
  openTab,
  pickDate,
  pressButton,
  selectOption,
} from './appDriver'

async function fillNewPlan(page, parameters = {}) {
  await openApp(page, { scenario: 'blank', ...parameters })
  await openTab(page, 'Plan')
  await pressButton(page, 'Add plan')
  await pressButton(page, /^Product, /)
  await pressButton(page, /^One-off product/)
  await fillField(page, 'Product name', 'Urea')
  await fillField(page, 'Nitrogen', '46')
  await fillField(page, 'Target nitrogen', '0.92')
  await pickDate(page, '2027-09-18')
}

test('a plan that is marked done counts toward the season', async ({ page }) => {
  await fillNewPlan(page)
  await pressButton(page, 'Save plan')

  await pressButton(page, 'Mark done, Urea')
  await pressButton(page, 'Save application')

  await expect(findControl(page, 'button', /^Urea, Done/)).toBeVisible()
  await openTab(page, 'Dashboard')
  await expect(findControl(page, 'button', /^Nitrogen · 2027 season, 0\.92/)).toBeVisible()
})

test('a repeating plan with a reminder appears in the month view and the calendar', async ({
  page,
}) => {
  await fillNewPlan(page)
  await findControl(page, 'switch', 'Reminder').click()
  await findControl(page, 'switch', 'Repeat').click()
  await fillField(page, 'Days between', '7')
  await pressButton(page, 'Save plan')

  await selectOption(page, 'Month')
  await selectOption(page, 'Saturday, Sep 25, 1 plan')

  await expect(
    findControl(
      page,
      'button',
      'Urea, 0.92 lb N per 1,000 · 10 lb in all, In your calendar, reminder on',
    ),
  ).toBeVisible()
})

test('a plan is saved without an event when calendar permission is denied', async ({ page }) => {
  await fillNewPlan(page, { calendar: 'denied' })
  await findControl(page, 'switch', 'Reminder').click()

  await pressButton(page, 'Save plan')

  await expect(page.getByText('No calendar event was created')).toBeVisible()
  await pressButton(page, 'Not now')
  await expect(findControl(page, 'button', 'Add to Calendar, Urea')).toBeVisible()
})

test('Undo restores a deleted plan', async ({ page }) => {
  await fillNewPlan(page)
  await pressButton(page, 'Save plan')
  await pressButton(page, /^Urea, Sep 18.* in all$/)
  await pressButton(page, 'Delete')
  await expect(findControl(page, 'button', 'Plan an application')).toBeVisible()

  await pressButton(page, 'Undo')

  await expect(findControl(page, 'button', 'Mark done, Urea')).toBeVisible()
})
