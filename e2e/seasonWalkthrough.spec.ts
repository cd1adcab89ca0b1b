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

// Each test starts from a fresh install, and reopens the app on later dates with its stored data.

async function startFirstSeason(page, goal) {
  await openApp(page, { today: '2027-04-03' })
  await addFirstProperty(page)
  await pressButton(page, 'Set a goal')
  await fillField(page, 'Season goal', goal)
  await pressButton(page, 'Save goal')
}

async function logNewProduct(page, { choice, options = [], fields, amount }) {
  await pressButton(page, 'Add entry')
  await pressButton(page, choice)
  await pressButton(page, /^Product, /)
  await pressButton(page, /^Add a product/)
  await expect(findControl(page, 'button', 'Save product')).toBeVisible()
  for (const option of options) await selectOption(page, option)
  for (const [label, text] of Object.entries(fields)) await fillField(page, label, text)
  await pressButton(page, 'Save product')
  await fillField(page, 'Amount used', amount)
  await saveApplication(page)
}

async function saveApplication(page) {
  await pressButton(page, 'Save application')
  await expect(page.getByText('Application saved')).toBeVisible()
}

async function openLogAgain(page, today, productName) {
  await openApp(page, { today })
  await pressButton(page, 'Add entry')
  await page.getByRole('dialog').getByRole('button', { name: productName }).click()
}

const TURF_FOOD = {
  choice: 'Fertilizer',
  fields: {
    'Product name': 'Turf food',
    Nitrogen: '25',
    'Package size': '50',
    'Package cost': '30',
  },
  amount: '20',
}

test('a homeowner meets the goal and starts the next season with it', async ({ page }) => {
  await startFirstSeason(page, '3')
  await logNewProduct(page, TURF_FOOD)
  await openLogAgain(page, '2027-05-29', 'Turf food')
  await saveApplication(page)
  await pressButton(page, /^Nitrogen · 2027 season, 2\.00 /)
  await pressButton(page, /^Plan the rest/)
  await pressButton(page, /^Save (1 )?plan$/)
  await expect(page.getByText('On track for your goal')).toBeVisible()

  await openApp(page, { today: '2027-11-20' })
  await openTab(page, 'Plan')
  await pressButton(page, /^Mark done/)
  await saveApplication(page)
  await openApp(page, { today: '2028-01-10' })

  await expect(
    findControl(page, 'button', /^Nitrogen · 2028 season, 0\.00 of 3\.00 /),
  ).toBeVisible()
  await expect(
    findControl(page, 'button', /^See your 2027 season, It ended at 3\.00 /),
  ).toBeVisible()
})

test('an enthusiast passes a cap, which resets in the next season', async ({ page }) => {
  await startFirstSeason(page, '4')
  await logNewProduct(page, {
    choice: 'Herbicide/PGR',
    options: ['PGR', 'Liquid'],
    fields: { 'Product name': 'T-Nex', 'Package size': '32', 'Package cost': '40' },
    amount: '2.5',
  })
  await pressButton(page, /^Manage/)
  await pressButton(page, /^Add (a )?cap/)
  await pressButton(page, /^Product, /)
  await selectOption(page, /^T-Nex/)
  await fillField(page, 'Most per season', '0.75')
  await pressButton(page, 'Save cap')
  await expect(page.getByText('Cap saved')).toBeVisible()
  await openLogAgain(page, '2027-06-12', 'T-Nex')
  await pressButton(page, 'Save application')
  await pressButton(page, 'Log it anyway')
  await expect(findControl(page, 'button', /^T-Nex is over its cap/)).toBeVisible()

  await openApp(page, { today: '2028-01-10' })

  await expect(findControl(page, 'button', /^Within your caps/)).toBeVisible()
})

test('a professional feeds two properties from one stock and exports last season', async ({
  page,
}) => {
  await startFirstSeason(page, '4')
  await logNewProduct(page, TURF_FOOD)
  await pressButton(page, /switch lawn$/)
  await pressButton(page, 'Add a lawn')
  await fillField(page, 'Lawn name', '12 Alder Court')
  await fillField(page, 'Lawn area', '10,000')
  await pressButton(page, 'Add lawn')
  await pressButton(page, 'Add entry')
  await pressButton(page, 'Fertilizer')
  await pressButton(page, /^Product, /)
  await selectOption(page, /^Turf food/)
  await fillField(page, 'Amount used', '40')
  await saveApplication(page)

  await openApp(page, { today: '2028-01-10' })
  await openTab(page, 'Inventory')
  await expect(findControl(page, 'button', /^Turf food.*−10 lb/)).toBeVisible()
  await openTab(page, 'History')
  await pressButton(page, /^Export/)
  const downloadEvent = page.waitForEvent('download')
  await pressButton(page, /CSV/)

  expect((await downloadEvent).suggestedFilename()).toMatch(/Alder.*\.csv$/)
})
