import type { ReactNode } from 'react'
import { useController, useWatch } from 'react-hook-form'

import { CarrierField } from '@/components/applicationFields/CarrierField'
import { NumberInput } from '@/components/form/DecimalField'
import { MixedWithWaterField } from '@/components/form/MixedWithWaterField'
import { NoteField, TextField } from '@/components/form/TextField'
import { Card } from '@/components/ui/Card'
import { calculateApplicationCost } from '@/domain/applicationDraft'
import { isSprayed } from '@/domain/applicationInput'
import { useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

import type { FormPartProps } from './useApplicationForm'
import { useUsage } from './useLiveValues'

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
        <MixedWithWaterField control={control} name="isMixedWithWater" />
      )}
      <Card>
        {isAdHoc && <CostField {...props} />}
        {hasCarrier ? (
          <CarrierField />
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
