import FolderOpen from 'lucide-react-native/icons/folder-open'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { IconTile } from '@/components/ui/IconTile'
import { Column } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { SPACING } from '@/constants/theme'
import { useServices } from '@/hooks/useAppStore'
import { useShowToast } from '@/hooks/useOverlay'
import { useSync } from '@/hooks/useSync'

import { useSyncDescription } from './useSyncDescription'
import type { SyncDirectory } from './useSyncDirectory'

function ICloudSetupButtons(): ReactNode {
  const { openSystemSettings } = useServices()
  const { syncNow } = useSync()
  const showToast = useShowToast()
  const [isChecking, setIsChecking] = useState(false)

  async function checkAvailability(): Promise<void> {
    setIsChecking(true)
    if ((await syncNow()) === 'unavailable') showToast({ message: 'iCloud is still off' })
    setIsChecking(false)
  }

  return (
    <Column gap="sm">
      <Button label="Open Settings" onPress={openSystemSettings} />
      <Button
        label="Check again"
        variant="secondary"
        isBusy={isChecking}
        onPress={checkAvailability}
      />
    </Column>
  )
}

/** The state of sync, with the one action that moves it on. */
export function SyncStatusCard({ directoryInfo, pickDirectory }: SyncDirectory): ReactNode {
  const { directoryPicker } = useServices().syncStore
  const { status, syncNow } = useSync()
  const { icon, tone, title, message } = useSyncDescription(status, directoryInfo)
  const isUnavailable = status.state === 'unavailable'
  const isLocalOnly = status.state === 'synced' && directoryInfo?.isLocalOnly
  const isSetupRequired = isUnavailable || isLocalOnly

  return (
    <Card style={styles.card}>
      <Column align="center">
        <IconTile icon={icon} tone={tone} size={56} />
        <Column accessible aria-live="polite" gap="xs">
          <Text variant="sheetTitle" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </Column>
      </Column>
      {isSetupRequired && !directoryPicker && <ICloudSetupButtons />}
      {isSetupRequired && directoryPicker && (
        <Button label="Choose sync folder" icon={FolderOpen} onPress={pickDirectory} />
      )}
      {!isSetupRequired && (
        <Button
          label="Sync now"
          icon={RefreshCw}
          isBusy={status.state === 'syncing'}
          isDisabled={status.state === 'off'}
          onPress={syncNow}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({ card: { gap: SPACING.gutter, paddingTop: SPACING.xl } })
