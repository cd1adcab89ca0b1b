import { getProperties } from '@/domain/queries'
import type { Property } from '@/domain/records'

import type { AppState } from './appStore'

/** Falls back to the first property when the remembered one is gone. */
export function getSelectedProperty({ database, settings }: AppState): Property | undefined {
  const properties = getProperties(database)
  return properties.find(({ id }) => id === settings.selectedPropertyId) ?? properties[0]
}
