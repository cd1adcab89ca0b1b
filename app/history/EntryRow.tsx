import { useNavigation } from '@react-navigation/native'
import { memo, type ReactNode } from 'react'

import { ApplicationRow } from '@/components/ApplicationRow'
import { CategoryTile } from '@/components/ui/IconTile'
import { ListRow, type ListRowProps } from '@/components/ui/ListRow'
import { getEntryName, isApplication, type HistoryEntry } from '@/domain/history'
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo'
import { useFormatter } from '@/hooks/useFormatter'

import { formatEntrySubtitle } from './entrySubtitle'
import { SwipeToDelete } from './SwipeToDelete'

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }]

export const EntryRow = memo(function EntryRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const navigation = useNavigation()
  const formatter = useFormatter()
  const deleteWithUndo = useDeleteWithUndo()
  const name = getEntryName(entry)
  const deleteEntry = (): Promise<boolean> => deleteWithUndo(entry, `${name} deleted`)

  const rowProps: Partial<ListRowProps> = {
    subtitle: formatEntrySubtitle(entry, formatter),
    accessibilityHint: 'Edits this entry',
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === 'delete') void deleteEntry()
    },
  }

  return (
    <SwipeToDelete recordId={entry.id} onDelete={deleteEntry}>
      {isApplication(entry) ? (
        <ApplicationRow
          {...rowProps}
          application={entry}
          onPress={() => navigation.navigate('ApplicationForm', { applicationId: entry.id })}
        />
      ) : (
        <ListRow
          {...rowProps}
          title={name}
          value={formatter.formatMeasure(entry.heightIn, 'height')}
          leading={<CategoryTile category="mow" />}
          onPress={() => navigation.navigate('MowForm', { mowId: entry.id })}
        />
      )}
    </SwipeToDelete>
  )
})
