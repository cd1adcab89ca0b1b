import Search from 'lucide-react-native/icons/search'
import Share from 'lucide-react-native/icons/share'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useState, type ReactNode } from 'react'

import { SearchInput } from '@/components/form/SearchInput'
import { TabHeader } from '@/components/ui/Headers'
import { IconButton } from '@/components/ui/IconButton'
import { formatEntryCount, joinDetails } from '@/domain/labels'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'

import { FilterChips } from './FilterChips'
import type { FilterProps } from './useHistoryFilter'

interface HistoryHeaderProps extends FilterProps {
  entryCount: number
  matchCount: number
  onOpenFilter(): void
  onOpenExport(): void
}

export function HistoryHeader(props: HistoryHeaderProps): ReactNode {
  const { filter, onChange, entryCount, matchCount, onOpenFilter, onOpenExport } = props
  const { name } = useSelectedProperty()
  const [isSearchOpen, setIsSearchOpen] = useState(false)

  function closeSearch(): void {
    setIsSearchOpen(false)
    onChange({ searchText: '' })
  }

  if (entryCount === 0) return <TabHeader title="History" subtitle={name} />
  return (
    <>
      <TabHeader
        title="History"
        subtitle={joinDetails(formatEntryCount(matchCount), name)}
        actions={
          <>
            {!isSearchOpen && (
              <IconButton
                icon={Search}
                accessibilityLabel="Search entries"
                onPress={() => setIsSearchOpen(true)}
              />
            )}
            <IconButton
              icon={SlidersHorizontal}
              accessibilityLabel="Filter entries"
              onPress={onOpenFilter}
            />
            <IconButton icon={Share} accessibilityLabel="Export entries" onPress={onOpenExport} />
          </>
        }
      />
      {isSearchOpen && (
        <SearchInput
          label="Search names and notes"
          value={filter.searchText}
          onChangeText={(searchText) => onChange({ searchText })}
          onClose={closeSearch}
        />
      )}
      <FilterChips filter={filter} onChange={onChange} />
    </>
  )
}
