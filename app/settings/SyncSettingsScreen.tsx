import FolderSync from 'lucide-react-native/icons/folder-sync'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'

import { AlertRow } from '@/components/ui/AlertRow'
import { StackHeader } from '@/components/ui/Headers'
import { IconTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { Screen } from '@/components/ui/Screen'
import { useSync } from '@/hooks/useSync'
import type { SyncDirectoryInfo } from '@/services/syncStore'

import { SkippedSnapshotsSection } from './SkippedSnapshotsSection'
import { SyncExplanation } from './SyncExplanation'
import { SyncSetupSteps } from './SyncSetupSteps'
import { SyncStatusCard } from './SyncStatusCard'
import { SyncSwitchRow } from './SyncSwitchRow'
import { useSyncDirectory } from './useSyncDirectory'

function DirectoryWarning({ isReachable, isLocalOnly }: SyncDirectoryInfo): ReactNode {
  if (isReachable && !isLocalOnly) return null
  return (
    <AlertRow
      tone="warning"
      icon={TriangleAlert}
      title={isReachable ? 'This folder is on this phone only' : 'Your sync folder can’t be found'}
      message={
        isReachable
          ? 'Your other devices can’t see it. Choose a folder in Google Drive or another cloud app.'
          : 'It was moved or deleted, or Sward lost access to it. Choose it again.'
      }
    />
  )
}

export function SyncSettingsScreen(): ReactNode {
  const { status } = useSync()
  const { directoryInfo, pickDirectory } = useSyncDirectory()
  const activeDirectory = status.state === 'off' ? null : directoryInfo

  return (
    <Screen header={<StackHeader title="Sync" />}>
      <SyncStatusCard onPickDirectory={pickDirectory} />
      {activeDirectory && <DirectoryWarning {...activeDirectory} />}
      <RowGroup>
        <SyncSwitchRow />
        {activeDirectory?.isReachable && (
          <ListRow
            title="Change sync folder"
            subtitle="Use the same folder on every device"
            leading={<IconTile icon={FolderSync} tone="mow" />}
            hasChevron
            onPress={pickDirectory}
          />
        )}
      </RowGroup>
      {status.state === 'unavailable' && <SyncSetupSteps />}
      <SkippedSnapshotsSection snapshots={status.skippedSnapshots} />
      <SyncExplanation />
    </Screen>
  )
}
