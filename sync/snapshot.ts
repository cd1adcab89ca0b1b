import { z } from 'zod/v3'

import { MAX_SNAPSHOT_BYTES } from '@/domain/limits'
import { SCHEMA_VERSION, type StoredRecord } from '@/domain/records'
import { validateRecord } from '@/domain/validateRecord'

const FORMAT_NAME = 'sward'

/** Records validated between two yields to the event loop. A smaller file never yields. */
const BATCH_SIZE = 500

/** The content of a sync snapshot or a backup. */
export interface Snapshot {
  /** The device that wrote a sync snapshot; null in a backup. */
  deviceId: string | null
  /** ISO timestamp. */
  createdAt: string
  /** Includes tombstones and deletion markers. */
  records: readonly StoredRecord[]
}

export type SnapshotError =
  | { status: 'error'; reason: 'empty' | 'damaged' | 'foreign' | 'newerVersion' | 'oversized' }
  | { status: 'error'; reason: 'invalidRecord'; recordIndex: number; fieldName: string | null }

export type SnapshotResult = { status: 'ok'; snapshot: Snapshot } | SnapshotError

interface ParseOptions {
  /**
   * Receives a record of which only `id` is checked. When it returns true, the record is included
   * in the result without validation, so it must return true only for an already validated version.
   */
  isKnownRecord?(record: StoredRecord): boolean
  /** Called between batches with the share of records validated, 0 to 1. */
  onProgress?(ratio: number): void
}

/** The part that every version of the format keeps. */
const headerSchema = z.object({ format: z.literal(FORMAT_NAME), schemaVersion: z.unknown() })

const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  deviceId: z.string().nullable(),
  createdAt: z.string().datetime(),
  records: z.custom<unknown[]>(Array.isArray),
})

export function serializeSnapshot({ deviceId, createdAt, records }: Snapshot): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    schemaVersion: SCHEMA_VERSION,
    deviceId,
    createdAt,
    records,
  })
}

function parseEnvelope(
  text: string,
): { status: 'ok'; envelope: z.infer<typeof envelopeSchema> } | SnapshotError {
  if (text.length > MAX_SNAPSHOT_BYTES) return { status: 'error', reason: 'oversized' }
  // `trim` also removes a byte order mark.
  const json = text.trim()
  if (json === '') return { status: 'error', reason: 'empty' }

  let value: unknown
  try {
    value = JSON.parse(json)
  } catch {
    return { status: 'error', reason: json.startsWith('{') ? 'damaged' : 'foreign' }
  }

  const header = headerSchema.safeParse(value)
  if (!header.success) return { status: 'error', reason: 'foreign' }
  const { schemaVersion } = header.data
  if (typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION) {
    return { status: 'error', reason: 'newerVersion' }
  }

  const envelope = envelopeSchema.safeParse(value)
  return envelope.success
    ? { status: 'ok', envelope: envelope.data }
    : { status: 'error', reason: 'damaged' }
}

function hasStringId(value: unknown): value is StoredRecord {
  return typeof (value as { id?: unknown } | null)?.id === 'string'
}

/** Never rejects for any `text`. One invalid record rejects the whole file. */
export async function parseSnapshot(
  text: string,
  { isKnownRecord, onProgress }: ParseOptions = {},
): Promise<SnapshotResult> {
  const envelopeResult = parseEnvelope(text)
  if (envelopeResult.status === 'error') return envelopeResult
  const { deviceId, createdAt, records: values } = envelopeResult.envelope

  const records: StoredRecord[] = []
  for (const [recordIndex, value] of values.entries()) {
    if (recordIndex > 0 && recordIndex % BATCH_SIZE === 0) {
      onProgress?.(recordIndex / values.length)
      await new Promise((resolve) => setTimeout(resolve, 0))
    }
    if (hasStringId(value) && isKnownRecord?.(value)) {
      records.push(value)
      continue
    }
    const result = validateRecord(value)
    if (!result.success) {
      const fieldName = result.error.issues[0]?.path.join('.') || null
      return { status: 'error', reason: 'invalidRecord', recordIndex, fieldName }
    }
    records.push(result.data)
  }
  return { status: 'ok', snapshot: { deviceId, createdAt, records } }
}

/** The cause in the user's words. It fits a backup and a sync snapshot. */
export function getSnapshotErrorMessage(error: SnapshotError): string {
  switch (error.reason) {
    case 'empty':
      return 'The file is empty. It may not have finished downloading.'
    case 'damaged':
      return 'The file is cut short or damaged.'
    case 'foreign':
      return 'The file isn’t a Sward backup.'
    case 'newerVersion':
      return 'The file comes from a newer version of Sward. Update the app to open it.'
    case 'oversized':
      return `The file is larger than ${MAX_SNAPSHOT_BYTES / 1024 / 1024} MB, the most that Sward can open.`
    case 'invalidRecord':
      return error.fieldName
        ? `Record ${error.recordIndex + 1} in the file has a missing or invalid “${error.fieldName}”.`
        : `Record ${error.recordIndex + 1} in the file isn’t valid.`
  }
}
