import { useState, type ReactNode } from 'react'

import { Fab } from '@/components/ui/Fab'
import { Screen } from '@/components/ui/Screen'
import { useSeasonSummary } from '@/hooks/useSeasonSummary'
import { useCurrentSeason } from '@/hooks/useSelectedProperty'

import { AddEntrySheet } from './AddEntrySheet'
import { CapAlertsSection } from './CapAlertsSection'
import { DashboardHeader } from './DashboardHeader'
import { NitrogenSummaryCard } from './NitrogenSummaryCard'
import { SeasonActivity } from './SeasonActivity'
import { SeasonCostSection } from './SeasonCostSection'
import { UpcomingPlansSection } from '../plans/UpcomingPlansSection'
import { SyncBanner } from '../settings/SyncBanner'

export function DashboardScreen(): ReactNode {
  const summary = useSeasonSummary(useCurrentSeason())
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const openSheet = (): void => setIsSheetOpen(true)

  return (
    <>
      <Screen
        header={<DashboardHeader />}
        fab={<Fab accessibilityLabel="Add entry" onPress={openSheet} />}
      >
        <SyncBanner />
        <NitrogenSummaryCard summary={summary} />
        <SeasonActivity summary={summary} onAddEntry={openSheet} />
        <CapAlertsSection />
        <UpcomingPlansSection />
        <SeasonCostSection />
      </Screen>
      {isSheetOpen && <AddEntrySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
