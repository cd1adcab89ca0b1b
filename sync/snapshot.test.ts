import { MAX_SNAPSHOT_BYTES } from '@/domain/limits'
import { createMow, createProduct, createProperty } from '@/test/factories'

import { getSnapshotErrorMessage, parseSnapshot, serializeSnapshot } from './snapshot'

const MARKER = { id: 'purged-1', updatedAt: '2027-01-01T00:00:00.000Z', deleted: true }
const SNAPSHOT = {
  deviceId: 'device-1',
  createdAt: '2027-09-11T12:00:00.000Z',
  records: [createProperty({ name: 'Gräser 芝生' }), createMow({ deleted: true }), MARKER],
}
const TEXT = serializeSnapshot(SNAPSHOT)

const serializeRecords = (records) => serializeSnapshot({ ...SNAPSHOT, records })
const overrideFields = (fields) => JSON.stringify({ ...JSON.parse(TEXT), ...fields })

it('round-trips live records, tombstones and markers', async () => {
  expect(await parseSnapshot(TEXT)).toEqual({ status: 'ok', snapshot: SNAPSHOT })
})

it.each([
  ['a byte order mark', `\uFEFF${TEXT}`],
  ['indentation', JSON.stringify(JSON.parse(TEXT), null, '\t')],
  ['CRLF line endings', `${JSON.stringify(JSON.parse(TEXT), null, 2)}\n`.replace(/\n/g, '\r\n')],
])('accepts %s', async (_name, text) => {
  expect(await parseSnapshot(text)).toEqual({ status: 'ok', snapshot: SNAPSHOT })
})

it.each([
  ['whitespace', 'empty', ' \r\n'],
  ['a truncated file', 'damaged', TEXT.slice(0, -20)],
  ['a missing record list', 'damaged', overrideFields({ records: undefined })],
  ['a CSV file', 'foreign', 'date,amount\n2027-09-11,10'],
  ['unrelated JSON', 'foreign', '{"schemaVersion":9,"records":[]}'],
  ['JSON null', 'foreign', 'null'],
  ['a newer layout', 'newerVersion', overrideFields({ schemaVersion: 2, records: {} })],
])('rejects %s as %s', async (_name, reason, text) => {
  expect(await parseSnapshot(text)).toEqual({ status: 'error', reason })
})

it('rejects text above the size limit', async () => {
  const result = await parseSnapshot(' '.repeat(MAX_SNAPSHOT_BYTES + 1))

  expect(result).toEqual({ status: 'error', reason: 'oversized' })
})

it('names the position and the field of an invalid record', async () => {
  const result = await parseSnapshot(serializeRecords([MARKER, createMow({ heightIn: 7 })]))

  expect(getSnapshotErrorMessage(result)).toBe(
    'Record 2 in the file has a missing or invalid “heightIn”.',
  )
})

it('names only the position when no single field is at fault', async () => {
  const result = await parseSnapshot(serializeRecords([createProduct({ nPct: 60, pPct: 60 })]))

  expect(getSnapshotErrorMessage(result)).toBe('Record 1 in the file isn’t valid.')
})

it('includes a known record without validating it', async () => {
  const record = createMow({ heightIn: 7 })

  const result = await parseSnapshot(serializeRecords([record]), { isKnownRecord: () => true })

  expect(result.snapshot.records).toEqual([record])
})

it('does not pass a value without an id to isKnownRecord', async () => {
  const result = await parseSnapshot(serializeRecords([null]), { isKnownRecord: () => true })

  expect(result).toMatchObject({ reason: 'invalidRecord', recordIndex: 0 })
})

it('reports progress between the batches of a large file', async () => {
  const onProgress = jest.fn()

  await parseSnapshot(serializeRecords(Array(1250).fill(MARKER)), { onProgress })

  expect(onProgress.mock.calls).toEqual([[0.4], [0.8]])
})
