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

import { SkippedSnapshotsSection } from './SkippedSnapshotsSection'
import { SyncExplanation } from './SyncExplanation'
import { SyncSetupSteps } from './SyncSetupSteps'
import { SyncStatusCard } from './SyncStatusCard'
import { SyncSwitchRow } from './SyncSwitchRow'
import { useSyncDirectory } from './useSyncDirectory'

export function SyncSettingsScreen(): ReactNode {
  const { status } = useSync()
  const { directoryInfo, pickDirectory } = useSyncDirectory()
  const isUnavailable = status.state === 'unavailable'

  return (
    <Screen header={<StackHeader title="Sync" />}>
      <SyncStatusCard directoryInfo={directoryInfo} pickDirectory={pickDirectory} />
      {isUnavailable && directoryInfo?.isReachable === false && (
        <AlertRow
          tone="warning"
          icon={TriangleAlert}
          title="Your sync folder can’t be found"
          message="It was moved or deleted, or Sward lost access to it. Choose it again."
        />
      )}
      <RowGroup>
        <SyncSwitchRow />
        {directoryInfo?.isReachable && (
          <ListRow
            title="Change sync folder"
            subtitle="Use the same one on every device"
            leading={<IconTile icon={FolderSync} tone="mow" />}
            hasChevron
            onPress={pickDirectory}
          />
        )}
      </RowGroup>
      {isUnavailable && <SyncSetupSteps />}
      <SkippedSnapshotsSection snapshots={status.skippedSnapshots} />
      <SyncExplanation />
    </Screen>
  )
}
