import type { Database } from './database'
import { addToDate, type IsoDate } from './dates'
import { listOpenPlans } from './plans'
import type { PlanQuantity, PlanValues } from './planValidation'
import { calculatePlanWarnings, type PlanWarning } from './planWarnings'
import { findRecord } from './queries'
import { getOccurrenceId, isOccurrenceOf } from './recordIds'
import { copyAsAdHocProduct, type Draft, type PlannedApplication, type Property } from './records'
import { compareStrings } from './sorting'

/** The records that a form writes. `original` is the stored version when the form edits one. */
export interface PlanTarget {
  /** The id of `original`, or the prefix of the new plans' ids. */
  id: string
  property: Property
  original?: PlannedApplication
}

export function listOccurrenceDates({
  date,
  intervalDays,
  occurrenceCount,
}: PlanQuantity): IsoDate[] {
  return Array.from({ length: occurrenceCount }, (_, occurrenceIndex) =>
    addToDate(date, occurrenceIndex * intervalDays, 'day'),
  )
}

/** Returns one independent plan per occurrence, earliest first. */
export function buildPlans(
  database: Database,
  values: PlanValues,
  { id, property, original }: PlanTarget,
): Draft<PlannedApplication>[] {
  const { type, productId, targetRate, rateUnit, areaSqFt, carrierGalPer1k, reminder, note } =
    values
  const product = findRecord(database, 'product', productId) ?? values.adHocProduct
  const isWholeProperty = areaSqFt === property.areaSqFt && areaSqFt !== original?.areaSqFt
  return listOccurrenceDates(values).map((date, occurrenceIndex) => ({
    recordType: 'plan',
    id: original ? id : getOccurrenceId(id, occurrenceIndex),
    propertyId: property.id,
    status: original?.status ?? 'planned',
    adHocProduct: copyAsAdHocProduct(product),
    areaSqFt: isWholeProperty ? null : areaSqFt,
    date,
    type,
    productId,
    targetRate,
    rateUnit,
    carrierGalPer1k,
    reminder,
    note,
  }))
}

/** Returns the warnings of the last occurrence that has each kind, given the other open plans. */
export function previewPlanWarnings(
  database: Database,
  quantity: PlanQuantity,
  { id, property }: PlanTarget,
): PlanWarning[] {
  const occurrences = listOccurrenceDates(quantity).map((date, occurrenceIndex) => ({
    ...quantity,
    id: getOccurrenceId(id, occurrenceIndex),
    date,
  }))
  const otherPlans = listOpenPlans(database, property.id).filter(
    (plan) => plan.productId === quantity.productId && plan.id !== id && !isOccurrenceOf(plan, id),
  )
  const plans = [...otherPlans, ...occurrences].sort((left, right) =>
    compareStrings(left.date, right.date),
  )
  const warningsByPlanId = calculatePlanWarnings(database, property, plans)
  const warnings = occurrences.flatMap((occurrence) => warningsByPlanId.get(occurrence.id) ?? [])
  return [...new Map(warnings.map((warning) => [warning.kind, warning])).values()]
}
