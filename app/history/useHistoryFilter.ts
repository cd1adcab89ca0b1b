import { useState } from 'react'

import { EMPTY_FILTER, type HistoryFilter } from '@/domain/historyFilter'

export interface FilterProps {
  filter: HistoryFilter
  onChange(changes: Partial<HistoryFilter>): void
}

/** When `propertyId` changes only the type is kept: seasons, products and notes differ by property. */
export function useHistoryFilter(propertyId: string): FilterProps {
  const [filter, setFilter] = useState(EMPTY_FILTER)
  const [filteredPropertyId, setFilteredPropertyId] = useState(propertyId)
  if (propertyId !== filteredPropertyId) {
    setFilteredPropertyId(propertyId)
    setFilter({ ...EMPTY_FILTER, type: filter.type })
  }
  return {
    filter,
    onChange: (changes) => setFilter((currentFilter) => ({ ...currentFilter, ...changes })),
  }
}
