import { readdirSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'

import { openApp } from './appDriver'

const STATES_DIRECTORY = path.join(__dirname, 'states')

/** Each file in states/ exports `STATES`: `{ name, parameters, open(page) }` per screen state. */
export const SCREEN_STATES = readdirSync(STATES_DIRECTORY).flatMap(
  (fileName) => createRequire(__filename)(path.join(STATES_DIRECTORY, fileName)).STATES,
)

/** Long enough for a sheet to open and for a list to measure its rows. */
const SETTLE_DURATION_MS = 500

export async function openScreenState(page, state) {
  await openApp(page, state.parameters)
  await state.open?.(page)
  await page.waitForTimeout(SETTLE_DURATION_MS)
}
