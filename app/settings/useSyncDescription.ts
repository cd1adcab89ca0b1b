import type { LucideIcon } from 'lucide-react-native'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Smartphone from 'lucide-react-native/icons/smartphone'

import type { ToneName } from '@/constants/colors'
import { formatDate } from '@/domain/dateFormat'
import { toIsoDate, type IsoDate } from '@/domain/dates'
import { useServices, useToday } from '@/hooks/useAppStore'
import { hasUnmergedSnapshot, type SyncDirectoryInfo } from '@/services/syncStore'
import type { SyncStatus } from '@/store/syncController'
import type { SyncFailureReason } from '@/sync/syncError'

interface SyncDescription {
  icon: LucideIcon
  tone: ToneName
  title: string
  message: string
}

const FAILURE_MESSAGES: Record<SyncFailureReason, string> = {
  timeout: 'Your cloud storage took too long to answer.',
  cloudRead: 'Your cloud storage couldn’t be reached. Check your connection.',
  cloudWrite: 'Your changes couldn’t be sent. Check your connection and your free cloud space.',
  deviceStorage: 'This device couldn’t save what it received. Free up some storage.',
}

function formatLastSync(lastSyncAt: string | null, today: IsoDate, languageTag: string): string {
  if (lastSyncAt === null) return 'Not synced yet'
  const instant = new Date(lastSyncAt)
  const date = toIsoDate(instant)
  const time = instant.toLocaleTimeString(languageTag, { hour: 'numeric', minute: '2-digit' })
  return `Last synced ${date === today ? 'today' : formatDate(date, today)} at ${time}`
}

/** The user's view of `status`. */
export function useSyncDescription(
  status: SyncStatus,
  directoryInfo?: SyncDirectoryInfo | null,
): SyncDescription {
  const { locale, syncStore } = useServices()
  const lastSyncText = formatLastSync(status.lastSyncAt, useToday(), locale.languageTag)

  switch (status.state) {
    case 'off':
      return {
        icon: CloudOff,
        tone: 'other',
        title: 'Sync is off',
        message: 'Your data stays on this device.',
      }
    case 'unavailable':
      return {
        icon: CloudOff,
        tone: 'warning',
        title: syncStore.directoryPicker ? 'Sync needs a folder' : 'Sync needs iCloud',
        message: 'For now, your data stays on this device.',
      }
    case 'syncing':
      return {
        icon: RefreshCw,
        tone: 'mow',
        title: 'Syncing…',
        message: status.lastSyncAt ? lastSyncText : 'You can keep using Sward.',
      }
    case 'pending':
      return { icon: CloudUpload, tone: 'mow', title: 'Changes waiting', message: lastSyncText }
    case 'synced':
      if (hasUnmergedSnapshot(status.skippedSnapshots)) {
        return {
          icon: CloudAlert,
          tone: 'warning',
          title: 'Partly synced',
          message: 'Some changes from another device aren’t here yet.',
        }
      }
      return directoryInfo?.isLocalOnly
        ? {
            icon: Smartphone,
            tone: 'warning',
            title: 'On this phone only',
            message:
              'Your other devices can’t see your sync folder. Choose one in Google Drive or another cloud app.',
          }
        : { icon: CloudCheck, tone: 'fertilizer', title: 'Synced', message: lastSyncText }
    case 'failed':
      return {
        icon: CloudAlert,
        tone: 'danger',
        title: 'Sync failed',
        message: `${FAILURE_MESSAGES[status.failureReason]} ${lastSyncText}.`,
      }
  }
}
