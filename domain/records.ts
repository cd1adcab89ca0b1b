import type { z } from 'zod/v3'

import type {
  adHocProductSchema,
  analysisSchema,
  dataRecordSchema,
  deletionMarkerSchema,
} from './recordSchemas'

/** Version of the storage, snapshot and backup formats. */
export const SCHEMA_VERSION = 1

export const APPLICATION_TYPES = ['fertilizer', 'herbicide', 'pgr'] as const
export const PRODUCT_KINDS = [...APPLICATION_TYPES, 'other'] as const
export const PRODUCT_FORMS = ['granular', 'liquid'] as const
export const CLIPPINGS = ['bagged', 'mulched', 'discharged'] as const
export const QUANTITY_MODES = ['amount', 'productRate', 'targetN'] as const

export type ApplicationType = (typeof APPLICATION_TYPES)[number]
export type ProductKind = (typeof PRODUCT_KINDS)[number]
export type ProductForm = (typeof PRODUCT_FORMS)[number]
export type Clippings = (typeof CLIPPINGS)[number]
export type QuantityMode = (typeof QUANTITY_MODES)[number]

export type Analysis = z.infer<typeof analysisSchema>
export type AdHocProduct = z.infer<typeof adHocProductSchema>

/** A record with its content, live or a tombstone. */
export type DataRecord = z.infer<typeof dataRecordSchema>
export type DeletionMarker = z.infer<typeof deletionMarkerSchema>
export type StoredRecord = DataRecord | DeletionMarker

export type RecordType = DataRecord['recordType']
export type RecordOfType<Type extends RecordType> = Extract<DataRecord, { recordType: Type }>

export type Property = RecordOfType<'property'>
export type SeasonGoal = RecordOfType<'seasonGoal'>
export type MowEntry = RecordOfType<'mow'>
export type Product = RecordOfType<'product'>
export type Restock = RecordOfType<'restock'>
export type StockAdjustment = RecordOfType<'stockAdjustment'>
export type Application = RecordOfType<'application'>
export type ProductCap = RecordOfType<'cap'>
export type PlannedApplication = RecordOfType<'plan'>

type StampedField = 'createdAt' | 'updatedAt' | 'deleted'

/** A record before the store sets its sync fields. A saved record is also a valid draft. */
export type Draft<Item extends DataRecord = DataRecord> = Item extends DataRecord
  ? Omit<Item, StampedField> & Partial<Pick<Item, StampedField>>
  : never

export function isLiveRecord(record: StoredRecord | undefined): record is DataRecord {
  return record !== undefined && !record.deleted
}

export function getApplicationName(
  application: Pick<Application, 'productName' | 'adHocName'>,
): string {
  return application.productName ?? application.adHocName ?? ''
}

/** Ad hoc products have no id, so their applications are grouped by name, ignoring case. */
export function getProductKey(application: Application): string {
  return application.productId ?? `name:${getApplicationName(application).toLowerCase()}`
}

export function copyAnalysis({
  nPct,
  pPct,
  kPct,
  slowReleasePct,
  densityLbPerGal,
}: Analysis): Analysis {
  return { nPct, pPct, kPct, slowReleasePct, densityLbPerGal }
}

export function copyAsAdHocProduct(product: AdHocProduct): AdHocProduct {
  return { ...copyAnalysis(product), name: product.name, form: product.form, unit: product.unit }
}
