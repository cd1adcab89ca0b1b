import { compareStrings } from '@/domain/sorting'

interface VersionedRecord {
  id: string
  updatedAt: string
  deleted: boolean
}

/** `id`, `updatedAt` and `deleted`. */
const MARKER_FIELD_COUNT = 3

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null
}

/** Deep equality of JSON values, whatever their key order. It allocates no strings. */
export function hasEqualContent(left: unknown, right: unknown): boolean {
  if (left === right) return true
  if (!isObject(left) || !isObject(right)) return false
  const keys = Object.keys(left)
  for (const key of keys) {
    if (left[key] !== right[key] && !hasEqualContent(left[key], right[key])) return false
  }
  return keys.length === Object.keys(right).length
}

/** JSON with sorted keys, so that every device derives the same text from the same content. */
function serializeCanonically(record: VersionedRecord): string {
  return JSON.stringify(record, (_key, value: unknown) =>
    isObject(value)
      ? Object.fromEntries(
          Object.entries(value).sort(([leftKey], [rightKey]) => compareStrings(leftKey, rightKey)),
        )
      : value,
  )
}

/** Ascending: live record, tombstone, deletion marker. */
function getDeletionRank(record: VersionedRecord): number {
  if (!record.deleted) return 0
  return Object.keys(record).length > MARKER_FIELD_COUNT ? 1 : 2
}

/**
 * Positive when `left` wins. It is a total order over the versions of one record, which makes the
 * merge commutative, associative and idempotent.
 */
function compareVersions(left: VersionedRecord, right: VersionedRecord): number {
  if (hasEqualContent(left, right)) return 0
  return (
    Date.parse(left.updatedAt) - Date.parse(right.updatedAt) ||
    getDeletionRank(left) - getDeletionRank(right) ||
    compareStrings(serializeCanonically(left), serializeCanonically(right))
  )
}

/** Returns the remote records that replace or add to the local ones, at most one per id. */
export function selectWinningRecords<Item extends VersionedRecord>(
  findLocalRecord: (id: string) => Item | undefined,
  remoteRecords: readonly Item[],
): Item[] {
  const winnersById = new Map<string, Item>()
  for (const record of remoteRecords) {
    const current = winnersById.get(record.id) ?? findLocalRecord(record.id)
    if (!current || compareVersions(record, current) > 0) winnersById.set(record.id, record)
  }
  return [...winnersById.values()]
}

/** Returns the winning version of every id, sorted by id. An absent record is never a delete. */
export function mergeRecords<Item extends VersionedRecord>(
  localRecords: readonly Item[],
  remoteRecords: readonly Item[],
): Item[] {
  return selectWinningRecords<Item>(() => undefined, [...localRecords, ...remoteRecords]).sort(
    (left, right) => compareStrings(left.id, right.id),
  )
}
