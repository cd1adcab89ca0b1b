import { screen } from '@testing-library/react-native'

import { createProduct, createProperty, createRestock } from './factories'
import { openTab, pressButton, renderApp } from './renderApp'

/** The default property and product, with 50 lb in stock. */
export const BASE_RECORDS = [createProperty(), createProduct(), createRestock()]

export async function renderPlanTab(records = [], options = {}) {
  const result = await renderApp({ records: [...BASE_RECORDS, ...records], ...options })
  await openTab('Plan')
  return result
}

export const getButton = (name) => screen.getByRole('button', { name })
export const openPlanSheet = () => pressButton(/^Turf food 24-0-6, /)
