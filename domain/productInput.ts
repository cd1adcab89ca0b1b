import { z } from 'zod/v3'

import { createAnalysisSchema, toAnalysisInput, type AnalysisInput } from './analysisInput'
import {
  createNameSchema,
  createOptionalDecimalSchema,
  toDecimalInput,
  type DecimalInput,
  type FieldSchema,
} from './fieldSchemas'
import type { Formatter } from './formatter'
import { MAX_AMOUNT } from './limits'
import type { UnitSystem } from './measures'
import { calculatePackagePrice, getDefaultUnit } from './products'
import {
  PRODUCT_FORMS,
  PRODUCT_KINDS,
  type Analysis,
  type Draft,
  type Product,
  type ProductKind,
} from './records'
import { UNITS } from './units'

type ProductChoices = Pick<Product, 'name' | 'kind' | 'form' | 'isMixedWithWater' | 'unit'>

export interface ProductInput extends ProductChoices {
  analysis: AnalysisInput
  packageSize: DecimalInput
  packageCost: DecimalInput
  openingQuantity: DecimalInput
}

export interface ProductValues
  extends ProductChoices, Pick<Product, 'packageSize' | 'packageCost'> {
  analysis: Analysis
  /** Null means one package. */
  openingQuantity: number | null
}

/** `defaults` apply to a new product, for which `product` is undefined. */
export function toProductInput(
  product: Product | undefined,
  defaults: { kind: ProductKind; unitSystem: UnitSystem },
): ProductInput {
  return {
    name: product?.name ?? '',
    kind: product?.kind ?? defaults.kind,
    form: product?.form ?? 'granular',
    isMixedWithWater: product?.isMixedWithWater ?? false,
    unit: product?.unit ?? getDefaultUnit('granular', defaults.unitSystem),
    analysis: toAnalysisInput(product),
    packageSize: toDecimalInput(product?.packageSize),
    packageCost: toDecimalInput(product?.packageCost),
    openingQuantity: '',
  }
}

export function createProductSchema(
  formatter: Formatter,
): FieldSchema<ProductValues, ProductInput> {
  return z
    .object({
      name: createNameSchema('Enter the product’s name.'),
      kind: z.enum(PRODUCT_KINDS),
      form: z.enum(PRODUCT_FORMS),
      isMixedWithWater: z.boolean(),
      unit: z.enum(UNITS),
      analysis: createAnalysisSchema(formatter),
      packageSize: createOptionalDecimalSchema(formatter),
      packageCost: createOptionalDecimalSchema(formatter, { min: 0 }),
      openingQuantity: createOptionalDecimalSchema(formatter, { min: 0 }),
    })
    .refine(
      ({ kind, analysis: { nPct, pPct, kPct } }) => kind !== 'fertilizer' || nPct + pPct + kPct > 0,
      { path: ['analysis', 'nPct'], message: 'Enter the label’s N-P-K.' },
    )
    .refine(({ packageSize, packageCost }) => packageCost === null || packageSize !== null, {
      path: ['packageSize'],
      message: 'Enter the size that this cost is for.',
    })
    .refine(
      (values) => (calculatePackagePrice(values, values.openingQuantity ?? 0) ?? 0) <= MAX_AMOUNT,
      {
        path: ['openingQuantity'],
        message: `That would be worth more than ${formatter.formatMoney(MAX_AMOUNT)}.`,
      },
    )
}

export function toProductDraft(id: string, values: ProductValues): Draft<Product> {
  const { name, kind, form, unit, analysis, packageSize, packageCost } = values
  return {
    ...analysis,
    recordType: 'product',
    id,
    name,
    kind,
    form,
    unit,
    isMixedWithWater: form === 'granular' && values.isMixedWithWater,
    packageSize,
    packageCost,
  }
}
