import { z } from 'zod/v3'

import { SCHEMA_VERSION } from '@/domain/records'
import type { KeyValueStorage } from '@/services/storage'

const CHECKPOINT_KEY = 'sward/sync/checkpoint'

const fileSummarySchema = z.union([
  z.object({ deviceId: z.string(), createdAt: z.string() }),
  z.object({ skipReason: z.literal('damaged'), textLength: z.number() }),
  z.object({ skipReason: z.enum(['unreadable', 'foreign', 'newerVersion', 'oversized']) }),
])

const checkpointSchema = z.object({
  /** A checkpoint of another version is discarded, so an updated app rereads what it skipped. */
  schemaVersion: z.literal(SCHEMA_VERSION),
  summariesByFileId: z.record(fileSummarySchema),
  lastPush: z.object({ createdAt: z.string(), textLength: z.number() }).nullable(),
})

/** Who wrote a file whose records are merged, or why the file was skipped. */
export type FileSummary = z.infer<typeof fileSummarySchema>

/** What this device knew about the directory at its last push. Losing it only costs a full read. */
export type Checkpoint = z.infer<typeof checkpointSchema>

const EMPTY_CHECKPOINT: Checkpoint = {
  schemaVersion: SCHEMA_VERSION,
  summariesByFileId: {},
  lastPush: null,
}

export async function readCheckpoint(storage: KeyValueStorage): Promise<Checkpoint> {
  try {
    const [text] = await storage.getItems([CHECKPOINT_KEY])
    return text ? checkpointSchema.parse(JSON.parse(text)) : EMPTY_CHECKPOINT
  } catch {
    return EMPTY_CHECKPOINT
  }
}

export function writeCheckpoint(storage: KeyValueStorage, checkpoint: Checkpoint): Promise<void> {
  return storage.setItem(CHECKPOINT_KEY, JSON.stringify(checkpoint))
}
