import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'

import { MixedWithWaterField } from '@/components/form/MixedWithWaterField'
import { SegmentedField } from '@/components/form/SegmentedField'
import { TextField } from '@/components/form/TextField'
import { Card } from '@/components/ui/Card'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { FORM_OPTIONS, KIND_LABELS } from '@/domain/labels'
import { getDefaultUnit } from '@/domain/products'
import { PRODUCT_KINDS, type ProductForm } from '@/domain/records'
import { useFormatter } from '@/hooks/useFormatter'

import type { ProductFormHandle } from './useProductForm'

const KIND_OPTIONS = PRODUCT_KINDS.map((kind) => ({ value: kind, label: KIND_LABELS[kind] }))

interface ProductTypeFieldsProps {
  form: ProductFormHandle
  /** When true, the unit stays as it is when the product's form changes. */
  isDimensionFixed: boolean
}

export function ProductTypeFields({ form, isDimensionFixed }: ProductTypeFieldsProps): ReactNode {
  const { control } = form
  const { unitSystem } = useFormatter()
  const { field } = useController({ control, name: 'form' })

  function changeProductForm(productForm: ProductForm): void {
    if (productForm === field.value) return
    field.onChange(productForm)
    if (!isDimensionFixed) form.setValue('unit', getDefaultUnit(productForm, unitSystem))
    // The density field is about to be hidden, so text in it could neither be seen nor corrected.
    if (productForm === 'granular') form.resetField('analysis.densityLbPerGal')
  }

  return (
    <>
      <Card>
        <TextField
          control={control}
          name="name"
          label="Product name"
          placeholder="As on the label"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <SegmentedField
          control={control}
          name="kind"
          accessibilityLabel="Kind"
          options={KIND_OPTIONS}
        />
        <SegmentedControl
          accessibilityLabel="Form"
          options={FORM_OPTIONS}
          value={field.value}
          onChange={changeProductForm}
        />
      </Card>
      {field.value === 'granular' && (
        <MixedWithWaterField control={control} name="isMixedWithWater" />
      )}
    </>
  )
}
