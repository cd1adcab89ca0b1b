import type { z } from 'zod/v3'

import type { StoredRecord } from './records'
import { dataRecordSchema, deletionMarkerSchema } from './recordSchemas'

function hasMarkerShape(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false
  return 'deleted' in value && value.deleted === true && !('recordType' in value)
}

/** Selects one schema by shape, so that an error names the field at fault. */
export function validateRecord(value: unknown): z.SafeParseReturnType<unknown, StoredRecord> {
  return (hasMarkerShape(value) ? deletionMarkerSchema : dataRecordSchema).safeParse(value)
}
