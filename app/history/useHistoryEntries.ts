import { useMemo } from 'react'

import { listHistoryEntries, type HistoryEntry } from '@/domain/history'
import { getOwnedRecords } from '@/domain/queries'
import { useAppState } from '@/hooks/useAppStore'

/** Newest first. The array keeps its identity until an entry of the property changes. */
export function useHistoryEntries(propertyId: string): HistoryEntry[] {
  const mows = useAppState(({ database }) => getOwnedRecords(database, 'mow', propertyId))
  const applications = useAppState(({ database }) =>
    getOwnedRecords(database, 'application', propertyId),
  )
  return useMemo(() => listHistoryEntries(mows, applications), [mows, applications])
}
