import { useMemo } from 'react'

import { listCapUsages, type ProductCapUsage } from '@/domain/caps'
import { useDatabase } from '@/hooks/useAppStore'
import { useCurrentSeason, useSelectedProperty } from '@/hooks/useSelectedProperty'

/** Returns the selected property's caps with their use this season, the most used first. */
export function useCapUsages(): ProductCapUsage[] {
  const database = useDatabase()
  const { id: propertyId } = useSelectedProperty()
  const season = useCurrentSeason()
  return useMemo(() => listCapUsages(database, propertyId, season), [database, propertyId, season])
}
