import {
  createEmptyProductInput,
  toInventoryProductInput,
  toStoredProductInput,
  type ApplicationInput,
  type ProductInput,
} from '@/domain/applicationInput'
import { isBlank } from '@/domain/fieldSchemas'
import { getDefaultUnit } from '@/domain/products'
import type { Application, Product, ProductForm } from '@/domain/records'
import { getDimension } from '@/domain/units'
import { useAppStore } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

import { useApplicationFields } from './useApplicationFields'

export interface ProductSelection {
  selectProduct(product: Product): void
  selectAdHocProduct(): void
  selectAdHocForm(productForm: ProductForm): void
}

/** Selecting the product of `original` restores the values stored on `original`. */
export function useProductSelection(original?: Application): ProductSelection {
  const { getValues, updateFields } = useApplicationFields()
  const store = useAppStore()
  const formatter = useFormatter()

  /** An entered amount or product rate keeps its unit within the new product's dimension. */
  function replaceProduct(productInput: ProductInput & Partial<ApplicationInput>): void {
    const { quantityMode, quantity, unit } = getValues()
    const isUnitKept =
      quantityMode !== 'targetN' &&
      !isBlank(quantity) &&
      getDimension(unit) === getDimension(productInput.productUnit)
    updateFields({ ...productInput, unit: isUnitKept ? unit : productInput.productUnit })
  }

  function selectProduct(product: Product): void {
    const { productId, type, carrierGalPer1k } = getValues()
    if (product.id === productId) return
    const { database } = store.getState()
    const productInput =
      original?.productId === product.id
        ? toStoredProductInput(database, original)
        : toInventoryProductInput(database, product)
    const isCarrierKept = productId === null && !isBlank(carrierGalPer1k)
    replaceProduct({
      ...productInput,
      type: product.kind === 'other' ? type : product.kind,
      carrierGalPer1k: isCarrierKept ? carrierGalPer1k : productInput.carrierGalPer1k,
    })
  }

  function selectAdHocProduct(): void {
    const { productId, productForm, productUnit } = getValues()
    if (productId === null) updateFields({ isAdHoc: true })
    else replaceProduct({ ...createEmptyProductInput(productForm, productUnit), isAdHoc: true })
  }

  function selectAdHocForm(productForm: ProductForm): void {
    if (productForm === getValues('productForm')) return
    const unit = getDefaultUnit(productForm, formatter.unitSystem)
    const analysis = { ...getValues('analysis'), densityLbPerGal: '' }
    updateFields({ productForm, productUnit: unit, unit, analysis })
  }

  return { selectProduct, selectAdHocProduct, selectAdHocForm }
}
