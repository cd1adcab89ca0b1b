import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { DateInput } from '@/components/form/DateField'
import { Chip } from '@/components/ui/Chip'
import { Grid } from '@/components/ui/Grid'
import { SPACING } from '@/constants/theme'
import type { DateRange } from '@/domain/dates'
import type { HistoryEntry } from '@/domain/history'
import { isWholeSeason } from '@/domain/historyFilter'
import { getSeasonLabel, listSeasons } from '@/domain/season'
import { useToday } from '@/hooks/useAppStore'
import { useCurrentSeason, useSelectedProperty } from '@/hooks/useSelectedProperty'

interface RangeProps<Range> {
  range: Range
  onChange(range: Range): void
}

/** A bound that passes the other one takes it along, so the range is never reversed. */
function CustomRangeInputs({ range, onChange }: RangeProps<DateRange>): ReactNode {
  const { startDate, endDate } = range
  return (
    <Grid>
      <DateInput
        label="From"
        value={startDate}
        onChange={(date) => onChange({ startDate: date, endDate: date > endDate ? date : endDate })}
      />
      <DateInput
        label="To"
        value={endDate}
        onChange={(date) =>
          onChange({ startDate: date < startDate ? date : startDate, endDate: date })
        }
      />
    </Grid>
  )
}

/** Offers the current season, each season that has one of `entries`, and a custom range. */
export function DateRangeFilter({
  entries,
  range,
  onChange,
}: RangeProps<DateRange | null> & { entries: readonly HistoryEntry[] }): ReactNode {
  const today = useToday()
  const currentSeason = useCurrentSeason()
  const { seasonStartMonth } = useSelectedProperty()
  const [isCustomSelected, setIsCustomSelected] = useState(false)
  const isCustom = range !== null && (isCustomSelected || !isWholeSeason(range, seasonStartMonth))

  function selectPreset(presetRange: DateRange | null): void {
    setIsCustomSelected(false)
    onChange(presetRange)
  }

  function selectCustom(): void {
    setIsCustomSelected(true)
    onChange(range ?? { startDate: currentSeason.startDate, endDate: today })
  }

  return (
    <>
      <View role="radiogroup" accessibilityLabel="Dates" style={styles.chips}>
        <Chip label="All time" isSelected={range === null} onPress={() => selectPreset(null)} />
        {listSeasons(entries, seasonStartMonth, today).map((season) => (
          <Chip
            key={season.startDate}
            label={
              season.startDate === currentSeason.startDate ? 'This season' : getSeasonLabel(season)
            }
            isSelected={!isCustom && range?.startDate === season.startDate}
            onPress={() => selectPreset(season)}
          />
        ))}
        <Chip label="Custom dates" isSelected={isCustom} onPress={selectCustom} />
      </View>
      {isCustom && <CustomRangeInputs range={range} onChange={onChange} />}
    </>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
})
