import CloudOff from 'lucide-react-native/icons/cloud-off'
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { useState, type ReactNode } from 'react'

import { AlertRow } from '@/components/ui/AlertRow'
import { Button } from '@/components/ui/Button'
import { IconTile } from '@/components/ui/IconTile'
import { OptionRow } from '@/components/ui/OptionSheet'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { Sheet, SheetRows } from '@/components/ui/Sheet'
import { useSyncStatus } from '@/hooks/useSync'
import { exportBackup } from '@/store/backupActions'

import { ExportRow } from './ExportRow'
import type { EraseScope } from './useErase'

interface EraseSheetProps {
  onContinue(scope: EraseScope): void
  onClose(): void
}

export function EraseSheet({ onContinue, onClose }: EraseSheetProps): ReactNode {
  const [scope, setScope] = useState<EraseScope>('device')
  const syncState = useSyncStatus(({ state }) => state)
  const isBlocked = scope === 'allDevices' && (syncState === 'off' || syncState === 'unavailable')
  const hasUnsyncedRecords = syncState !== 'synced' && syncState !== 'syncing'

  return (
    <Sheet title="Erase all data" subtitle="Every lawn, entry, product and plan" onClose={onClose}>
      <SectionHeader variant="overline" title="1 · Keep a copy" />
      <SheetRows>
        <ExportRow
          title="Export a backup first"
          subtitle="Restore it later to get everything back"
          exportFile={exportBackup}
        />
      </SheetRows>
      <SectionHeader variant="overline" title="2 · Choose where to erase" />
      <SheetRows>
        <OptionRow
          title="This device only"
          badge={hasUnsyncedRecords ? { label: 'Not synced', tone: 'warning' } : undefined}
          subtitle={
            hasUnsyncedRecords
              ? 'This may be your only copy. Export a backup to keep it.'
              : 'Turns sync off here. Your other devices and the cloud keep their records.'
          }
          leading={<IconTile icon={Smartphone} tone={scope === 'device' ? 'danger' : 'other'} />}
          isSelected={scope === 'device'}
          onPress={() => setScope('device')}
        />
        <OptionRow
          title="Every synced device"
          subtitle="This device now, and each of the others the next time it syncs."
          leading={
            <IconTile icon={MonitorSmartphone} tone={scope === 'allDevices' ? 'danger' : 'other'} />
          }
          isSelected={scope === 'allDevices'}
          onPress={() => setScope('allDevices')}
        />
      </SheetRows>
      {isBlocked && (
        <AlertRow
          tone="warning"
          icon={CloudOff}
          title="Sync is off"
          message="Turn it on first, so that the erase can reach your other devices."
        />
      )}
      <Button
        variant="danger"
        label="Continue"
        isDisabled={isBlocked}
        onPress={() => onContinue(scope)}
      />
      {/* Last, so that a double tap on Continue cannot land on the confirmation's erase button. */}
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  )
}
