import type { ReactNode } from 'react'

import { DecimalField } from '@/components/form/DecimalField'
import { Card } from '@/components/ui/Card'
import { Grid } from '@/components/ui/Grid'
import { Text } from '@/components/ui/Text'
import { useFormatter } from '@/hooks/useFormatter'

import type { CalculatorForm } from './useCalculatorForm'

export function SprayerCard({ control }: Pick<CalculatorForm, 'control'>): ReactNode {
  const { carrier, water, productRate } = useFormatter().measures
  return (
    <Card>
      <Grid minColumnWidth={120}>
        <DecimalField control={control} name="carrierGalPer1k" label="Carrier" measure={carrier} />
        <DecimalField
          control={control}
          name="tankSizeGal"
          label="Tank size"
          measure={water}
          placeholder="Optional"
        />
      </Grid>
      <Text variant="caption" color="textSecondary">
        Carrier is the water your sprayer puts on {productRate.label}. Sward remembers both.
      </Text>
    </Card>
  )
}
