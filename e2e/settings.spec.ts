import { expect, test } from '@playwright/test'

import { addFirstProperty, findControl, openApp, pressButton, selectOption } from './appDriver'
import { exportBackup, openSettings, pickBackup } from './backupDriver'

const sortRecords = (backup) =>
  JSON.parse(backup).records.sort((left, right) => left.id.localeCompare(right.id))

test('export, erase and restore preserve every record', async ({ page }) => {
  await openApp(page, { scenario: 'enthusiast' })
  await openSettings(page)
  const backup = await exportBackup(page)

  await pressButton(page, /^Erase all data/)
  await pressButton(page, 'Continue')
  await pressButton(page, 'Erase this device')
  await pressButton(page, 'I already use Sward')
  await pickBackup(page, backup)
  await pressButton(page, 'Restore')

  await openSettings(page)
  expect(sortRecords(await exportBackup(page))).toEqual(sortRecords(backup))
})

test('metric units persist across a reload', async ({ page }) => {
  await openApp(page)
  await addFirstProperty(page)
  await openSettings(page)

  await selectOption(page, 'Metric')
  await expect(findControl(page, 'radio', 'Metric')).toBeChecked()
  await page.reload()

  await expect(findControl(page, 'button', 'Front, switch lawn')).toContainText('465 m²')
})

test('corrupt storage opens its readable records', async ({ page }) => {
  await openApp(page, { scenario: 'homeowner', storage: 'corrupt' })

  await pressButton(page, /^Open what’s readable/)
  await pressButton(page, 'Open my records')

  await expect(findControl(page, 'button', 'Front, switch lawn')).toBeVisible()
})
