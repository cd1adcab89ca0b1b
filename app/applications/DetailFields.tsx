import type { ReactNode } from 'react'
import { useController, useWatch } from 'react-hook-form'

import { DecimalField, NumberInput } from '@/components/form/DecimalField'
import { SwitchField } from '@/components/form/SwitchField'
import { NoteField, TextField } from '@/components/form/TextField'
import { Card } from '@/components/ui/Card'
import { RowGroup } from '@/components/ui/RowGroup'
import { calculateApplicationCost } from '@/domain/applicationDraft'
import { isSprayed } from '@/domain/applicationInput'
import { calculateTotalForArea } from '@/domain/calculator'
import { readArea, readDecimal } from '@/domain/fieldSchemas'
import { useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

import type { FormPartProps } from './useApplicationForm'
import { useUsage } from './useLiveValues'

function CarrierField({ form: { control } }: FormPartProps): ReactNode {
  const formatter = useFormatter()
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

/** A stored cost follows the amount at its unit price until the user types another. */
function CostField({ form, target }: FormPartProps): ReactNode {
  const database = useDatabase()
  const { currencyCode } = useFormatter()
  const usage = useUsage(form)
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: 'cost' })
  const isDerived = typeof value === 'number' && usage !== null
  const derivedCost = isDerived ? calculateApplicationCost(database, usage, target.original) : null
  return (
    <NumberInput
      ref={ref}
      label="Cost of what you used"
      suffix={currencyCode}
      placeholder="Optional"
      value={derivedCost ?? value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  )
}

export function DetailFields(props: FormPartProps): ReactNode {
  const { control } = props.form
  const [isAdHoc, productForm, isMixedWithWater] = useWatch({
    control,
    name: ['isAdHoc', 'productForm', 'isMixedWithWater'],
  })
  const hasCarrier = isSprayed({ productForm, isMixedWithWater })
  return (
    <>
      {isAdHoc && productForm === 'granular' && (
        <RowGroup>
          <SwitchField
            control={control}
            name="isMixedWithWater"
            title="Mixed with water"
            subtitle="A dry product that you spray"
          />
        </RowGroup>
      )}
      <Card>
        {isAdHoc && <CostField {...props} />}
        {hasCarrier ? (
          <CarrierField {...props} />
        ) : (
          <TextField
            control={control}
            name="spreaderSetting"
            label="Spreader setting"
            placeholder="Optional"
            autoCorrect={false}
          />
        )}
        <NoteField control={control} name="note" />
      </Card>
    </>
  )
}
