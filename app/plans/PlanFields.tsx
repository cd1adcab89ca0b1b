import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { CarrierField } from '@/components/applicationFields/CarrierField'
import { DateAreaFields } from '@/components/applicationFields/DateAreaFields'
import { ProductFields } from '@/components/applicationFields/ProductFields'
import { QuantityFields } from '@/components/applicationFields/QuantityFields'
import { TypeField } from '@/components/applicationFields/TypeField'
import { Card } from '@/components/ui/Card'
import { hasCarrierField } from '@/domain/planInput'

import type { PlanFormPartProps } from './usePlanForm'

/** What will be applied, when, where and how much. */
export function PlanFields({ form: { control }, target }: PlanFormPartProps): ReactNode {
  const hasCarrier = useWatch({ control, compute: hasCarrierField })
  return (
    <>
      <TypeField />
      <Card>
        <ProductFields />
        <DateAreaFields areaLabel="Area to treat" propertyAreaSqFt={target.property.areaSqFt} />
        <QuantityFields amountLabel="Amount to use" />
        {hasCarrier && <CarrierField />}
      </Card>
    </>
  )
}
