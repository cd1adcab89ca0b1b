import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'

import { IconTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'

import { SettingsGroup } from './SettingsGroup'

export function SyncExplanation(): ReactNode {
  return (
    <SettingsGroup title="Good to know">
      <ListRow
        title="Only in your own cloud"
        subtitle="Sward has no server and no account, so we never see your records."
        leading={<IconTile icon={ShieldCheck} tone="other" />}
      />
      <ListRow
        title="Works without signal"
        subtitle="Changes wait for the next sync. If two edits clash, the later one stays."
        leading={<IconTile icon={WifiOff} tone="other" />}
      />
      <ListRow
        title="iPhone and Android"
        subtitle="They don’t sync with each other. Export a backup on one and restore it on the other."
        leading={<IconTile icon={ArrowLeftRight} tone="other" />}
      />
    </SettingsGroup>
  )
}
