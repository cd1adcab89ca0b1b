import { z } from 'zod/v3'

import {
  FLOAT_TOLERANCE,
  MAX_AMOUNT,
  MAX_AREA_SQ_FT,
  MAX_HEIGHT_IN,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MIN_HEIGHT_IN,
} from './limits'
import {
  APPLICATION_TYPES,
  CLIPPINGS,
  PRODUCT_FORMS,
  PRODUCT_KINDS,
  QUANTITY_MODES,
} from './records'
import { UNITS } from './units'

const id = z.string().min(1).max(200)
/** Fixed millisecond precision keeps timestamps comparable as strings. */
const timestamp = z.string().datetime({ precision: 3 })
const date = z.string().date()
const name = z.string().min(1).max(MAX_NAME_LENGTH)
const note = z.string().max(MAX_NOTE_LENGTH)
const area = z.number().positive().max(MAX_AREA_SQ_FT)
const amount = z.number().positive().max(MAX_AMOUNT)
const price = z.number().min(0).max(MAX_AMOUNT)
const computedValue = z.number().finite().min(0)
const percentage = z.number().min(0).max(100)
const unit = z.enum(UNITS)

const syncFields = { id, createdAt: timestamp, updatedAt: timestamp, deleted: z.boolean() }

export const analysisSchema = z.object({
  nPct: percentage,
  pPct: percentage,
  kPct: percentage,
  /** Share of the nitrogen that is slow release; null when unknown. */
  slowReleasePct: percentage.nullable(),
  densityLbPerGal: amount.nullable(),
})

export const adHocProductSchema = analysisSchema.extend({ name, form: z.enum(PRODUCT_FORMS), unit })

const propertySchema = z.object({
  ...syncFields,
  recordType: z.literal('property'),
  name,
  areaSqFt: area,
  grassType: name.nullable(),
  seasonStartMonth: z.number().int().min(1).max(12),
})

const seasonGoalSchema = z.object({
  ...syncFields,
  recordType: z.literal('seasonGoal'),
  propertyId: id,
  effectiveDate: date,
  /** Null removes the goal from `effectiveDate` on. */
  nGoalLbPer1k: amount.nullable(),
})

const mowEntrySchema = z.object({
  ...syncFields,
  recordType: z.literal('mow'),
  propertyId: id,
  date,
  heightIn: z.number().min(MIN_HEIGHT_IN).max(MAX_HEIGHT_IN),
  clippings: z.enum(CLIPPINGS),
  note,
})

const productSchema = adHocProductSchema.extend({
  ...syncFields,
  recordType: z.literal('product'),
  kind: z.enum(PRODUCT_KINDS),
  /** True for a dry product that is sprayed. */
  isMixedWithWater: z.boolean(),
  /** In the product's `unit`. */
  packageSize: amount.nullable(),
  packageCost: price.nullable(),
})

const restockSchema = z.object({
  ...syncFields,
  recordType: z.literal('restock'),
  productId: id,
  date,
  quantity: amount,
  unit,
  /** Null when the price is unknown; the average cost then stays as it is. */
  totalCost: price.nullable(),
})

const stockAdjustmentSchema = z.object({
  ...syncFields,
  recordType: z.literal('stockAdjustment'),
  productId: id,
  date,
  /** Signed difference to the stock. */
  quantity: z.number().finite(),
  unit,
  /** When set, the adjustment counts only while that application is deleted. */
  applicationId: id.nullable(),
})

/** The analysis, `productName` and `propertyAreaSqFt` are copies taken when it is first saved. */
const applicationSchema = analysisSchema.extend({
  ...syncFields,
  recordType: z.literal('application'),
  propertyId: id,
  productId: id.nullable(),
  productName: name.nullable(),
  adHocName: name.nullable(),
  form: z.enum(PRODUCT_FORMS),
  type: z.enum(APPLICATION_TYPES),
  date,
  areaSqFt: area,
  propertyAreaSqFt: area,
  amount,
  unit,
  /** The way the quantity was entered, so that the form reopens the same way. */
  quantityMode: z.enum(QUANTITY_MODES),
  carrierGalPer1k: amount.nullable(),
  spreaderSetting: z.string().max(MAX_NAME_LENGTH),
  /** Null when the product has nitrogen and `amount` cannot be converted to a weight. */
  nLbPer1k: computedValue.nullable(),
  /** Null when the price is unknown. */
  cost: computedValue.nullable(),
  /** True when the user confirmed saving it above the product's cap. */
  exceedsCap: z.boolean(),
  note,
})

const productCapSchema = z.object({
  ...syncFields,
  recordType: z.literal('cap'),
  propertyId: id,
  productId: id,
  capAmount: amount,
  unit,
  basis: z.enum(['per1k', 'total']),
})

const plannedApplicationSchema = z.object({
  ...syncFields,
  recordType: z.literal('plan'),
  propertyId: id,
  productId: id.nullable(),
  /** The product of a plan without `productId`, or the copy used once that product is deleted. */
  adHocProduct: adHocProductSchema.nullable(),
  type: z.enum(APPLICATION_TYPES),
  date,
  /** Per 1,000 sq ft, in `rateUnit`; `lb_n` is pounds of nitrogen. */
  targetRate: amount,
  rateUnit: z.enum([...UNITS, 'lb_n']),
  /** Null means the whole property. */
  areaSqFt: area.nullable(),
  carrierGalPer1k: amount.nullable(),
  /** `done` is derived, see `getPlanStatus`. */
  status: z.enum(['planned', 'skipped']),
  reminder: z.boolean(),
  note,
})

export function isAnalysisWithinLimit(analysis: {
  nPct: number
  pPct: number
  kPct: number
}): boolean {
  return analysis.nPct + analysis.pPct + analysis.kPct <= 100 + FLOAT_TOLERANCE
}

export const dataRecordSchema = z
  .discriminatedUnion('recordType', [
    propertySchema,
    seasonGoalSchema,
    mowEntrySchema,
    productSchema,
    restockSchema,
    stockAdjustmentSchema,
    applicationSchema,
    productCapSchema,
    plannedApplicationSchema,
  ])
  .refine((record) => !('nPct' in record) || isAnalysisWithinLimit(record), {
    message: 'nPct + pPct + kPct must be at most 100',
  })

/** What remains of a tombstone after its content is purged. */
export const deletionMarkerSchema = z
  .object({ id, updatedAt: timestamp, deleted: z.literal(true) })
  .strict()
