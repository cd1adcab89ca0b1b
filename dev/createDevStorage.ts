import type { IsoDate } from '@/domain/dates'
import type { KeyValueStorage } from '@/services/storage'

import { createBrowserStorage } from './browserStorage'

export function createDevStorage(parameters: URLSearchParams, _today: IsoDate): KeyValueStorage {
  return createBrowserStorage(`device-${parameters.get('device') ?? '1'}/`)
}
