import { createDatabase } from '@/domain/database'
import { createMow, createProperty } from '@/test/factories'

import { selectRestoredRecords, summarizeRestore } from './restoreRecords'

const NOW = new Date('2027-09-11T12:00:00.000Z')
const MOW = createMow({ updatedAt: '2027-05-01T00:00:00.000Z' })
const LATER_TIME = '2027-06-01T00:00:00.000Z'
const EDITED_MOW = { ...MOW, heightIn: 2, updatedAt: LATER_TIME }
const TOMBSTONE = { ...MOW, deleted: true, updatedAt: LATER_TIME }
const MARKER = { id: MOW.id, deleted: true, updatedAt: LATER_TIME }

const restore = (localRecords, backupRecords) =>
  selectRestoredRecords(createDatabase(localRecords), backupRecords, NOW)

it('adds a missing record with its own timestamps', () => {
  expect(restore([], [MOW])).toEqual([MOW])
})

it('keeps a newer local edit', () => {
  expect(restore([EDITED_MOW], [MOW])).toEqual([])
})

it('takes a newer edit from the backup', () => {
  expect(restore([MOW], [EDITED_MOW])).toEqual([EDITED_MOW])
})

it('takes a newer deletion from the backup', () => {
  expect(restore([MOW], [TOMBSTONE])).toEqual([TOMBSTONE])
})

it.each([
  ['tombstone', TOMBSTONE],
  ['marker', MARKER],
])('writes a new version over a local %s', (_name, localRecord) => {
  expect(restore([localRecord], [MOW])).toEqual([{ ...MOW, updatedAt: NOW.toISOString() }])
})

it('writes a version later than a deletion that is ahead of the clock', () => {
  const [record] = restore([{ ...MARKER, updatedAt: '2030-01-01T00:00:00.000Z' }], [MOW])

  expect(record.updatedAt).toBe('2030-01-01T00:00:00.001Z')
})

it('uses only the latest version of an id that the backup holds twice', () => {
  expect(restore([MARKER], [MOW, TOMBSTONE])).toEqual([])
})

it('counts added, updated and deleted records, and no tombstone of an unknown record', () => {
  const deletedMow = createMow()
  const restoredRecords = [
    createProperty(),
    EDITED_MOW,
    { ...deletedMow, deleted: true },
    createMow({ deleted: true }),
  ]

  expect(summarizeRestore(createDatabase([MOW, deletedMow]), restoredRecords)).toEqual({
    addedCounts: { property: 1 },
    addedCount: 1,
    undeletedCount: 0,
    updatedCount: 1,
    deletedCount: 1,
  })
})

it('counts an added record that is deleted here as undeleted', () => {
  expect(summarizeRestore(createDatabase([MARKER]), [MOW])).toMatchObject({
    addedCount: 1,
    undeletedCount: 1,
  })
})
