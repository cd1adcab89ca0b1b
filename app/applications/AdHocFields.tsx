import Package from 'lucide-react-native/icons/package'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { AnalysisFields } from '@/components/form/AnalysisFields'
import { TextField } from '@/components/form/TextField'
import { AlertRow } from '@/components/ui/AlertRow'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { isBlank } from '@/domain/fieldSchemas'
import { FORM_LABELS } from '@/domain/labels'
import { findProductByName } from '@/domain/productSuggestion'
import { getProducts } from '@/domain/queries'
import { PRODUCT_FORMS } from '@/domain/records'
import { useDatabase } from '@/hooks/useAppStore'

import type { FormPartProps } from './useApplicationForm'
import { useProductSelection } from './useProductSelection'

const FORM_OPTIONS = PRODUCT_FORMS.map((value) => ({ value, label: FORM_LABELS[value] }))

function ProductSuggestion(props: FormPartProps): ReactNode {
  const name = useWatch({ control: props.form.control, name: 'productName' })
  const product = findProductByName(getProducts(useDatabase()), name)
  const { selectProduct } = useProductSelection(props)
  if (!product) return null
  return (
    <AlertRow
      tone="fertilizer"
      icon={Package}
      title={`Use ${product.name}?`}
      message="It’s in your inventory. Choose it so its stock and cap stay right."
      onPress={() => selectProduct(product)}
    />
  )
}

export function AdHocFields(props: FormPartProps): ReactNode {
  const { control, getValues } = props.form
  const [type, productForm] = useWatch({ control, name: ['type', 'productForm'] })
  const { selectAdHocForm } = useProductSelection(props)
  return (
    <>
      <TextField control={control} name="productName" label="Product name" autoCorrect={false} />
      <ProductSuggestion {...props} />
      <SegmentedControl
        accessibilityLabel="Form"
        options={FORM_OPTIONS}
        value={productForm}
        onChange={selectAdHocForm}
      />
      <AnalysisFields
        control={control}
        name="analysis"
        hasDensity={productForm === 'liquid'}
        hasSlowRelease={type === 'fertilizer' || !isBlank(getValues('analysis.slowReleasePct'))}
      />
    </>
  )
}
