import Sprout from 'lucide-react-native/icons/sprout'
import { useState, type ReactNode } from 'react'

import { EmptyState } from '@/components/ui/EmptyState'
import { Fab } from '@/components/ui/Fab'
import { Screen } from '@/components/ui/Screen'
import { isInRange } from '@/domain/dates'
import { listOpenPlans } from '@/domain/plans'
import { getOwnedRecords } from '@/domain/queries'
import { useDatabase } from '@/hooks/useAppStore'
import { useSeasonSummary } from '@/hooks/useSeasonSummary'
import { useCurrentSeason, useSelectedProperty } from '@/hooks/useSelectedProperty'

import { AddEntrySheet } from './AddEntrySheet'
import { CapAlertsSection } from './CapAlertsSection'
import { DashboardHeader } from './DashboardHeader'
import { MowingTiles } from './MowingTiles'
import { NitrogenSummaryCard } from './NitrogenSummaryCard'
import { SeasonCostSection } from './SeasonCostSection'
import { SeasonNotice } from './SeasonNotice'
import { UpcomingPlansSection } from '../plans/UpcomingPlansSection'
import { SyncBanner } from '../settings/SyncBanner'

export function DashboardScreen(): ReactNode {
  const database = useDatabase()
  const { id: propertyId } = useSelectedProperty()
  const season = useCurrentSeason()
  const summary = useSeasonSummary(season)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const openSheet = (): void => setIsSheetOpen(true)

  const hasEntries = (['mow', 'application'] as const).some((recordType) =>
    getOwnedRecords(database, recordType, propertyId).some(({ date }) => isInRange(date, season)),
  )
  // An empty season already has one prompt, so it gets none to make a plan.
  const isPlanSectionVisible = hasEntries || listOpenPlans(database, propertyId).length > 0

  return (
    <>
      <Screen
        header={<DashboardHeader />}
        fab={<Fab accessibilityLabel="Add entry" onPress={openSheet} />}
      >
        <SyncBanner />
        <NitrogenSummaryCard summary={summary} />
        <SeasonNotice summary={summary} />
        {hasEntries ? (
          <MowingTiles />
        ) : (
          <EmptyState
            icon={Sprout}
            title="No entries yet this season"
            message="Log a mow or a feeding to start your record."
            action={{ label: 'Log an entry', onPress: openSheet }}
          />
        )}
        <CapAlertsSection />
        {isPlanSectionVisible && <UpcomingPlansSection />}
        <SeasonCostSection />
      </Screen>
      {isSheetOpen && <AddEntrySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
