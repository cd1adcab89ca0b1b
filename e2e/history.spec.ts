import { readFile } from 'node:fs/promises'

import { expect, test } from '@playwright/test'

import { findControl, openApp, openTab, pressButton, selectOption } from './appDriver'
import { dragRowLeft, swipeRowLeft } from './historyDriver'

const LATEST_MOW = /^Mow, Sep 9 /

test.beforeEach(async ({ page }) => {
  await openApp(page, { scenario: 'enthusiast' })
  await openTab(page, 'History')
})

test('history filters by season and product', async ({ page }) => {
  await pressButton(page, 'Filter entries')
  await selectOption(page, 'This season')
  await pressButton(page, /^Product, /)
  await selectOption(page, 'T-Nex')
  await pressButton(page, 'Show 6 entries')

  await expect(findControl(page, 'button', /^T-Nex, /)).toHaveCount(6)
  await expect(findControl(page, 'button', /^Mow, /)).toHaveCount(0)
})

test('history returns to the top when the filter changes', async ({ page }) => {
  await findControl(page, 'button', LATEST_MOW).hover()
  await page.mouse.wheel(0, 4000)
  await expect(page.getByText('September 2027')).toBeHidden()

  await selectOption(page, 'Mows')

  await expect(page.getByText('September 2027')).toBeInViewport()
})

test('history deletes a swiped row and restores it on undo', async ({ page }) => {
  const row = findControl(page, 'button', LATEST_MOW).first()
  const initialBox = await row.boundingBox()

  await swipeRowLeft(page, LATEST_MOW)
  await expect(page.getByText('0.75 lb N / 1,000 · 1 mow')).toBeVisible()
  await pressButton(page, 'Undo')

  await expect(page.getByText('0.75 lb N / 1,000 · 2 mows')).toBeVisible()
  await expect.poll(() => row.boundingBox()).toEqual(initialBox)
})

test('history keeps a row after a short drag', async ({ page }) => {
  const row = findControl(page, 'button', LATEST_MOW).first()
  const initialBox = await row.boundingBox()

  await dragRowLeft(page, LATEST_MOW, 40)
  await page.mouse.up()

  await expect.poll(() => row.boundingBox()).toEqual(initialBox)
  await expect(findControl(page, 'button', 'Undo')).toBeHidden()
})

test('history opens a row that was swiped and then restored', async ({ page }) => {
  await swipeRowLeft(page, LATEST_MOW)
  await pressButton(page, 'Undo')

  await pressButton(page, LATEST_MOW)

  await expect(findControl(page, 'button', 'Delete mow')).toBeVisible()
})

test('history downloads the filtered entries as CSV', async ({ page }) => {
  await selectOption(page, 'PGR')
  await pressButton(page, 'Filter entries')
  await selectOption(page, 'This season')
  await pressButton(page, 'Show 6 entries')
  await pressButton(page, 'Export entries')

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /^CSV spreadsheet/),
  ])

  const lines = (await readFile(await download.path(), 'utf8')).split('\r\n')
  expect(download.suggestedFilename()).toBe('Sward Front 2027-01-01 to 2027-12-31.csv')
  expect(lines).toHaveLength(7)
  expect(lines.at(-1)).toMatch(/^2027-08-21,Front,PGR,T-Nex,1\.5,fl oz,5000,sq ft,/)
})
