import { useMemo, useState, type ReactNode } from 'react'

import { Screen } from '@/components/ui/Screen'
import { EMPTY_FILTER, filterEntries } from '@/domain/historyFilter'
import { useShowToast } from '@/hooks/useOverlay'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'

import { NoEntriesState, NoMatchState } from './EmptyStates'
import { ExportSheet } from './ExportSheet'
import { FilterSheet } from './FilterSheet'
import { HistoryHeader } from './HistoryHeader'
import { HistoryList } from './HistoryList'
import { useHistoryEntries } from './useHistoryEntries'
import { useHistoryExport } from './useHistoryExport'
import { useHistoryFilter } from './useHistoryFilter'

export function HistoryScreen(): ReactNode {
  const showToast = useShowToast()
  const { id: propertyId } = useSelectedProperty()
  const entries = useHistoryEntries(propertyId)
  const { filter, onChange } = useHistoryFilter(propertyId)
  const matchingEntries = useMemo(() => filterEntries(entries, filter), [entries, filter])
  // Held here, so that reopening the sheet cannot start a second export.
  const historyExport = useHistoryExport(matchingEntries, filter)
  const [openSheet, setOpenSheet] = useState<'filter' | 'export' | null>(null)
  const closeSheet = (): void => setOpenSheet(null)

  function openExportSheet(): void {
    if (matchingEntries.length === 0)
      return showToast({ message: 'No entries match, so there’s nothing to export.' })
    historyExport.clearFailure()
    setOpenSheet('export')
  }

  return (
    <>
      <Screen
        isScrollable={false}
        header={
          <HistoryHeader
            key={propertyId}
            filter={filter}
            onChange={onChange}
            entryCount={entries.length}
            matchCount={matchingEntries.length}
            onOpenFilter={() => setOpenSheet('filter')}
            onOpenExport={openExportSheet}
          />
        }
      >
        <HistoryList
          entries={matchingEntries}
          filter={filter}
          emptyState={
            entries.length === 0 ? (
              <NoEntriesState />
            ) : (
              <NoMatchState onClearFilter={() => onChange(EMPTY_FILTER)} />
            )
          }
        />
      </Screen>
      {openSheet === 'filter' && (
        <FilterSheet
          filter={filter}
          onChange={onChange}
          entries={entries}
          matchCount={matchingEntries.length}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'export' && (
        <ExportSheet
          historyExport={historyExport}
          filter={filter}
          entryCount={matchingEntries.length}
          onClose={closeSheet}
        />
      )}
    </>
  )
}
