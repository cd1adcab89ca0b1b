import { findControl } from './appDriver'

/** Presses a row and drags it left by `distance` pixels. The caller releases the mouse. */
export async function dragRowLeft(page, name, distance) {
  const row = findControl(page, 'button', name).first()
  await row.hover()
  const { x, y, width, height } = await row.boundingBox()
  const startX = x + width - 20
  await page.mouse.move(startX, y + height / 2)
  await page.mouse.down()
  await page.mouse.move(startX - distance, y + height / 2, { steps: 12 })
}

export async function swipeRowLeft(page, name) {
  await dragRowLeft(page, name, 220)
  await page.mouse.up()
}
