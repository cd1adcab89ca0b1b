import type { Database } from '@/domain/database'
import { isInRange, type IsoDate } from '@/domain/dates'
import { toProductUnit } from '@/domain/inventory'
import { calculateNitrogenRate } from '@/domain/nitrogen'
import { findRecord, getOwnedRecords, getPropertyRecords } from '@/domain/queries'
import { getSeasonGoalId, getUsageAdjustmentId } from '@/domain/recordIds'
import type { Application, Draft, Property, StockAdjustment } from '@/domain/records'
import { getSeasonWindow } from '@/domain/season'
import { toTombstone } from '@/domain/stampRecord'

import type { AppStore } from './appStore'
import { updateSettings } from './settingsActions'
import { saveRecords, saveRecordSteps } from './writeRecords'

/** Returns this season's applications that were saved with a property area other than the draft's. */
export function listAreaMismatches(
  database: Database,
  property: Draft<Property>,
  today: IsoDate,
): Application[] {
  const season = getSeasonWindow(today, property.seasonStartMonth)
  return getOwnedRecords(database, 'application', property.id).filter(
    ({ date, propertyAreaSqFt }) =>
      isInRange(date, season) && propertyAreaSqFt !== property.areaSqFt,
  )
}

/** An application that covered the whole property covers the whole corrected area. */
function correctPropertyArea(application: Application, propertyAreaSqFt: number): Application {
  const coversProperty = application.areaSqFt === application.propertyAreaSqFt
  const areaSqFt = coversProperty ? propertyAreaSqFt : application.areaSqFt
  const nextApplication = { ...application, areaSqFt, propertyAreaSqFt }
  return { ...nextApplication, nLbPer1k: calculateNitrogenRate(nextApplication) }
}

export function selectProperty(store: AppStore, propertyId: string): Promise<void> {
  return updateSettings(store, { selectedPropertyId: propertyId })
}

/** Saves a new property and selects it. */
export async function addProperty(store: AppStore, property: Draft<Property>): Promise<void> {
  await saveRecords(store, [property])
  await selectProperty(store, property.id)
}

export function saveProperty(
  store: AppStore,
  property: Draft<Property>,
  { shouldCorrectEntries = false } = {},
): Promise<void> {
  return saveRecordSteps(store, (database) => {
    const mismatches = shouldCorrectEntries
      ? listAreaMismatches(database, property, store.getState().today)
      : []
    return [
      mismatches.map((application) => correctPropertyArea(application, property.areaSqFt)),
      [property],
    ]
  })
}

/** Keeps what an application used out of stock after the application is deleted with its property. */
function createUsageAdjustments(database: Database, propertyId: string): Draft<StockAdjustment>[] {
  return getOwnedRecords(database, 'application', propertyId).flatMap((application) => {
    const { productId, amount, unit } = application
    if (productId === null) return []
    // A deleted product gets its adjustments too, because a restore can bring it back.
    const product = findRecord(database, 'product', productId)
    const productAmount = product ? toProductUnit(product, application) : amount
    return {
      recordType: 'stockAdjustment',
      id: getUsageAdjustmentId(application.id),
      createdAt: application.createdAt,
      productId,
      applicationId: application.id,
      date: application.date,
      quantity: -(productAmount ?? 0),
      unit: product?.unit ?? unit,
    }
  })
}

/** The property is deleted last, so an interrupted deletion can be repeated. */
export function deleteProperty(store: AppStore, property: Property): Promise<void> {
  return saveRecordSteps(store, (database) => [
    createUsageAdjustments(database, property.id),
    getPropertyRecords(database, property.id).map(toTombstone),
    [toTombstone(property)],
  ])
}

/** Sets the goal from `effectiveDate` on; null removes it. */
export function setSeasonGoal(
  store: AppStore,
  goal: { propertyId: string; effectiveDate: IsoDate; nGoalLbPer1k: number | null },
): Promise<void> {
  const id = getSeasonGoalId(goal.propertyId, goal.effectiveDate)
  return saveRecords(store, [{ ...goal, recordType: 'seasonGoal', id }])
}
