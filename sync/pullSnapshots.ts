import type { StoredRecord } from '@/domain/records'
import type { CloudDirectory, CloudFileContent } from '@/services/cloudDirectory'
import type { PullOptions, SkippedSnapshot } from '@/services/syncStore'

import { assertNotAborted } from './abort'
import type { Checkpoint, FileSummary } from './checkpoint'
import { hasEqualContent, selectWinningRecords } from './mergeRecords'
import { parseSnapshot, type SnapshotError } from './snapshot'

type RecordLookup = (id: string) => StoredRecord | undefined

interface FileResult {
  summary: FileSummary
  /** The versions that differ from the known ones. */
  records?: StoredRecord[]
}

export interface PullResult {
  records: StoredRecord[]
  summariesByFileId: Checkpoint['summariesByFileId']
  skippedSnapshots: SkippedSnapshot[]
}

/** Files never change, except that one may still be downloading or being written. */
function isFinalSummary(summary: FileSummary): boolean {
  return !('skipReason' in summary) || !['unreadable', 'damaged'].includes(summary.skipReason)
}

function summarizeError({ reason }: SnapshotError, textLength: number): FileSummary {
  return reason === 'foreign' || reason === 'newerVersion' || reason === 'oversized'
    ? { skipReason: reason }
    : { skipReason: 'damaged', textLength }
}

async function parseFile(text: string, findKnownRecord: RecordLookup): Promise<FileResult> {
  const knownRecords = new Set<StoredRecord>()
  const result = await parseSnapshot(text, {
    isKnownRecord(record) {
      if (hasEqualContent(findKnownRecord(record.id), record)) knownRecords.add(record)
      return knownRecords.has(record)
    },
  })
  if (result.status === 'error') return { summary: summarizeError(result, text.length) }

  const { deviceId, createdAt, records } = result.snapshot
  // A backup that was saved to the sync directory is merged only when the user restores it.
  if (deviceId === null) return { summary: { skipReason: 'foreign' } }
  return {
    summary: { deviceId, createdAt },
    records: records.filter((record) => !knownRecords.has(record)),
  }
}

async function inspectFile(
  readContent: () => Promise<CloudFileContent>,
  previousSummary: FileSummary | undefined,
  findKnownRecord: RecordLookup,
): Promise<FileResult> {
  if (previousSummary && isFinalSummary(previousSummary)) return { summary: previousSummary }

  const content = await readContent().catch(() => ({ skipReason: 'unreadable' as const }))
  if ('skipReason' in content) return { summary: content }

  const isStillDamaged =
    previousSummary &&
    'textLength' in previousSummary &&
    previousSummary.textLength === content.text.length
  return isStillDamaged ? { summary: previousSummary } : parseFile(content.text, findKnownRecord)
}

/** Reads the files that `previousSummaries` does not settle. A bad file does not stop the others. */
export async function pullSnapshots(
  directory: CloudDirectory,
  previousSummaries: Checkpoint['summariesByFileId'],
  { findLocalRecord, signal }: PullOptions,
): Promise<PullResult> {
  const winnersById = new Map<string, StoredRecord>()
  const findKnownRecord: RecordLookup = (id) => winnersById.get(id) ?? findLocalRecord?.(id)
  const summariesByFileId: PullResult['summariesByFileId'] = {}
  const skippedSnapshots: SkippedSnapshot[] = []

  for (const file of await directory.listFiles()) {
    assertNotAborted(signal)
    const { summary, records = [] } = await inspectFile(
      () => directory.readFile(file.id),
      previousSummaries[file.id],
      findKnownRecord,
    )
    summariesByFileId[file.id] = summary
    if ('skipReason' in summary) {
      skippedSnapshots.push({ fileName: file.name, reason: summary.skipReason })
    }
    for (const record of selectWinningRecords(findKnownRecord, records)) {
      winnersById.set(record.id, record)
    }
  }
  return { records: [...winnersById.values()], summariesByFileId, skippedSnapshots }
}
