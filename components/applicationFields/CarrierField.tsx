import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { calculateTotalForArea } from '@/domain/calculator'
import { readArea, readDecimal } from '@/domain/fieldSchemas'
import { useFormatter } from '@/hooks/useFormatter'

import { useApplicationFields } from './useApplicationFields'
import { DecimalField } from '../form/DecimalField'

export function CarrierField(): ReactNode {
  const formatter = useFormatter()
  const { control } = useApplicationFields()
  const [carrier, area] = useWatch({ control, name: ['carrierGalPer1k', 'area'] })
  const measure = formatter.measures.carrier
  const waterGal = calculateTotalForArea(
    readDecimal(carrier, formatter, measure) ?? 0,
    readArea(area, formatter) ?? 0,
  )
  return (
    <DecimalField
      control={control}
      name="carrierGalPer1k"
      label="Carrier water"
      measure={measure}
      placeholder="Optional"
      hint={waterGal > 0 ? `${formatter.formatMeasure(waterGal, 'water')} in all` : undefined}
    />
  )
}
