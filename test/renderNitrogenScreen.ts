import { createProperty } from './factories'
import { pressButton, renderApp } from './renderApp'

/** Renders the app with the default property and `records`, and opens the Nitrogen screen. */
export async function renderNitrogenScreen(records, options) {
  const result = await renderApp({ records: [createProperty(), ...records], ...options })
  await pressButton(/^Nitrogen · /)
  return result
}
