import type { ReactNode } from 'react'

import { DecimalField } from '@/components/form/DecimalField'
import { Card } from '@/components/ui/Card'
import { Grid } from '@/components/ui/Grid'
import { Text } from '@/components/ui/Text'
import { useFormatter } from '@/hooks/useFormatter'

import { FIELD_WIDTHS } from './fieldWidths'
import type { CalculatorForm } from './useCalculatorForm'

export function SprayerCard({ control }: Pick<CalculatorForm, 'control'>): ReactNode {
  const { carrier, water, productRate } = useFormatter().measures
  return (
    <Card>
      <Grid minColumnWidth={[FIELD_WIDTHS.wide, FIELD_WIDTHS.narrow]}>
        <DecimalField control={control} name="carrierGalPer1k" label="Carrier" measure={carrier} />
        <DecimalField control={control} name="tankSizeGal" label="Tank size" measure={water} />
      </Grid>
      <Text variant="caption" color="textSecondary">
        Carrier is your sprayer’s water per {productRate.label}. A tank size gives the mix per tank.
        Both are remembered.
      </Text>
    </Card>
  )
}
