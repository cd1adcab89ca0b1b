import Cloud from 'lucide-react-native/icons/cloud'
import type { ReactNode } from 'react'

import { StackHeader } from '@/components/ui/Headers'
import { IconTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { Screen } from '@/components/ui/Screen'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { Text } from '@/components/ui/Text'
import { formatCount } from '@/domain/labels'
import { useSyncStatus } from '@/hooks/useSync'

import { PropertySearchCard } from './PropertySearchCard'
import { RestoreRow } from './RestoreRow'
import { SettingsGroup } from './SettingsGroup'
import type { ScreenProps } from '../navigation/routes'

export function ExistingDataScreen({ navigation }: ScreenProps<'ExistingData'>): ReactNode {
  const skippedCount = useSyncStatus((status) => status.skippedSnapshots.length)
  return (
    <Screen header={<StackHeader title="Welcome back" subtitle="Bring your lawns with you" />}>
      <SectionHeader variant="overline" title="From your other devices" />
      <PropertySearchCard />
      <RowGroup>
        <ListRow
          title="Sync settings"
          subtitle={
            skippedCount > 0
              ? `${formatCount(skippedCount, 'file')} couldn’t be used`
              : 'Where Sward looks for your records'
          }
          leading={<IconTile icon={Cloud} tone={skippedCount > 0 ? 'warning' : 'other'} />}
          hasChevron
          onPress={() => navigation.navigate('SyncSettings')}
        />
      </RowGroup>
      <SettingsGroup title="From a file">
        <RestoreRow subtitle="From an iPhone or an Android" />
      </SettingsGroup>
      <Text variant="caption" color="textSecondary" align="center">
        To make a backup on your other device, open Settings and tap Export all data.
      </Text>
    </Screen>
  )
}
