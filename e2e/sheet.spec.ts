import { expect, test } from '@playwright/test'

import { findControl, openApp, pressButton } from './appDriver'

const BACKDROP_POINT = { x: 195, y: 20 }

/** Clicks `point` as soon as the next sheet mounts, which precedes that sheet's first layout. */
function clickOnSheetMount(page, point) {
  return page.evaluate(
    ({ x, y }) =>
      new Promise((resolve) => {
        new MutationObserver((_mutations, observer) => {
          if (!document.querySelector('[role=dialog]')) return
          observer.disconnect()
          document.elementFromPoint(x, y).click()
          resolve()
        }).observe(document.body, { childList: true, subtree: true })
      }),
    point,
  )
}

test.beforeEach(({ page }) => openApp(page, { scenario: 'enthusiast' }))

test('a press on the backdrop closes an open sheet', async ({ page }) => {
  await pressButton(page, 'Add entry')
  await findControl(page, 'button', 'Dismiss').hover()

  await page.mouse.click(BACKDROP_POINT.x, BACKDROP_POINT.y)

  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0)
})

test('a press on the backdrop closes a sheet before its first layout', async ({ page }) => {
  await Promise.all([clickOnSheetMount(page, BACKDROP_POINT), pressButton(page, 'Add entry')])

  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0)
})
