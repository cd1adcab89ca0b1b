import { readFileSync } from 'node:fs'

import { pressButton } from './appDriver'

export const openSettings = (page) => pressButton(page, 'Settings')

/** Resolves with the text of the downloaded backup. */
export async function exportBackup(page) {
  const download = page.waitForEvent('download')
  await pressButton(page, /^Export all data/)
  return readFileSync(await (await download).path(), 'utf8')
}

export async function pickBackup(page, content) {
  const fileChooser = page.waitForEvent('filechooser')
  await pressButton(page, /^Restore a backup/)
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) }
  await (await fileChooser).setFiles(file)
}
