import { test } from '@playwright/test'

import { openScreenState, SCREEN_STATES } from './screenStates'

const VARIANTS = [
  { name: 'light', width: 390, height: 844, colorScheme: 'light' },
  { name: 'dark', width: 390, height: 844, colorScheme: 'dark' },
  { name: 'small', width: 320, height: 640, colorScheme: 'light' },
  { name: 'large', width: 430, height: 932, colorScheme: 'dark' },
  { name: 'tablet', width: 820, height: 1180, colorScheme: 'light' },
  // Tall enough to show what a phone reaches by scrolling.
  { name: 'tall', width: 390, height: 2200, colorScheme: 'light' },
]

for (const { name, width, height, colorScheme } of VARIANTS) {
  test.describe(`@${name}`, () => {
    test.use({ viewport: { width, height }, colorScheme, deviceScaleFactor: 2 })

    for (const state of SCREEN_STATES) {
      test(state.name, async ({ page }) => {
        const session = await page.context().newCDPSession(page)
        const insets = width === 320 ? { top: 20 } : { top: 47, bottom: 24 }
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets })
        await openScreenState(page, state)
        await page.screenshot({ path: `screenshots/${name}/${state.name}.png` })
      })
    }
  })
}
