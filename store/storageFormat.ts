import { SCHEMA_VERSION } from '@/domain/records'
import { SHARD_COUNT, type Shard } from '@/domain/shards'

import { DEFAULT_SETTINGS, type Settings } from './settings'

export const SETTINGS_KEY = 'sward/settings'

export function getShardKey(shardIndex: number): string {
  return `sward/records/${shardIndex}`
}

export const SHARD_KEYS = Array.from({ length: SHARD_COUNT }, (_, shardIndex) =>
  getShardKey(shardIndex),
)

export type DecodeResult<Value> =
  { status: 'ok'; value: Value } | { status: 'corrupt' | 'newerVersion' }

export function encodeValue(data: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data })
}

export function decodeValue<Value>(
  text: string,
  isValid: (data: unknown) => data is Value,
): DecodeResult<Value> {
  try {
    const { schemaVersion, data } = JSON.parse(text)
    if (schemaVersion > SCHEMA_VERSION) return { status: 'newerVersion' }
    return schemaVersion === SCHEMA_VERSION && isValid(data)
      ? { status: 'ok', value: data }
      : { status: 'corrupt' }
  } catch {
    return { status: 'corrupt' }
  }
}

/** A shape check only: every record passed its schema before it was written. */
function isShard(data: unknown): data is Shard {
  return Array.isArray(data) && data.every((record) => typeof record.id === 'string')
}

function isSettings(data: unknown): data is Partial<Settings> {
  return typeof data === 'object' && data !== null && !Array.isArray(data)
}

export function encodeShard(shard: Shard): string {
  return encodeValue(shard)
}

export function decodeShard(text: string | null): DecodeResult<Shard> {
  return text === null ? { status: 'ok', value: [] } : decodeValue(text, isShard)
}

export function encodeSettings(settings: Settings): string {
  return encodeValue(settings)
}

export function decodeSettings(text: string | null): DecodeResult<Settings> {
  if (text === null) return { status: 'ok', value: DEFAULT_SETTINGS }
  const result = decodeValue(text, isSettings)
  return result.status === 'ok'
    ? { status: 'ok', value: { ...DEFAULT_SETTINGS, ...result.value } }
    : result
}
