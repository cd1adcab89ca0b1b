import { expect, test } from '@playwright/test'

import { addFirstProperty, fillField, openApp, pressButton } from './appDriver'

async function syncNow(page) {
  await pressButton(page, 'Settings')
  await pressButton(page, 'Sync now')
  await expect(page.getByText('Synced', { exact: true })).toBeVisible()
  await pressButton(page, 'Back')
}

async function openSyncedDevice(page) {
  await openApp(page)
  await addFirstProperty(page)
  await syncNow(page)
}

test('a mow logged on a second device reaches the first', async ({ page, context }) => {
  await openSyncedDevice(page)
  const secondPage = await context.newPage()
  await openApp(secondPage, { device: '2' })

  await pressButton(secondPage, 'Add entry')
  await pressButton(secondPage, 'Mow')
  await fillField(secondPage, 'Height of cut', '3.5')
  await pressButton(secondPage, 'Save mow')
  await syncNow(secondPage)
  await syncNow(page)

  await expect(page.getByText('3.5 in', { exact: true })).toBeVisible()
})

test('a device with another account finds no property', async ({ page, context }) => {
  await openSyncedDevice(page)
  const secondPage = await context.newPage()
  await openApp(secondPage, { device: '2', account: '2' })

  await pressButton(secondPage, 'I already use Sward')

  await expect(secondPage.getByText('No lawns found yet')).toBeVisible()
})

test('choosing a sync directory removes the banner', async ({ page }) => {
  await openApp(page, { scenario: 'blank', syncDirectory: 'none' })

  await pressButton(page, 'Sync off – data stays on this device')
  await pressButton(page, 'Choose sync folder')
  await pressButton(page, 'Back')

  await expect(page.getByText('No entries yet this season')).toBeVisible()
  await expect(page.getByText('Sync off – data stays on this device')).toBeHidden()
})
