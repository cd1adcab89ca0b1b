import type { Database } from '@/domain/database'
import { memoizeByReference } from '@/domain/memoize'
import type { Shard } from '@/domain/shards'

/** Keeps the sum of 64 shard checksums an exact integer. */
const CHECKSUM_MODULUS = 2 ** 46

const summarizeShard = memoizeByReference((shard: Shard) => {
  let markerCount = 0
  let checksum = 0
  for (const record of shard) {
    if (!('recordType' in record)) markerCount += 1
    checksum = (checksum + Date.parse(record.updatedAt)) % CHECKSUM_MODULUS
  }
  return { recordCount: shard.length, markerCount, checksum }
})

/**
 * Identifies the state of `database` across restarts. Every save adds a record or increases an
 * `updatedAt`, and a purge adds a marker, so each of them changes the result.
 */
export function getFingerprint(database: Database): string {
  const summaries = database.shards.map(summarizeShard)
  return (['recordCount', 'markerCount', 'checksum'] as const)
    .map((field) => summaries.reduce((sum, summary) => sum + summary[field], 0))
    .join('-')
}
