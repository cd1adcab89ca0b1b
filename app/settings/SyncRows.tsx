import { useNavigation } from '@react-navigation/native'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactNode } from 'react'

import { IconTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { useSync } from '@/hooks/useSync'

import { SyncSwitchRow } from './SyncSwitchRow'
import { useSyncDescription } from './useSyncDescription'
import { useSyncDirectory } from './useSyncDirectory'

/** The Sync group of the Settings screen. */
export function SyncRows(): ReactNode {
  const navigation = useNavigation()
  const { status, syncNow } = useSync()
  const { directoryInfo } = useSyncDirectory()
  const { icon, tone, title, message } = useSyncDescription(status, directoryInfo)
  const skippedCount = status.skippedSnapshots.length

  return (
    <RowGroup>
      <SyncSwitchRow />
      <ListRow
        title={title}
        subtitle={message}
        badge={skippedCount > 0 ? { label: `${skippedCount} skipped`, tone: 'warning' } : undefined}
        leading={<IconTile icon={icon} tone={tone} />}
        hasChevron
        onPress={() => navigation.navigate('SyncSettings')}
      />
      {status.state !== 'off' && status.state !== 'unavailable' && (
        <ListRow
          title="Sync now"
          leading={<IconTile icon={RefreshCw} tone="other" />}
          aria-busy={status.state === 'syncing'}
          onPress={syncNow}
        />
      )}
    </RowGroup>
  )
}
