import { isLiveRecord, type Property, type StoredRecord } from './records'

/** Earlier than every stored version, so the original wins when a sync or a restore returns it. */
const EARLIEST_TIMESTAMP = '1970-01-01T00:00:00.000Z'

/** Used when no application holds a copy of the area. Without applications, no rate depends on it. */
const FALLBACK_AREA_SQ_FT = 1000

/** Returns a replacement for each property that live `records` belong to but that is not among them. */
export function createRecoveredProperties(records: readonly StoredRecord[]): Property[] {
  const storedIds = new Set(records.map(({ id }) => id))
  const areasByPropertyId = new Map<string, number>()
  for (const record of records.filter(isLiveRecord)) {
    if (!('propertyId' in record) || storedIds.has(record.propertyId)) continue
    const knownAreaSqFt = areasByPropertyId.get(record.propertyId) ?? FALLBACK_AREA_SQ_FT
    const isApplication = record.recordType === 'application'
    areasByPropertyId.set(
      record.propertyId,
      isApplication ? record.propertyAreaSqFt : knownAreaSqFt,
    )
  }
  return [...areasByPropertyId].map(([id, areaSqFt]) => ({
    recordType: 'property',
    id,
    createdAt: EARLIEST_TIMESTAMP,
    updatedAt: EARLIEST_TIMESTAMP,
    deleted: false,
    name: 'Recovered lawn',
    areaSqFt,
    grassType: null,
    seasonStartMonth: 1,
  }))
}
