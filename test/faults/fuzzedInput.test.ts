import { readFileSync } from 'node:fs'
import path from 'node:path'

import * as fc from 'fast-check'

import { parseDecimal } from '@/domain/parseDecimal'
import { dataRecordSchema, deletionMarkerSchema } from '@/domain/recordSchemas'
import { getSnapshotErrorMessage, parseSnapshot } from '@/sync/snapshot'

const RUN_OPTIONS = { seed: 20_270_911, numRuns: 2000 }
const BACKUP_TEXT = readFileSync(path.join(__dirname, '../fixtures/version1/backup.json'), 'utf8')

/** Checks a record as it is read back from storage, where NaN and Infinity would become null. */
function expectStorableRecord(record) {
  const storedRecord = JSON.parse(JSON.stringify(record))
  const schema = 'recordType' in record ? dataRecordSchema : deletionMarkerSchema
  expect(schema.safeParse(storedRecord).success).toBe(true)
  expect(
    Object.values(record).filter((value) => value === Infinity || Number.isNaN(value)),
  ).toEqual([])
}

async function expectValidRecordsOrMessage(text) {
  const result = await parseSnapshot(text)
  if (result.status === 'ok') result.snapshot.records.forEach(expectStorableRecord)
  else expect(getSnapshotErrorMessage(result)).toMatch(/^(The file|Record \d+) /)
}

describe('parseDecimal', () => {
  const numericCharacter = fc.constantFrom(...'00123456789.,.,/ -+e’½⁄\u00a0')

  it.each([
    ['any text', fc.string({ unit: 'binary' })],
    ['number-like text', fc.string({ unit: numericCharacter, maxLength: 8 })],
    ['long digit runs', fc.stringMatching(/^\d{30,400}$/, { size: 'large' })],
  ])('returns null or a finite non-negative number for %s', (_name, textArbitrary) => {
    fc.assert(
      fc.property(textArbitrary, fc.constantFrom('.', ','), (text, decimalSeparator) => {
        const value = parseDecimal(text, decimalSeparator)
        expect(value === null || (Number.isFinite(value) && value >= 0)).toBe(true)
      }),
      RUN_OPTIONS,
    )
  })
})

describe('parseSnapshot returns valid records or an error with a message', () => {
  const textIndex = fc.nat(BACKUP_TEXT.length)
  const jsonValue = fc.oneof(
    fc.json({ maxDepth: 2 }),
    fc.constantFrom('1e999', '-1e999', '-1', '0', 'null', 'true', '""', '"2027-02-30"'),
  )

  it('for any text', async () => {
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.json())

    await fc.assert(fc.asyncProperty(text, expectValidRecordsOrMessage), RUN_OPTIONS)
  })

  it('for a backup with a range of characters replaced', async () => {
    const text = fc
      .tuple(textIndex, fc.nat(20), fc.string({ maxLength: 4 }))
      .map(
        ([startIndex, length, replacement]) =>
          BACKUP_TEXT.slice(0, startIndex) + replacement + BACKUP_TEXT.slice(startIndex + length),
      )

    await fc.assert(fc.asyncProperty(text, expectValidRecordsOrMessage), RUN_OPTIONS)
  })

  it('for a backup with one field replaced', async () => {
    const fieldValues = [...BACKUP_TEXT.matchAll(/(?<=":)("[^"]*"|[\w.-]+)(?=[,}])/g)]
    const text = fc
      .tuple(fc.constantFrom(...fieldValues), jsonValue)
      .map(
        ([{ index, 0: value }, replacement]) =>
          BACKUP_TEXT.slice(0, index) + replacement + BACKUP_TEXT.slice(index + value.length),
      )

    await fc.assert(fc.asyncProperty(text, expectValidRecordsOrMessage), RUN_OPTIONS)
  })
})

it('parseSnapshot reports a backup truncated at any index as damaged', async () => {
  for (let length = 1; length < BACKUP_TEXT.length; length++) {
    expect((await parseSnapshot(BACKUP_TEXT.slice(0, length))).reason).toBe('damaged')
  }
})
