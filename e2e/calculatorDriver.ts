import { fillField, openTab, pressButton, selectOption } from './appDriver'

/** `fields` maps a field's label to the text to type. */
export async function fillCalculator(page, { mode = 'Granular', productName, fields = {} }) {
  await openTab(page, 'Calculator')
  await selectOption(page, mode)
  if (productName) {
    await pressButton(page, /^Product \(optional\)/)
    await selectOption(page, productName)
  }
  for (const [label, text] of Object.entries(fields)) await fillField(page, label, text)
}

export async function openPlanner(page) {
  await pressButton(page, /^Nitrogen · /)
  await pressButton(page, 'Plan the rest of the season')
}
