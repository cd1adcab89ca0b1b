import { screen } from '@testing-library/react-native'

import { createProperty } from './factories'
import { openTab, renderApp } from './renderApp'

/** Renders the app with the default property and `records`, on the History tab. */
export async function renderHistory(records, options) {
  const result = await renderApp({ records: [createProperty(), ...records], ...options })
  await openTab('History')
  return result
}

export function queryEntryRows() {
  return screen.queryAllByHintText('Edits this entry')
}

/** Returns "name, date" of each mounted row. FlashList mounts recycled rows in any order. */
export function listEntryLabels() {
  return queryEntryRows()
    .map(({ props }) => props.accessibilityLabel.split(' · ')[0])
    .sort()
}
