import { toAnalysisInput, type AnalysisInput } from './analysisInput'
import type { Database } from './database'
import type { IsoDate } from './dates'
import { toAreaInput, toDecimalInput, type AreaInput, type DecimalInput } from './fieldSchemas'
import type { Formatter } from './formatter'
import type { UnitSystem } from './measures'
import { getEnteredQuantity, type ApplicationPrefill } from './prefill'
import { getDefaultUnit } from './products'
import { findRecord, getProductApplications } from './queries'
import {
  getApplicationName,
  type AdHocProduct,
  type Application,
  type ApplicationType,
  type Product,
  type ProductForm,
  type Property,
  type QuantityMode,
} from './records'
import { findLatest } from './sorting'
import { getConvertibleUnits, getDimension, type Unit } from './units'

/**
 * The form holds its own copy of the product, as the saved record does. An inventory product, an
 * ad hoc product and the stored copy of an edited application therefore share one code path.
 */
export interface ProductInput {
  productId: string | null
  isAdHoc: boolean
  productName: string
  productForm: ProductForm
  /** Determines the dimension whose units are available without a density. */
  productUnit: Unit
  isMixedWithWater: boolean
  analysis: AnalysisInput
  /** The cost of the whole application. Only an ad hoc product has this field. */
  cost: DecimalInput
  carrierGalPer1k: DecimalInput
  spreaderSetting: string
}

export interface ApplicationInput extends ProductInput {
  type: ApplicationType
  date: IsoDate
  area: AreaInput
  quantityMode: QuantityMode
  quantity: DecimalInput
  unit: Unit
  note: string
}

export function isSprayed(input: Pick<ProductInput, 'productForm' | 'isMixedWithWater'>): boolean {
  return input.productForm === 'liquid' || input.isMixedWithWater
}

/** The input before a product is chosen. */
export function createEmptyProductInput(productForm: ProductForm, productUnit: Unit): ProductInput {
  return {
    productId: null,
    isAdHoc: false,
    productName: '',
    productForm,
    productUnit,
    isMixedWithWater: false,
    analysis: toAnalysisInput(),
    cost: '',
    carrierGalPer1k: '',
    spreaderSetting: '',
  }
}

function toAdHocProductInput(product: AdHocProduct): ProductInput {
  return {
    ...createEmptyProductInput(product.form, product.unit),
    isAdHoc: true,
    productName: product.name,
    analysis: toAnalysisInput(product),
  }
}

/** The spreader setting, carrier and unit are those of the product's latest application. */
export function toInventoryProductInput(database: Database, product: Product): ProductInput {
  const applications = getProductApplications(database, product.id)
  const latest = findLatest(applications)
  const latestWithSetting = findLatest(applications.filter((item) => item.spreaderSetting !== ''))
  const hasLatestUnit = latest && getConvertibleUnits(product.unit).includes(latest.unit)
  return {
    ...toAdHocProductInput(product),
    productId: product.id,
    isAdHoc: false,
    productUnit: hasLatestUnit ? latest.unit : product.unit,
    isMixedWithWater: product.isMixedWithWater,
    carrierGalPer1k: toDecimalInput(latest?.carrierGalPer1k),
    spreaderSetting: latestWithSetting?.spreaderSetting ?? '',
  }
}

/** Uses the values stored on `application`, whatever happened to its product since. */
export function toStoredProductInput(database: Database, application: Application): ProductInput {
  const { productId, carrierGalPer1k, spreaderSetting } = application
  const isProductMixed = findRecord(database, 'product', productId)?.isMixedWithWater ?? false
  return {
    productId,
    isAdHoc: productId === null,
    productName: getApplicationName(application),
    productForm: application.form,
    productUnit: application.unit,
    isMixedWithWater: carrierGalPer1k !== null || (isProductMixed && spreaderSetting === ''),
    analysis: toAnalysisInput(application),
    cost: toDecimalInput(application.cost),
    carrierGalPer1k: toDecimalInput(carrierGalPer1k),
    spreaderSetting,
  }
}

export function toApplicationInput(
  database: Database,
  application: Application,
  formatter: Formatter,
): ApplicationInput {
  const { type, date, areaSqFt, unit, note } = application
  return {
    ...toStoredProductInput(database, application),
    ...getEnteredQuantity(application),
    type,
    date,
    area: toAreaInput(areaSqFt, formatter),
    unit,
    note,
  }
}

function toPrefilledProductInput(
  database: Database,
  prefill: ApplicationPrefill,
  unitSystem: UnitSystem,
): ProductInput {
  const product = findRecord(database, 'product', prefill.productId)
  if (product) return toInventoryProductInput(database, product)
  if (prefill.adHocProduct) return toAdHocProductInput(prefill.adHocProduct)
  const unit =
    prefill.unit ??
    getDefaultUnit(prefill.type === 'fertilizer' ? 'granular' : 'liquid', unitSystem)
  return createEmptyProductInput(getDimension(unit) === 'weight' ? 'granular' : 'liquid', unit)
}

export function createPrefilledInput(
  database: Database,
  prefill: ApplicationPrefill,
  { property, today, formatter }: { property: Property; today: IsoDate; formatter: Formatter },
): ApplicationInput {
  const productInput = toPrefilledProductInput(database, prefill, formatter.unitSystem)
  return {
    ...productInput,
    type: prefill.type,
    date: prefill.date ?? today,
    area: toAreaInput(prefill.areaSqFt ?? property.areaSqFt, formatter),
    quantityMode: prefill.quantityMode ?? 'amount',
    quantity: toDecimalInput(prefill.quantity),
    unit: prefill.unit ?? productInput.productUnit,
    isMixedWithWater: productInput.isMixedWithWater || !!prefill.carrierGalPer1k,
    carrierGalPer1k: prefill.carrierGalPer1k ?? productInput.carrierGalPer1k,
    note: prefill.note ?? '',
  }
}
