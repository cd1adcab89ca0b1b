import { AxeBuilder } from '@axe-core/playwright'
import { expect, test } from '@playwright/test'

import { openScreenState, SCREEN_STATES } from './screenStates'

const MIN_TOUCH_SIZE = 44
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze()
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  )
}

function listSmallControls(page) {
  const controls = ['button', 'radio', 'tab', 'switch', 'textbox']
    .map((role) => page.getByRole(role))
    .reduce((allControls, roleControls) => allControls.or(roleControls))
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        .filter(
          ({ offsetWidth, offsetHeight }) =>
            offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minSize,
        )
        .map((element) => `${element.ariaLabel}: ${element.offsetWidth} x ${element.offsetHeight}`),
    MIN_TOUCH_SIZE,
  )
}

for (const state of SCREEN_STATES) {
  test(`${state.name} meets the accessibility rules in both themes`, async ({ page }) => {
    await openScreenState(page, state)

    expect.soft(await listSmallControls(page)).toEqual([])
    expect.soft(await listViolations(page)).toEqual([])
    await page.emulateMedia({ colorScheme: 'dark' })
    expect.soft(await listViolations(page)).toEqual([])
  })
}
