import { pressButton } from './appDriver'

export async function openMowForm(page) {
  await pressButton(page, 'Add entry')
  await pressButton(page, 'Mow')
}
