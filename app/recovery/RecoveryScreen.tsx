import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up'
import FileBraces from 'lucide-react-native/icons/file-braces'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { TabHeader } from '@/components/ui/Headers'
import { Screen } from '@/components/ui/Screen'
import { useAppState } from '@/hooks/useAppStore'
import { exportRawData } from '@/store/recoveryActions'

import { useRecoveryActions } from './useRecoveryActions'
import { ExportRow } from '../settings/ExportRow'
import { RestoreRow } from '../settings/RestoreRow'
import { SettingsGroup } from '../settings/SettingsGroup'
import { TaskRow } from '../settings/TaskRow'

const EXPLANATIONS = {
  unreadable: {
    icon: HardDrive,
    tone: 'warning',
    title: 'Your records didn’t open',
    message:
      'This phone’s storage didn’t answer. Nothing was changed. Try again, or restart your phone.',
  },
  corrupt: {
    icon: TriangleAlert,
    tone: 'warning',
    title: 'Some records are damaged',
    message:
      'Sward hasn’t changed anything. Whatever you choose, it keeps a copy of the damaged part.',
  },
  newerVersion: {
    icon: CircleArrowUp,
    tone: 'fertilizer',
    title: 'Update Sward to continue',
    message:
      'Your records were saved by a newer version. They are untouched, and will open once you update the app.',
  },
} as const

/** Replaces the navigator while stored data cannot be loaded. */
export function RecoveryScreen(): ReactNode {
  const loadStatus = useAppState((state) => state.loadStatus)
  const { retryLoad, openValidRecords, repairProgress, restoreTarget } = useRecoveryActions()
  if (loadStatus === 'loading' || loadStatus === 'ready') return null

  return (
    <Screen
      header={<TabHeader title="Sward" />}
      footer={<Button label="Try again" onPress={retryLoad} />}
    >
      <EmptyState {...EXPLANATIONS[loadStatus]} />
      <SettingsGroup title="What you can do">
        {loadStatus === 'corrupt' && (
          <TaskRow
            icon={FolderOpen}
            tone="fertilizer"
            title="Open what’s readable"
            subtitle="The damaged part is set aside"
            progress={repairProgress}
            onPress={openValidRecords}
          />
        )}
        {loadStatus !== 'newerVersion' && (
          <RestoreRow subtitle="Adds it to what’s still readable" target={restoreTarget} />
        )}
        <ExportRow
          icon={FileBraces}
          tone="other"
          title="Export raw data"
          subtitle="Everything, exactly as stored"
          exportFile={exportRawData}
        />
      </SettingsGroup>
    </Screen>
  )
}
