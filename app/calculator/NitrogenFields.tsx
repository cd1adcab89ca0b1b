import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { DecimalField } from '@/components/form/DecimalField'
import { usesDensity } from '@/domain/calculatorInput'
import type { Product } from '@/domain/records'
import { useFormatter } from '@/hooks/useFormatter'

import type { CalculatorForm } from './useCalculatorForm'

// Typing over a product's own figure deselects the product, because an entry made from it would
// use the stored figure and disagree with the result.

export function NitrogenPercentField({ form }: { form: CalculatorForm }): ReactNode {
  const quantityMode = useWatch({ control: form.control, name: 'quantityMode' })
  return (
    <DecimalField
      control={form.control}
      name="nPct"
      label="Nitrogen"
      suffix="%"
      placeholder={quantityMode === 'targetN' ? undefined : '0'}
      onChangeText={(text) => {
        form.setValue('productId', null)
        form.setValue('nPct', text, { shouldValidate: text !== '' })
      }}
    />
  )
}

export function DensityField({
  form,
  product,
}: {
  form: CalculatorForm
  product: Product | undefined
}): ReactNode {
  const { control } = form
  const { measures } = useFormatter()
  const [unit, quantityMode, nPct] = useWatch({ control, name: ['unit', 'quantityMode', 'nPct'] })
  if (!usesDensity({ unit, quantityMode, nPct })) return null

  const isMissingOnProduct = product?.densityLbPerGal === null
  return (
    <DecimalField
      control={control}
      name="densityLbPerGal"
      label="Density"
      measure={measures.density}
      placeholder={quantityMode === 'targetN' ? undefined : 'Optional'}
      hint={isMissingOnProduct ? 'Saved to the product when you plan or log this.' : undefined}
      onChangeText={(text) => {
        if (!isMissingOnProduct) form.setValue('productId', null)
        form.setValue('densityLbPerGal', text, {
          shouldValidate: form.getFieldState('densityLbPerGal').invalid,
        })
      }}
    />
  )
}
