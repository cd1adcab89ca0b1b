import { isLiveRecord, type DataRecord, type RecordType, type StoredRecord } from './records'
import type { Shard } from './shards'

export type GroupName = RecordType | 'applicationByProduct'

/**
 * Live records by type and owner id. An array keeps its identity until one of its records
 * changes, so it is a valid memoization key.
 */
export type RecordIndex = Record<GroupName, Map<string, DataRecord[]>>

/** The owner id of properties and products. */
export const ROOT_OWNER_ID = ''

function getOwnerId(record: DataRecord): string {
  if ('propertyId' in record) return record.propertyId
  return 'productId' in record ? record.productId : ROOT_OWNER_ID
}

function addToGroup(groups: Map<string, DataRecord[]>, ownerId: string, record: DataRecord): void {
  const group = groups.get(ownerId)
  if (group) group.push(record)
  else groups.set(ownerId, [record])
}

export function createRecordIndex(shards: readonly Shard[]): RecordIndex {
  const index: RecordIndex = {
    property: new Map(),
    seasonGoal: new Map(),
    mow: new Map(),
    product: new Map(),
    restock: new Map(),
    stockAdjustment: new Map(),
    application: new Map(),
    applicationByProduct: new Map(),
    cap: new Map(),
    plan: new Map(),
  }
  for (const shard of shards) {
    for (const record of shard) {
      if (!isLiveRecord(record)) continue
      addToGroup(index[record.recordType], getOwnerId(record), record)
      if (record.recordType === 'application' && record.productId !== null) {
        addToGroup(index.applicationByProduct, record.productId, record)
      }
    }
  }
  return index
}

/** Returns a new index that shares every group that neither list touches. */
export function updateRecordIndex(
  index: RecordIndex,
  removedRecords: readonly StoredRecord[],
  addedRecords: readonly StoredRecord[],
): RecordIndex {
  const removedIndex = createRecordIndex([removedRecords])
  const addedIndex = createRecordIndex([addedRecords])
  const removedSet = new Set(removedRecords)
  const nextIndex = { ...index }

  for (const groupName of Object.keys(index) as GroupName[]) {
    const ownerIds = new Set([...removedIndex[groupName].keys(), ...addedIndex[groupName].keys()])
    if (ownerIds.size === 0) continue
    const groups = new Map(index[groupName])
    for (const ownerId of ownerIds) {
      const keptRecords = groups.get(ownerId)?.filter((record) => !removedSet.has(record)) ?? []
      groups.set(ownerId, keptRecords.concat(addedIndex[groupName].get(ownerId) ?? []))
    }
    nextIndex[groupName] = groups
  }
  return nextIndex
}
