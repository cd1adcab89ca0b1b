import type { ReactNode } from 'react'

import { FormScreen } from '@/components/form/FormScreen'
import type { SaveResult } from '@/components/form/useFormSave'
import { Text } from '@/components/ui/Text'
import { formatEntryCount } from '@/domain/labels'
import { toProductDraft, type ProductValues } from '@/domain/productInput'
import { hasProductRecords, isAnalysisChanged, listAnalysisMismatches } from '@/domain/products'
import type { Product, ProductKind } from '@/domain/records'
import { getDimension } from '@/domain/units'
import { useAppState, useAppStore } from '@/hooks/useAppStore'
import { useInitialRecord } from '@/hooks/useInitialRecord'
import { useRequestConfirmation } from '@/hooks/useOverlay'
import { addProduct, saveProduct } from '@/store/productActions'

import { OpeningStockField, PackageFields } from './PackageFields'
import { ProductAnalysisFields } from './ProductAnalysisFields'
import { ProductTypeFields } from './ProductTypeFields'
import { useDeleteProduct } from './useDeleteProduct'
import { useProductForm } from './useProductForm'
import type { ScreenProps } from '../navigation/routes'

function NewProductForm({ productId, kind }: { productId: string; kind?: ProductKind }): ReactNode {
  const store = useAppStore()
  const form = useProductForm(undefined, kind)

  async function saveValues(values: ProductValues): Promise<SaveResult> {
    await addProduct(store, toProductDraft(productId, values), values.openingQuantity)
    return { message: 'Product added' }
  }

  return (
    <FormScreen title="New product" form={form} saveLabel="Save product" onSave={saveValues}>
      <ProductTypeFields form={form} isDimensionFixed={false} />
      <ProductAnalysisFields form={form} />
      <PackageFields form={form} isDimensionFixed={false}>
        <OpeningStockField form={form} />
      </PackageFields>
    </FormScreen>
  )
}

function EditProductForm({ product }: { product: Product }): ReactNode {
  const store = useAppStore()
  const requestConfirmation = useRequestConfirmation()
  const confirmAndDelete = useDeleteProduct(product)
  const form = useProductForm(product)
  const hasRecords = useAppState(({ database }) => hasProductRecords(database, product.id))

  async function saveValues(values: ProductValues): Promise<SaveResult> {
    const draft = { ...product, ...toProductDraft(product.id, values) }
    const mismatchCount = isAnalysisChanged(product, draft)
      ? listAnalysisMismatches(store.getState().database, draft).length
      : 0
    const choice =
      mismatchCount > 0 &&
      (await requestConfirmation({
        title: 'Correct earlier entries?',
        message: `${formatEntryCount(mismatchCount)} used the old analysis. If that was a mistake, Sward can work out the nitrogen again, in past seasons too. If the product itself changed, keep them.`,
        confirmLabel: 'Correct the entries',
        cancelLabel: 'Keep them as they are',
      }))
    if (choice === 'dismissed') return null
    await saveProduct(store, draft, { shouldCorrectEntries: choice === 'confirmed' })
    return { message: 'Product saved' }
  }

  return (
    <FormScreen
      title="Edit product"
      form={form}
      saveLabel="Save product"
      onSave={saveValues}
      deleteAction={{ label: 'Delete product', onDelete: confirmAndDelete }}
    >
      <ProductTypeFields form={form} isDimensionFixed={hasRecords} />
      <ProductAnalysisFields form={form} hasStoredDensity={product.densityLbPerGal !== null} />
      <PackageFields form={form} isDimensionFixed={hasRecords}>
        {hasRecords && (
          <Text variant="caption" color="textSecondary">
            A new cost applies to future restocks. To correct what you paid, edit that restock. The
            unit stays a {getDimension(product.unit)}, because this product has records.
          </Text>
        )}
      </PackageFields>
    </FormScreen>
  )
}

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>): ReactNode {
  const product = useInitialRecord('product', route.params.productId)
  return product ? <EditProductForm product={product} /> : <NewProductForm {...route.params} />
}
