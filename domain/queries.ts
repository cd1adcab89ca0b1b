import { findStoredRecord, getRecordsById, type Database } from './database'
import type { IsoDate } from './dates'
import { memoizeByReference } from './memoize'
import { ROOT_OWNER_ID } from './recordIndex'
import {
  isLiveRecord,
  type Application,
  type DataRecord,
  type MowEntry,
  type Product,
  type Property,
  type RecordOfType,
  type RecordType,
} from './records'
import { findLatest, sortByName } from './sorting'

// Every query returns live records only, and the same array until one of those records changes.

const NO_RECORDS: readonly never[] = []

/**
 * Returns the records of one owner, unordered. The owner of a restock or stock adjustment is its
 * product; the owner of a mow, application, goal, cap or plan is its property.
 */
export function getOwnedRecords<Type extends RecordType>(
  database: Database,
  recordType: Type,
  ownerId: string,
): readonly RecordOfType<Type>[] {
  return (database.index[recordType].get(ownerId) ?? NO_RECORDS) as readonly RecordOfType<Type>[]
}

/** Includes applications on deleted properties, because they still used the stock. */
export function getProductApplications(
  database: Database,
  productId: string,
): readonly Application[] {
  return (database.index.applicationByProduct.get(productId) ??
    NO_RECORDS) as readonly Application[]
}

const sortProperties = memoizeByReference((properties: readonly Property[]) =>
  sortByName(properties),
)
const sortProducts = memoizeByReference((products: readonly Product[]) => sortByName(products))

/** Sorted by name. */
export function getProperties(database: Database): readonly Property[] {
  return sortProperties(getOwnedRecords(database, 'property', ROOT_OWNER_ID))
}

/** Sorted by name. */
export function getProducts(database: Database): readonly Product[] {
  return sortProducts(getOwnedRecords(database, 'product', ROOT_OWNER_ID))
}

export function findRecord<Type extends RecordType>(
  database: Database,
  recordType: Type,
  id: string | null | undefined,
): RecordOfType<Type> | undefined {
  if (!id) return undefined
  // Properties and products are found in their own short lists, whatever the size of the shards.
  const rootRecords = database.index[recordType].get(ROOT_OWNER_ID)
  const record = rootRecords ? getRecordsById(rootRecords).get(id) : findStoredRecord(database, id)
  if (!isLiveRecord(record) || record.recordType !== recordType) return undefined
  return record as RecordOfType<Type>
}

const PROPERTY_RECORD_TYPES = ['mow', 'application', 'plan', 'cap', 'seasonGoal'] as const

/** Returns every record that is deleted together with the property. */
export function getPropertyRecords(database: Database, propertyId: string): DataRecord[] {
  return PROPERTY_RECORD_TYPES.flatMap((recordType) =>
    getOwnedRecords(database, recordType, propertyId),
  )
}

/** Ignores mows dated after `today`. */
export function findLastMow(
  database: Database,
  propertyId: string,
  today: IsoDate,
): MowEntry | undefined {
  return findLatest(
    getOwnedRecords(database, 'mow', propertyId).filter(({ date }) => date <= today),
  )
}
