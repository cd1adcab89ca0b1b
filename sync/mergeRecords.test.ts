import * as fc from 'fast-check'

import { mergeRecords, selectWinningRecords } from './mergeRecords'

const EARLIER = '2027-09-01T10:00:00.000Z'
const LATER = '2027-09-01T10:00:00.001Z'

const createVersion = (overrides) => ({
  id: 'a',
  updatedAt: EARLIER,
  deleted: false,
  note: '',
  ...overrides,
})

describe('mergeRecords', () => {
  it('keeps the version with the later updatedAt', () => {
    const later = createVersion({ updatedAt: LATER })

    expect(mergeRecords([createVersion({ deleted: true })], [later])).toEqual([later])
  })

  it('compares timestamps of different precision as instants', () => {
    const later = createVersion({ updatedAt: LATER })
    const earlier = createVersion({ updatedAt: '2027-09-01T10:00:00Z' })

    expect(mergeRecords([later], [earlier])).toEqual([later])
  })

  it('prefers a delete on a tie', () => {
    const tombstone = createVersion({ deleted: true })

    expect(mergeRecords([createVersion({ note: 'z' })], [tombstone])).toEqual([tombstone])
  })

  it('prefers a marker to its tombstone', () => {
    const marker = { id: 'a', updatedAt: EARLIER, deleted: true }

    expect(mergeRecords([marker], [createVersion({ deleted: true })])).toEqual([marker])
  })

  it('resolves a tie by content, whatever the key order', () => {
    const loser = { note: 'b', height: 1, id: 'a', updatedAt: EARLIER, deleted: false }
    const winner = { height: 2, note: 'a', id: 'a', updatedAt: EARLIER, deleted: false }

    expect(mergeRecords([loser], [winner])).toEqual([winner])
  })

  it('keeps a record that one side lacks', () => {
    const records = [createVersion({ id: 'a' }), createVersion({ id: 'b' })]

    expect(mergeRecords([records[1]], [records[0]])).toEqual(records)
  })

  describe('with generated records', () => {
    const id = fc.constantFrom('a', 'b', 'c')
    const updatedAt = fc.constantFrom(EARLIER, LATER)
    const records = fc.array(
      fc.oneof(
        fc.record({ id, updatedAt, deleted: fc.constant(true) }),
        fc.record({
          id,
          updatedAt,
          deleted: fc.boolean(),
          product: fc.option(fc.record({ nPct: fc.nat(2) })),
        }),
      ),
    )
    const assertProperty = (predicate) =>
      fc.assert(fc.property(records, records, records, predicate), { seed: 6, numRuns: 500 })

    it('is commutative', () => {
      assertProperty((a, b) => expect(mergeRecords(a, b)).toEqual(mergeRecords(b, a)))
    })

    it('is associative', () => {
      assertProperty((a, b, c) =>
        expect(mergeRecords(mergeRecords(a, b), c)).toEqual(mergeRecords(a, mergeRecords(b, c))),
      )
    })

    it('is idempotent', () => {
      assertProperty((a, b) => {
        const merged = mergeRecords(a, b)
        expect(mergeRecords(merged, merged)).toEqual(merged)
      })
    })
  })
})

describe('selectWinningRecords', () => {
  it('returns only the remote records that replace or add to local ones', () => {
    const localRecords = new Map([
      ['equal', createVersion({ id: 'equal' })],
      ['older', createVersion({ id: 'older', updatedAt: LATER })],
      ['newer', createVersion({ id: 'newer' })],
    ])

    const winners = selectWinningRecords(
      (id) => localRecords.get(id),
      [
        createVersion({ id: 'equal' }),
        createVersion({ id: 'older' }),
        createVersion({ id: 'newer', updatedAt: LATER }),
        createVersion({ id: 'added' }),
      ],
    )

    expect(winners.map(({ id }) => id)).toEqual(['newer', 'added'])
  })
})
