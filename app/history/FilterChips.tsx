import type { ReactNode } from 'react'

import { Chip, ChipRow } from '@/components/ui/Chip'
import type { EntryType } from '@/domain/history'
import { formatPeriod, TYPE_FILTER_LABELS } from '@/domain/historyFilter'
import { APPLICATION_TYPES } from '@/domain/records'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'

import type { FilterProps } from './useHistoryFilter'

const TYPE_OPTIONS: readonly (EntryType | null)[] = [null, 'mow', ...APPLICATION_TYPES]

/** The type choices, and under them a removable chip for each filter that the sheet has set. */
export function FilterChips({ filter, onChange }: FilterProps): ReactNode {
  const { seasonStartMonth } = useSelectedProperty()
  const { range, product } = filter
  return (
    <>
      <ChipRow>
        {TYPE_OPTIONS.map((type) => (
          <Chip
            key={type ?? 'all'}
            label={type ? TYPE_FILTER_LABELS[type] : 'All'}
            isSelected={filter.type === type}
            onPress={() => onChange({ type })}
          />
        ))}
      </ChipRow>
      {(range || product) && (
        <ChipRow>
          {range && (
            <Chip
              isRemovable
              label={formatPeriod(range, seasonStartMonth)}
              onPress={() => onChange({ range: null })}
            />
          )}
          {product && (
            <Chip isRemovable label={product.name} onPress={() => onChange({ product: null })} />
          )}
        </ChipRow>
      )}
    </>
  )
}
