import { useMemo, type ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { Sheet } from '@/components/ui/Sheet'
import type { HistoryEntry } from '@/domain/history'
import { EMPTY_FILTER, listFilterLabels, listLoggedProducts } from '@/domain/historyFilter'
import { formatEntryCount } from '@/domain/labels'

import { DateRangeFilter } from './DateRangeFilter'
import { ProductFilter } from './ProductFilter'
import type { FilterProps } from './useHistoryFilter'

interface FilterSheetProps extends FilterProps {
  /** Every entry of the property, newest first. */
  entries: readonly HistoryEntry[]
  matchCount: number
  onClose(): void
}

/** Each choice applies at once, so dismissing the sheet keeps it. */
export function FilterSheet(props: FilterSheetProps): ReactNode {
  const { filter, onChange, entries, matchCount, onClose } = props
  const products = useMemo(() => listLoggedProducts(entries), [entries])
  const isFiltered = filter.range !== null || listFilterLabels(filter).length > 0

  return (
    <Sheet title="Filter" onClose={onClose}>
      <SectionHeader variant="overline" title="Season or dates" />
      <DateRangeFilter
        entries={entries}
        range={filter.range}
        onChange={(range) => onChange({ range })}
      />
      {(products.length > 0 || filter.product) && (
        <ProductFilter
          products={products}
          product={filter.product}
          onChange={(product) => onChange({ product })}
        />
      )}
      <Button
        label={matchCount > 0 ? `Show ${formatEntryCount(matchCount)}` : 'No entries match'}
        isDisabled={matchCount === 0}
        onPress={onClose}
      />
      <Button
        variant="secondary"
        label="Clear filters"
        isDisabled={!isFiltered}
        onPress={() => onChange(EMPTY_FILTER)}
      />
    </Sheet>
  )
}
