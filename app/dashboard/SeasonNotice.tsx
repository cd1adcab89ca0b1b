import { useNavigation } from '@react-navigation/native'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Droplet from 'lucide-react-native/icons/droplet'
import type { ReactNode } from 'react'

import { AlertRow } from '@/components/ui/AlertRow'
import { calculateSeasonNitrogen } from '@/domain/nitrogen'
import { describeUncounted } from '@/domain/nitrogenText'
import { getOwnedRecords } from '@/domain/queries'
import { getPreviousSeason, getSeasonLabel } from '@/domain/season'
import type { SeasonSummary } from '@/domain/seasonSummary'
import { useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useCurrentSeason, useSelectedProperty } from '@/hooks/useSelectedProperty'

function PreviousSeasonRow(): ReactNode {
  const navigation = useNavigation()
  const formatter = useFormatter()
  const property = useSelectedProperty()
  const season = getPreviousSeason(useCurrentSeason())
  const { totalLbPer1k } = calculateSeasonNitrogen(
    getOwnedRecords(useDatabase(), 'application', property.id),
    season,
  )
  if (totalLbPer1k === 0) return null
  return (
    <AlertRow
      tone="fertilizer"
      icon={CalendarClock}
      title={`See your ${getSeasonLabel(season)} season`}
      message={`It ended at ${formatter.formatNitrogen(totalLbPer1k)} ${formatter.measures.nitrogenRate.label}`}
      onPress={() => navigation.navigate('Nitrogen', { seasonStartDate: season.startDate })}
    />
  )
}

/** The row under the summary card: uncounted applications, or last season until the first application. */
export function SeasonNotice({ summary }: { summary: SeasonSummary }): ReactNode {
  const navigation = useNavigation()
  const uncountedCount = summary.uncountedApplications.length
  if (uncountedCount === 0) return summary.contributions.length === 0 && <PreviousSeasonRow />
  return (
    <AlertRow
      tone="warning"
      icon={Droplet}
      title={describeUncounted(uncountedCount)}
      message="Add a density to complete your total"
      onPress={() => navigation.navigate('Nitrogen')}
    />
  )
}
