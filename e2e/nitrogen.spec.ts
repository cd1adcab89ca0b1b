import { expect, test } from '@playwright/test'

import { fillField, findControl, openApp, pressButton } from './appDriver'

test.use({ hasTouch: true })

async function openNitrogen(page, parameters = { scenario: 'enthusiast' }) {
  await openApp(page, parameters)
  await pressButton(page, /^Nitrogen · /)
  const chart = page.getByRole('slider', { name: /^Nitrogen chart/ })
  await expect(chart).toBeVisible()
  return chart
}

test('a tap on the chart shows the nearest application, and a second tap hides it', async ({
  page,
}) => {
  const chart = await openNitrogen(page)
  const position = { x: 170, y: 120 }

  await chart.tap({ position })
  await expect(chart.getByText('Jul 3 · +0.20')).toBeVisible()

  await chart.tap({ position })
  await expect(chart.getByText('Jul 3 · +0.20')).toBeHidden()
})

test('a horizontal drag moves the selection to a planned application', async ({ page }) => {
  const chart = await openNitrogen(page)
  const { x, y, width } = await chart.boundingBox()

  await page.mouse.move(x + 60, y + 120)
  await page.mouse.down()
  await page.mouse.move(x + width - 10, y + 120, { steps: 10 })

  await expect(chart.getByText('Would reach 3.95')).toBeVisible()
})

test('a vertical drag on the chart selects nothing', async ({ page }) => {
  const chart = await openNitrogen(page)
  const { x, y } = await chart.boundingBox()

  await page.mouse.move(x + 170, y + 160)
  await page.mouse.down()
  await page.mouse.move(x + 190, y + 20, { steps: 10 })
  await page.mouse.up()

  await expect(chart).toHaveAttribute('aria-valuetext', 'No feeding selected')
})

test('deleting an application lowers the total until it is undone', async ({ page }) => {
  const chart = await openNitrogen(page)

  await pressButton(page, /^Liquid 18-0-1, Jul 3/)
  await pressButton(page, 'Delete feeding')
  await expect(chart).toHaveAccessibleName(/2\.50 lb N/)

  await pressButton(page, 'Undo')
  await expect(chart).toHaveAccessibleName(/2\.70 lb N/)
})

test('one density counts every uncounted application of a product', async ({ page }) => {
  const chart = await openNitrogen(page, { scenario: 'extremes', today: '2028-08-10' })

  await pressButton(page, 'Add density')
  await fillField(page, 'Density of Liquid 18-0-1', '10.4')
  await pressButton(page, 'Save and count')

  await expect(chart).toHaveAccessibleName(/from 62 feedings/)
})

test('a typed density survives a press outside its sheet', async ({ page }) => {
  await openNitrogen(page, { scenario: 'extremes', today: '2028-08-10' })
  await pressButton(page, 'Add density')
  await fillField(page, 'Density of Liquid 18-0-1', '10.4')

  await page.mouse.click(195, 200)
  await pressButton(page, 'Keep editing')

  await expect(findControl(page, 'textbox', 'Density of Liquid 18-0-1')).toHaveValue('10.4')
})
