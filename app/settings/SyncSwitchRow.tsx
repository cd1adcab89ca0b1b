import Cloud from 'lucide-react-native/icons/cloud'
import type { ReactNode } from 'react'

import { IconTile } from '@/components/ui/IconTile'
import { SwitchRow } from '@/components/ui/SwitchRow'
import { useAppState, useAppStore } from '@/hooks/useAppStore'
import { useRunWrite } from '@/hooks/useRunWrite'
import { updateSettings } from '@/store/settingsActions'

export function SyncSwitchRow(): ReactNode {
  const store = useAppStore()
  const runWrite = useRunWrite()
  const isEnabled = useAppState((state) => state.settings.isSyncEnabled)
  return (
    <SwitchRow
      title="Sync across devices"
      subtitle={
        store.services.syncStore.directoryPicker
          ? 'Through your own cloud folder'
          : 'Through your own iCloud'
      }
      leading={<IconTile icon={Cloud} tone="mow" />}
      value={isEnabled}
      onChange={(isSyncEnabled) => runWrite(updateSettings(store, { isSyncEnabled }))}
    />
  )
}
