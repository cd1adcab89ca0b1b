import { findStoredRecord, type Database } from '@/domain/database'
import { getUsageAdjustmentId } from '@/domain/recordIds'
import type { StoredRecord } from '@/domain/records'

const USAGE_ID_SUFFIX = getUsageAdjustmentId('')

/**
 * Splits records that arrive in `database` into steps for `writeRecords`, so that a crash after any
 * write leaves correct figures:
 * 1. Deleted products, so that no stock is computed from a part of their erased movements.
 * 2. Usage adjustments, which must be settled before their applications are deleted.
 * 3. Records that a property or product owns. They stay hidden while their owner is absent.
 * 4. Properties and live products, so that a new one appears complete.
 */
export function orderWriteSteps(
  database: Database,
  records: readonly StoredRecord[],
): StoredRecord[][] {
  const deletedProducts: StoredRecord[] = []
  const usageAdjustments: StoredRecord[] = []
  const ownedRecords: StoredRecord[] = []
  const owners: StoredRecord[] = []
  for (const record of records) {
    // A deletion marker has no type, so it takes the step of the record that it replaces.
    const content =
      'recordType' in record ? record : (findStoredRecord(database, record.id) ?? record)
    const isProduct = 'recordType' in content && content.recordType === 'product'
    if (isProduct && record.deleted) deletedProducts.push(record)
    else if (record.id.endsWith(USAGE_ID_SUFFIX)) usageAdjustments.push(record)
    else if ('propertyId' in content || 'productId' in content) ownedRecords.push(record)
    else owners.push(record)
  }
  return [deletedProducts, usageAdjustments, ownedRecords, owners]
}
