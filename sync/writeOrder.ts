import { getUsageAdjustmentId } from '@/domain/recordIds'
import type { StoredRecord } from '@/domain/records'

const USAGE_ID_SUFFIX = getUsageAdjustmentId('')

/**
 * Splits incoming records into steps for `writeRecords`, so that a crash after any write leaves
 * correct figures:
 * 1. Usage adjustments, which must be settled before their applications are deleted.
 * 2. Records that a property or product owns. They stay hidden while their owner is absent.
 * 3. Properties and products, so that a new one appears complete, and deletion markers, whose
 *    type is unknown.
 */
export function orderWriteSteps(records: readonly StoredRecord[]): StoredRecord[][] {
  const usageAdjustments: StoredRecord[] = []
  const ownedRecords: StoredRecord[] = []
  const ownersAndMarkers: StoredRecord[] = []
  for (const record of records) {
    if (record.id.endsWith(USAGE_ID_SUFFIX)) usageAdjustments.push(record)
    else if ('propertyId' in record || 'productId' in record) ownedRecords.push(record)
    else ownersAndMarkers.push(record)
  }
  return [usageAdjustments, ownedRecords, ownersAndMarkers]
}
