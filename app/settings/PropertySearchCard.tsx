import { useNavigation } from '@react-navigation/native'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import type { ReactNode } from 'react'

import { EmptyState } from '@/components/ui/EmptyState'
import { useAppStore } from '@/hooks/useAppStore'
import { useShowToast } from '@/hooks/useOverlay'
import { useRunWrite } from '@/hooks/useRunWrite'
import { useSync } from '@/hooks/useSync'
import { getSelectedProperty } from '@/store/selectors'
import { updateSettings } from '@/store/settingsActions'

import { useSyncDescription } from './useSyncDescription'

/** The outcome of the latest sync at first run. A sync that finds a property opens the Dashboard. */
export function PropertySearchCard(): ReactNode {
  const navigation = useNavigation()
  const store = useAppStore()
  const runWrite = useRunWrite()
  const showToast = useShowToast()
  const { status, syncNow } = useSync()
  const description = useSyncDescription(status)

  async function searchAgain(): Promise<void> {
    const outcome = await syncNow()
    if (outcome === 'failed') showToast({ message: 'Sync failed again' })
    else if (outcome === 'synced' && !getSelectedProperty(store.getState()))
      showToast({ message: 'Still no lawns in your cloud' })
  }

  switch (status.state) {
    case 'off':
      return (
        <EmptyState
          {...description}
          message="Turn it on to bring your lawns over from your other devices."
          action={{
            label: 'Turn on sync',
            onPress: () => runWrite(updateSettings(store, { isSyncEnabled: true })),
          }}
        />
      )
    case 'unavailable':
      return (
        <EmptyState
          {...description}
          message="Set it up as on your other device, and your lawns will appear by themselves."
          action={{ label: 'Set up sync', onPress: () => navigation.navigate('SyncSettings') }}
        />
      )
    case 'failed':
      return <EmptyState {...description} action={{ label: 'Try again', onPress: searchAgain }} />
    case 'syncing':
      return (
        <EmptyState
          {...description}
          title="Looking for your lawns…"
          message="Sward is checking your cloud storage. It opens your lawns as soon as it finds them."
        />
      )
    case 'pending':
    case 'synced':
      return (
        <EmptyState
          icon={CloudDownload}
          tone="mow"
          title="No lawns found yet"
          message="Open Sward on your other device with sync on. Its records can take a few minutes to arrive."
          action={{ label: 'Sync now', onPress: searchAgain }}
        />
      )
  }
}
