import Package from 'lucide-react-native/icons/package'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { isBlank } from '@/domain/fieldSchemas'
import { FORM_OPTIONS } from '@/domain/labels'
import { findProductByName } from '@/domain/productSuggestion'
import { getProducts } from '@/domain/queries'
import type { Product } from '@/domain/records'
import { useDatabase } from '@/hooks/useAppStore'

import { useApplicationFields } from './useApplicationFields'
import type { ProductSelection } from './useProductSelection'
import { AnalysisFields } from '../form/AnalysisFields'
import { TextField } from '../form/TextField'
import { AlertRow } from '../ui/AlertRow'
import { SegmentedControl } from '../ui/SegmentedControl'

function ProductSuggestion({ onSelect }: { onSelect(product: Product): void }): ReactNode {
  const { control } = useApplicationFields()
  const name = useWatch({ control, name: 'productName' })
  const product = findProductByName(getProducts(useDatabase()), name)
  if (!product) return null
  return (
    <AlertRow
      tone="fertilizer"
      icon={Package}
      title={`Use ${product.name}?`}
      message="It’s in your inventory. Choose it so its stock and cap stay right."
      onPress={() => onSelect(product)}
    />
  )
}

export function AdHocFields({ selection }: { selection: ProductSelection }): ReactNode {
  const { control, getValues } = useApplicationFields()
  const [type, productForm] = useWatch({ control, name: ['type', 'productForm'] })
  return (
    <>
      <TextField control={control} name="productName" label="Product name" autoCorrect={false} />
      <ProductSuggestion onSelect={selection.selectProduct} />
      <SegmentedControl
        accessibilityLabel="Form"
        options={FORM_OPTIONS}
        value={productForm}
        onChange={selection.selectAdHocForm}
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
