import { getOwnedRecords } from '@/domain/queries'
import { compareByDate } from '@/domain/sorting'

import { readStoredDatabase } from './createTestServices'
import { PROPERTY_ID } from './factories'
import { openTab, pressButton, selectOption } from './renderApp'

/** Opens a new application from the Dashboard. */
export async function openApplicationForm(choice = 'Fertilizer') {
  await pressButton('Add entry')
  await pressButton(choice)
}

export async function selectProduct(name) {
  await pressButton(/^Product, /)
  await selectOption(new RegExp(`^${name}`))
}

export async function selectAdHocProduct() {
  await pressButton(/^Product, /)
  await pressButton(/^One-off product/)
}

export async function selectUnit(label) {
  await pressButton(/^Unit, /)
  await selectOption(new RegExp(`^${label}, `))
}

/** Opens the only History row whose label matches `pattern`. */
export async function openHistoryEntry(pattern) {
  await openTab('History')
  await pressButton(pattern)
}

/** Returns the default property's applications as a relaunch would load them, oldest first. */
export async function readStoredApplications({ storage }) {
  const database = await readStoredDatabase(storage)
  return [...getOwnedRecords(database, 'application', PROPERTY_ID)].sort(compareByDate)
}
