import { useMemo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { BarRow } from '@/components/charts/BarRow'
import { Card } from '@/components/ui/Card'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { SPACING } from '@/constants/theme'
import type { DateRange } from '@/domain/dates'
import { getGoalProgress } from '@/domain/goals'
import { joinDetails, UNKNOWN_FIGURE } from '@/domain/labels'
import { describeProgress, describeUncounted } from '@/domain/nitrogenText'
import { getSeasonLabel } from '@/domain/season'
import { listSeasonTotals, type SeasonTotal } from '@/domain/seasonBreakdown'
import { useDatabase, useToday } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'
import { useTheme } from '@/hooks/useTheme'

/** Leaves room after the largest value, so that a goal mark never sits on the end of the track. */
const SCALE_PADDING_FACTOR = 1.04

function SeasonBar({ total, maxValue }: { total: SeasonTotal; maxValue: number }): ReactNode {
  const { colors } = useTheme()
  const formatter = useFormatter()
  const today = useToday()
  const { season, totalLbPer1k, goalLbPer1k, uncountedCount } = total
  const progress = getGoalProgress(totalLbPer1k, goalLbPer1k)
  const excessLbPer1k = progress.status === 'over' ? progress.excessLbPer1k : 0
  const isUnknown = totalLbPer1k === 0 && uncountedCount > 0

  return (
    <BarRow
      title={getSeasonLabel(season)}
      valueText={isUnknown ? UNKNOWN_FIGURE : formatter.formatNitrogen(totalLbPer1k)}
      caption={joinDetails(
        describeProgress(progress, today > season.endDate, formatter),
        uncountedCount > 0 && describeUncounted(uncountedCount),
      )}
      valueCaption={goalLbPer1k === null ? '' : `of ${formatter.formatNitrogen(goalLbPer1k)}`}
      segments={[
        { value: totalLbPer1k - excessLbPer1k, fill: colors.primary },
        { value: excessLbPer1k, fill: colors.warningFill },
      ]}
      maxValue={maxValue}
      markerValue={goalLbPer1k}
    />
  )
}

/** Every season's total against its own goal, on one scale. */
export function SeasonComparisonSection({ seasons }: { seasons: readonly DateRange[] }): ReactNode {
  const database = useDatabase()
  const { measures } = useFormatter()
  const { id: propertyId } = useSelectedProperty()
  const totals = useMemo(
    () => listSeasonTotals(database, propertyId, seasons),
    [database, propertyId, seasons],
  )
  const maxValue = Math.max(
    ...totals.map(({ totalLbPer1k, goalLbPer1k }) => Math.max(totalLbPer1k, goalLbPer1k ?? 0)),
  )

  return (
    <>
      <SectionHeader title="Season over season" detail={measures.nitrogenRate.shortLabel} />
      <Card style={styles.bars}>
        {totals.map((total) => (
          <SeasonBar
            key={total.season.startDate}
            total={total}
            maxValue={maxValue * SCALE_PADDING_FACTOR}
          />
        ))}
      </Card>
    </>
  )
}

const styles = StyleSheet.create({ bars: { gap: SPACING.lg } })
