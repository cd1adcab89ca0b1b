import { useEffect, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { DecimalField } from '@/components/form/DecimalField'
import { SegmentedField } from '@/components/form/SegmentedField'
import { Card } from '@/components/ui/Card'
import { isBlank } from '@/domain/fieldSchemas'
import { KIND_LABELS } from '@/domain/labels'
import { hasCarrierField } from '@/domain/planInput'
import { APPLICATION_TYPES } from '@/domain/records'
import { useFormatter } from '@/hooks/useFormatter'

import { toApplicationForm, type PlanFormPartProps } from './usePlanForm'
import { DateAreaFields } from '../applications/DateAreaFields'
import { ProductFields } from '../applications/ProductFields'
import { QuantityFields } from '../applications/QuantityFields'
import { useIsNitrogenSource } from '../applications/useLiveValues'

const TYPE_OPTIONS = APPLICATION_TYPES.map((type) => ({ value: type, label: KIND_LABELS[type] }))

/** An empty target N becomes a product rate when the product has no nitrogen. */
function PlanQuantityFields({ form }: Pick<PlanFormPartProps, 'form'>): ReactNode {
  const isNitrogenSource = useIsNitrogenSource(toApplicationForm(form))
  useEffect(() => {
    const { quantityMode, quantity } = form.getValues()
    if (!isNitrogenSource && quantityMode === 'targetN' && isBlank(quantity))
      form.setValue('quantityMode', 'productRate')
  }, [form, isNitrogenSource])
  return <QuantityFields form={toApplicationForm(form)} />
}

function CarrierField({ form: { control } }: Pick<PlanFormPartProps, 'form'>): ReactNode {
  const { measures } = useFormatter()
  const [isAdHoc, productForm, isMixedWithWater] = useWatch({
    control,
    name: ['isAdHoc', 'productForm', 'isMixedWithWater'],
  })
  if (!hasCarrierField({ isAdHoc, productForm, isMixedWithWater })) return null
  return (
    <DecimalField
      control={control}
      name="carrierGalPer1k"
      label="Carrier water"
      measure={measures.carrier}
      placeholder="If you spray it"
    />
  )
}

/** What will be applied, when, where and how much. */
export function PlanFields({ form, target: { id, property } }: PlanFormPartProps): ReactNode {
  const { control } = form
  return (
    <>
      <SegmentedField
        control={control}
        name="type"
        accessibilityLabel="Type"
        options={TYPE_OPTIONS}
      />
      <Card>
        <ProductFields form={toApplicationForm(form)} target={{ id, property }} />
        <DateAreaFields form={toApplicationForm(form)} />
        <PlanQuantityFields form={form} />
        <CarrierField form={form} />
      </Card>
    </>
  )
}
