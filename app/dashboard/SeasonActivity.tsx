import { useNavigation } from '@react-navigation/native'
import type { LucideIcon } from 'lucide-react-native'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Droplet from 'lucide-react-native/icons/droplet'
import Ruler from 'lucide-react-native/icons/ruler'
import Scissors from 'lucide-react-native/icons/scissors'
import Sprout from 'lucide-react-native/icons/sprout'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AlertRow } from '@/components/ui/AlertRow'
import { Card } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { IconTile } from '@/components/ui/IconTile'
import { Column } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { SPACING } from '@/constants/theme'
import { formatDate } from '@/domain/dateFormat'
import { addToDate, isInRange } from '@/domain/dates'
import { formatCount } from '@/domain/labels'
import { calculateSeasonNitrogen } from '@/domain/nitrogen'
import { getOwnedRecords } from '@/domain/queries'
import { getSeasonLabel, getSeasonWindow } from '@/domain/season'
import type { SeasonSummary } from '@/domain/seasonSummary'
import { findLatest } from '@/domain/sorting'
import { useDatabase, useToday } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useCurrentSeason, useSelectedProperty } from '@/hooks/useSelectedProperty'

function MowingTile({
  icon,
  value,
  caption,
}: {
  icon: LucideIcon
  value: string
  caption: string
}): ReactNode {
  return (
    <Card accessible style={styles.tile}>
      <IconTile icon={icon} tone="mow" />
      <Column gap="none" style={styles.tileText}>
        <Text variant="figure">{value}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </Column>
    </Card>
  )
}

function PreviousSeasonRow(): ReactNode {
  const navigation = useNavigation()
  const formatter = useFormatter()
  const property = useSelectedProperty()
  const season = getSeasonWindow(
    addToDate(useCurrentSeason().startDate, -1, 'day'),
    property.seasonStartMonth,
  )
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

/** The rows under the summary card: uncounted feedings, last season, and mowing or the empty state. */
export function SeasonActivity({
  summary,
  onAddEntry,
}: {
  summary: SeasonSummary
  onAddEntry(): void
}): ReactNode {
  const navigation = useNavigation()
  const database = useDatabase()
  const formatter = useFormatter()
  const today = useToday()
  const { id: propertyId } = useSelectedProperty()
  const { season, contributions, uncountedApplications } = summary

  const mows = getOwnedRecords(database, 'mow', propertyId)
  const mowCount = mows.filter(({ date }) => isInRange(date, season)).length
  const lastMow = findLatest(mows.filter(({ date }) => date <= today))
  const hasEntries =
    mowCount > 0 ||
    getOwnedRecords(database, 'application', propertyId).some(({ date }) => isInRange(date, season))

  return (
    <>
      {uncountedApplications.length > 0 && (
        <AlertRow
          tone="warning"
          icon={Droplet}
          title={`${formatCount(uncountedApplications.length, 'feeding')} not counted`}
          message="Add a density to complete your total"
          onPress={() => navigation.navigate('Nitrogen')}
        />
      )}
      {contributions.length === 0 && <PreviousSeasonRow />}
      {hasEntries ? (
        <View style={styles.tiles}>
          <MowingTile
            icon={Scissors}
            value={formatter.formatNumber(mowCount)}
            caption={mowCount === 1 ? 'mow' : 'mows'}
          />
          {lastMow ? (
            <MowingTile
              icon={Ruler}
              value={formatter.formatMeasure(lastMow.heightIn, 'height')}
              caption={`last mow, ${formatDate(lastMow.date, today)}`}
            />
          ) : (
            <MowingTile icon={Ruler} value="–" caption="no mow yet" />
          )}
        </View>
      ) : (
        <EmptyState
          icon={Sprout}
          title="No entries yet this season"
          message="Log a mow or a feeding to start your record."
          action={{ label: 'Log an entry', onPress: onAddEntry }}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  tileText: { flexShrink: 1 },
})
