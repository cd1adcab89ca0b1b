import { z } from 'zod/v3'

import { getDensityRules, PERCENTAGE_RULES } from './analysisInput'
import {
  createAreaSchema,
  createDecimalSchema,
  createOptionalDecimalSchema,
  type AreaInput,
  type DecimalInput,
  type FieldSchema,
} from './fieldSchemas'
import type { Formatter } from './formatter'
import { AREA_MEASURES, type Measure } from './measures'
import type { ProductForm } from './records'
import { getDimension, type Unit } from './units'

/** `small` is 1,000 sq ft or 100 m²; `large` is an acre or a hectare. */
export type RateArea = 'small' | 'large'

export interface CalculatorInput {
  /** `liquid` means sprayed, which includes a dry product that is mixed with water. */
  mode: ProductForm
  productId: string | null
  quantityMode: 'targetN' | 'productRate'
  targetN: DecimalInput
  rate: DecimalInput
  rateArea: RateArea
  /** The unit of the rate and of the result. */
  unit: Unit
  nPct: DecimalInput
  densityLbPerGal: DecimalInput
  area: AreaInput
  carrierGalPer1k: DecimalInput
  tankSizeGal: DecimalInput
}

/** A valid input in stored units. */
export interface CalculatorValues extends Pick<
  CalculatorInput,
  'mode' | 'productId' | 'quantityMode' | 'unit'
> {
  /** A rate in `unit`, or lb N, per 1,000 sq ft. */
  quantity: number
  nPct: number
  densityLbPerGal: number | null
  areaSqFt: number
  carrierGalPer1k: number | null
  tankSizeGal: number | null
}

/** Converts a rate per 1,000 sq ft to a rate per `rateArea`. The label names only the area. */
export function getRateMeasure(rateArea: RateArea, formatter: Formatter): Measure {
  if (rateArea === 'small') return formatter.measures.productRate
  return formatter.unitSystem === 'us'
    ? { scale: 1 / (1000 * AREA_MEASURES.acre.scale), label: 'acre' }
    : { scale: 1 / (1000 * AREA_MEASURES.hectare.scale), label: 'hectare' }
}

/** The density only matters for the nitrogen in a volume. */
export function usesDensity({
  unit,
  quantityMode,
  nPct,
}: Pick<CalculatorInput, 'unit' | 'quantityMode' | 'nPct'>): boolean {
  return getDimension(unit) === 'volume' && (quantityMode === 'targetN' || !!nPct)
}

export function createSprayerSchema(
  formatter: Formatter,
): z.ZodObject<
  Record<'carrierGalPer1k' | 'tankSizeGal', FieldSchema<number | null, DecimalInput>>
> {
  const { carrier, water } = formatter.measures
  return z.object({
    carrierGalPer1k: createOptionalDecimalSchema(formatter, { measure: carrier }),
    tankSizeGal: createOptionalDecimalSchema(formatter, { measure: water }),
  })
}

/** A field that is not on screen never blocks the result. */
const hiddenFieldSchema = z.unknown().transform(() => null)

/** The rules depend on `input`, because the mode decides which fields are required. */
export function createCalculatorSchema(
  input: CalculatorInput,
  formatter: Formatter,
): FieldSchema<CalculatorValues, CalculatorInput> {
  const { mode, productId, quantityMode, unit } = input
  const isTargetN = quantityMode === 'targetN'
  const densityRules = getDensityRules(formatter)

  const targetNFields = {
    targetN: createDecimalSchema(formatter, {
      measure: formatter.measures.nitrogenRate,
      requiredMessage: 'Enter the nitrogen you’re aiming for.',
    }),
    rate: hiddenFieldSchema,
    nPct: createDecimalSchema(formatter, {
      ...PERCENTAGE_RULES,
      requiredMessage: 'Enter the first number of the N-P-K.',
    }).refine((nPct) => nPct > 0, 'With 0% N, no amount reaches your target.'),
    densityLbPerGal: createDecimalSchema(formatter, {
      ...densityRules,
      requiredMessage: 'A target N needs the density. It’s on the label or safety data sheet.',
    }),
  }
  const productRateFields = {
    targetN: hiddenFieldSchema,
    rate: createDecimalSchema(formatter, {
      measure: getRateMeasure(input.rateArea, formatter),
      requiredMessage: 'Enter the rate on the label.',
    }),
    nPct: createOptionalDecimalSchema(formatter, PERCENTAGE_RULES),
    densityLbPerGal: createOptionalDecimalSchema(formatter, densityRules),
  }
  const quantityFields = isTargetN ? targetNFields : productRateFields

  const fieldsSchema = z.object({
    ...quantityFields,
    densityLbPerGal: usesDensity(input) ? quantityFields.densityLbPerGal : hiddenFieldSchema,
    area: createAreaSchema(formatter),
    ...createSprayerSchema(formatter).shape,
  })
  return z
    .custom<CalculatorInput>()
    .pipe(fieldsSchema)
    .transform(({ targetN, rate, nPct, area, ...fields }) => ({
      ...fields,
      mode,
      productId,
      quantityMode,
      unit,
      quantity: targetN ?? rate ?? 0,
      nPct: nPct ?? 0,
      areaSqFt: area,
    }))
}
