import { findRecord } from '@/domain/queries'
import { getUsageAdjustmentId } from '@/domain/recordIds'
import type { DataRecord } from '@/domain/records'
import { toTombstone } from '@/domain/stampRecord'

import type { AppStore } from './appStore'
import { saveRecords, saveRecordSteps } from './writeRecords'

/** Deletes one record that owns no others; properties and products have their own actions. */
export function deleteRecord(store: AppStore, record: DataRecord): Promise<void> {
  return saveRecordSteps(store, (database) => {
    // An application restored after its property was deleted still has a usage adjustment,
    // which would keep the amount out of stock.
    const adjustment = findRecord(database, 'stockAdjustment', getUsageAdjustmentId(record.id))
    const latestRecord = findRecord(database, record.recordType, record.id) ?? record
    return [adjustment ? [toTombstone(adjustment)] : [], [toTombstone(latestRecord)]]
  })
}

/** Undoes `deleteRecord`. The record keeps its `createdAt`, so stock replays in the same order. */
export function undeleteRecord(store: AppStore, record: DataRecord): Promise<void> {
  return saveRecords(store, [{ ...record, deleted: false }])
}
