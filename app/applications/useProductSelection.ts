import {
  createEmptyProductInput,
  getDefaultUnit,
  toInventoryProductInput,
  toStoredProductInput,
  type ApplicationInput,
  type ProductInput,
} from '@/domain/applicationInput'
import { listAvailableUnits } from '@/domain/applicationUsage'
import { isBlank } from '@/domain/fieldSchemas'
import type { Product, ProductForm } from '@/domain/records'
import { useAppStore } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

import { updateFields, type FormPartProps } from './useApplicationForm'

interface ProductSelection {
  selectProduct(product: Product): void
  selectAdHocProduct(): void
  selectAdHocForm(productForm: ProductForm): void
}

export function useProductSelection({ form, target }: FormPartProps): ProductSelection {
  const store = useAppStore()
  const formatter = useFormatter()

  /** A quantity that is already entered keeps its unit when the new product allows it. */
  function replaceProduct(productInput: ProductInput & Partial<ApplicationInput>): void {
    const { quantity, unit } = form.getValues()
    const isUnitKept =
      !isBlank(quantity) && listAvailableUnits(productInput, formatter).includes(unit)
    updateFields(form, { ...productInput, unit: isUnitKept ? unit : productInput.productUnit })
  }

  function selectProduct(product: Product): void {
    const { productId, type, carrierGalPer1k } = form.getValues()
    if (product.id === productId) return
    const { database } = store.getState()
    const productInput =
      target.original?.productId === product.id
        ? toStoredProductInput(database, target.original)
        : toInventoryProductInput(database, product)
    const isCarrierKept = productId === null && !isBlank(carrierGalPer1k)
    replaceProduct({
      ...productInput,
      type: product.kind === 'other' ? type : product.kind,
      carrierGalPer1k: isCarrierKept ? carrierGalPer1k : productInput.carrierGalPer1k,
    })
  }

  function selectAdHocProduct(): void {
    const { productId, productForm, productUnit } = form.getValues()
    if (productId === null) updateFields(form, { isAdHoc: true })
    else replaceProduct({ ...createEmptyProductInput(productForm, productUnit), isAdHoc: true })
  }

  function selectAdHocForm(productForm: ProductForm): void {
    if (productForm === form.getValues('productForm')) return
    const unit = getDefaultUnit(productForm, formatter.unitSystem)
    const analysis = { ...form.getValues('analysis'), densityLbPerGal: '' }
    updateFields(form, { productForm, productUnit: unit, unit, analysis })
  }

  return { selectProduct, selectAdHocProduct, selectAdHocForm }
}
