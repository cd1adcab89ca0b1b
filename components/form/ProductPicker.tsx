import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'

import { findRecord } from '@/domain/queries'
import type { Product } from '@/domain/records'
import { useAppStore, useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

import { PickerButton } from './PickerButton'
import { ProductSheet, type ProductSheetOptions } from './ProductSheet'
import { describeProductStock } from './productText'
import { CategoryTile } from '../ui/IconTile'

interface ProductPickerProps extends ProductSheetOptions {
  label?: string
  /** Shown while `productId` is null or names a deleted product; null shows a placeholder. */
  fallbackText?: string | null
  error?: string
  onChange(product: Product): void
}

/** Chooses an inventory product, or opens the product form and selects what it saves. */
export function ProductPicker({
  label = 'Product',
  fallbackText = null,
  error,
  onChange,
  ...sheetOptions
}: ProductPickerProps): ReactNode {
  const navigation = useNavigation()
  const store = useAppStore()
  const database = useDatabase()
  const formatter = useFormatter()
  const [isOpen, setIsOpen] = useState(false)
  const [newProductId, setNewProductId] = useState<string | null>(null)
  const product = findRecord(database, 'product', sheetOptions.productId)

  const selectNewProduct = useEffectEvent(() => {
    const newProduct = findRecord(database, 'product', newProductId)
    if (newProduct) onChange(newProduct)
  })
  const isNewProductSaved = findRecord(database, 'product', newProductId) !== undefined
  useEffect(() => {
    if (isNewProductSaved) selectNewProduct()
  }, [isNewProductSaved])

  function openProductForm(): void {
    const productId = store.services.createId()
    setNewProductId(productId)
    navigation.navigate('ProductForm', { productId, kind: sheetOptions.preferredKind })
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={product?.name ?? fallbackText}
        placeholder="Choose a product"
        detail={product && describeProductStock(database, product, formatter)}
        leading={product && <CategoryTile category={product.kind} />}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ProductSheet
          {...sheetOptions}
          onSelect={onChange}
          onAddProduct={openProductForm}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
