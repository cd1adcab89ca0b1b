import type { ReactNode } from 'react'

import { StackHeader } from '@/components/ui/Headers'
import { Screen } from '@/components/ui/Screen'

import { AboutSection } from './AboutSection'
import { AppearanceRow, UnitsRow } from './DisplayRows'
import { PropertyRow } from './PropertyRow'
import { SeasonStartRow } from './SeasonStartRow'
import { SettingsGroup } from './SettingsGroup'

export function SettingsScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <SettingsGroup title="This lawn">
        <PropertyRow />
        <SeasonStartRow />
      </SettingsGroup>
      <SettingsGroup title="Display">
        <UnitsRow />
        <AppearanceRow />
      </SettingsGroup>
      <AboutSection />
    </Screen>
  )
}
