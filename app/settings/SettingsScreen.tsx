import type { ReactNode } from 'react'

import { StackHeader } from '@/components/ui/Headers'
import { Screen } from '@/components/ui/Screen'
import { SectionHeader } from '@/components/ui/SectionHeader'

import { AboutSection } from './AboutSection'
import { DataGroup } from './DataGroup'
import { AppearanceRow, UnitsRow } from './DisplayRows'
import { PropertyRow } from './PropertyRow'
import { SeasonStartRow } from './SeasonStartRow'
import { SettingsGroup } from './SettingsGroup'
import { SyncRows } from './SyncRows'
import { CalendarChoiceRow } from '../plans/CalendarChoiceRow'

export function SettingsScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <SettingsGroup title="This lawn">
        <PropertyRow />
        <SeasonStartRow />
      </SettingsGroup>
      <SettingsGroup title="Preferences">
        <UnitsRow />
        <AppearanceRow />
        <CalendarChoiceRow />
      </SettingsGroup>
      <SectionHeader variant="overline" title="Sync" />
      <SyncRows />
      <DataGroup />
      <AboutSection />
    </Screen>
  )
}
