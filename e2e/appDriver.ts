import { expect } from '@playwright/test'

const DEFAULT_PARAMETERS = { today: '2027-09-11' }

/** `parameters` is the query string of the dev entry, as an object. */
export async function openApp(page, parameters = {}) {
  // Ignores the dev server's live reload, which would restart a test when a file is saved.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined)
  await page.goto(`/?${new URLSearchParams({ ...DEFAULT_PARAMETERS, ...parameters })}`)
  await expect(page.getByRole('button').first()).toBeVisible({ timeout: 60_000 })
  await page.evaluate(() => document.fonts.ready)
}

/** A string `name` must match the whole accessibility label. */
export function findControl(page, role, name) {
  return page.getByRole(role, { name, exact: true })
}

export const pressButton = (page, name) => findControl(page, 'button', name).first().click()
export const selectOption = (page, name) => findControl(page, 'radio', name).first().click()
export const openTab = (page, name) => findControl(page, 'tab', name).click()
export const fillField = (page, label, text) => findControl(page, 'textbox', label).fill(text)

export async function pickDate(page, date, label = 'Date') {
  await pressButton(page, new RegExp(`^${label}, `))
  await page.getByLabel('Date picker').fill(date)
  await pressButton(page, 'Done')
}

export async function addFirstProperty(page) {
  await fillField(page, 'Lawn name', 'Front')
  await fillField(page, 'Lawn area', '5,000')
  await pressButton(page, 'Add lawn')
  await expect(page.getByText('No entries yet this season')).toBeVisible()
}
