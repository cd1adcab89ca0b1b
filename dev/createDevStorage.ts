import type { IsoDate } from '@/domain/dates'
import type { KeyValueStorage } from '@/services/storage'

import { createBrowserStorage } from './browserStorage'
import { MemoryStorage } from './memoryStorage'
import { SCENARIOS } from './scenarios/scenarios'

/** A scenario stays in memory, because `localStorage` holds only 5 MB. */
export function createDevStorage(parameters: URLSearchParams, today: IsoDate): KeyValueStorage {
  const scenarioName = parameters.get('scenario')
  if (scenarioName === null)
    return createBrowserStorage(`device-${parameters.get('device') ?? '1'}/`)

  const generateRecords = SCENARIOS[scenarioName]
  if (!generateRecords) {
    throw new RangeError(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${scenarioName}`,
    )
  }
  return new MemoryStorage(generateRecords(today))
}
