import { fillField, pressButton, selectOption } from './appDriver'

export const openLimits = (page) => pressButton(page, 'Manage')

export async function openGoalForm(page) {
  await openLimits(page)
  await pressButton(page, /^(Edit goal|Set a goal)$/)
}

export async function openNewCapForm(page) {
  await openLimits(page)
  await pressButton(page, 'Add cap')
}

export async function fillCap(page, productName, amountText) {
  await pressButton(page, /^Product, /)
  await selectOption(page, productName)
  await fillField(page, 'Most per season', amountText)
}
