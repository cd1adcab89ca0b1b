import { useNavigation } from '@react-navigation/native'
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'

import { AlertRow } from '@/components/ui/AlertRow'
import { useSyncStatus } from '@/hooks/useSync'

/** Absent when the user has turned sync off, which is how they dismiss it. */
export function SyncBanner(): ReactNode {
  const navigation = useNavigation()
  const isUnavailable = useSyncStatus(({ state }) => state === 'unavailable')
  const isUpdateRequired = useSyncStatus(({ skippedSnapshots }) =>
    skippedSnapshots.some(({ reason }) => reason === 'newerVersion'),
  )
  if (!isUnavailable && !isUpdateRequired) return null

  return (
    <AlertRow
      tone={isUnavailable ? 'other' : 'warning'}
      icon={isUnavailable ? CloudOff : CircleArrowUp}
      message={
        isUnavailable
          ? 'Sync off – data stays on this device'
          : 'Update Sward to get changes from your other device'
      }
      onPress={() => navigation.navigate('SyncSettings')}
    />
  )
}
