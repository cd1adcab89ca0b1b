import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState, type ReactNode } from 'react'

import { EmptyState } from '@/components/ui/EmptyState'

import { AddEntrySheet } from '../dashboard/AddEntrySheet'

export function NoEntriesState(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      <EmptyState
        icon={ClipboardList}
        title="No entries yet"
        message="Every mow, feeding and spray you log is kept here, season after season."
        action={{ label: 'Log an entry', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <AddEntrySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}

export function NoMatchState({ onClearFilter }: { onClearFilter(): void }): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      tone="other"
      title="No entries match"
      message="Try other dates or words, or clear the filters to see everything."
      action={{ label: 'Clear filters', onPress: onClearFilter }}
    />
  )
}
