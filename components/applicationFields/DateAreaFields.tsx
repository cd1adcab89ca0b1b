import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { readArea } from '@/domain/fieldSchemas'
import { useToday } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

import { useApplicationFields } from './useApplicationFields'
import { AreaField } from '../form/AreaField'
import { DateField } from '../form/DateField'
import { Grid } from '../ui/Grid'

// The widths, in points, below which a field would wrap or clip its text.
const MIN_DATE_WIDTH = 112
const MIN_DATE_WITH_YEAR_WIDTH = 160
const MIN_AREA_WIDTH = 176

/** Allows for a rounded figure of the property's area in another unit. */
const AREA_TOLERANCE_RATIO = 1.01

interface AreaProps {
  areaLabel: string
  propertyAreaSqFt: number
}

/** An area above the property's still saves, but is usually a typing error. */
function TreatedAreaField({ areaLabel, propertyAreaSqFt }: AreaProps): ReactNode {
  const formatter = useFormatter()
  const { control } = useApplicationFields()
  const areaSqFt = readArea(useWatch({ control, name: 'area' }), formatter) ?? 0
  const isAboveProperty = areaSqFt > propertyAreaSqFt * AREA_TOLERANCE_RATIO
  const hint = isAboveProperty ? 'More than the whole lawn' : undefined
  return <AreaField control={control} name="area" label={areaLabel} hint={hint} />
}

export function DateAreaFields(areaProps: AreaProps): ReactNode {
  const { control } = useApplicationFields()
  const date = useWatch({ control, name: 'date' })
  const isCurrentYear = date.slice(0, 4) === useToday().slice(0, 4)
  const minDateWidth = isCurrentYear ? MIN_DATE_WIDTH : MIN_DATE_WITH_YEAR_WIDTH
  return (
    <Grid minColumnWidth={[minDateWidth, MIN_AREA_WIDTH]}>
      <DateField control={control} name="date" />
      <TreatedAreaField {...areaProps} />
    </Grid>
  )
}
