import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { AreaField } from '../form/AreaField'
import { DateField } from '../form/DateField'
import { SPACING } from '@/constants/theme'
import { useToday } from '@/hooks/useAppStore'

import { useApplicationFields } from './useApplicationFields'

// The widths, in points, below which a field would wrap or clip its text.
const MIN_DATE_WIDTH = 112
const MIN_DATE_WITH_YEAR_WIDTH = 160
const MIN_AREA_WIDTH = 176

/** Two columns of unequal width that stack when they do not fit. */
export function DateAreaFields({ areaLabel }: { areaLabel: string }): ReactNode {
  const { control } = useApplicationFields()
  const { fontScale } = useWindowDimensions()
  const date = useWatch({ control, name: 'date' })
  const isCurrentYear = date.slice(0, 4) === useToday().slice(0, 4)
  const minDateWidth = isCurrentYear ? MIN_DATE_WIDTH : MIN_DATE_WITH_YEAR_WIDTH
  return (
    <View style={styles.row}>
      <View style={[styles.cell, { flexBasis: minDateWidth * fontScale }]}>
        <DateField control={control} name="date" />
      </View>
      <View style={[styles.cell, { flexBasis: MIN_AREA_WIDTH * fontScale }]}>
        <AreaField control={control} name="area" label={areaLabel} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, flexShrink: 1 },
})
