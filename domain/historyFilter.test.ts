import { createApplication, createMow } from '@/test/factories'

import {
  EMPTY_FILTER,
  filterEntries,
  formatPeriod,
  listFilterLabels,
  listLoggedProducts,
} from './historyFilter'

const AD_HOC_FIELDS = { productId: null, productName: null }
const ENTRIES = [
  createMow({ id: 'mow', date: '2027-07-01', clippings: 'bagged', note: 'New blade' }),
  createApplication({ id: 'fertilizer', date: '2027-06-30', note: 'Müller’s side (north)' }),
  createApplication({
    id: 'herbicide',
    date: '2027-06-01',
    type: 'herbicide',
    ...AD_HOC_FIELDS,
    adHocName: 'Clover spray',
  }),
  createApplication({
    id: 'pgr',
    date: '2027-05-31',
    type: 'pgr',
    productId: 'product-2',
    productName: 'T-Nex',
  }),
]

function listMatchingIds(changes) {
  return filterEntries(ENTRIES, { ...EMPTY_FILTER, ...changes }).map(({ id }) => id)
}

describe('filterEntries', () => {
  it('keeps every entry, in order, for the empty filter', () => {
    expect(listMatchingIds({})).toEqual(['mow', 'fertilizer', 'herbicide', 'pgr'])
  })

  it.each(['mow', 'fertilizer', 'herbicide', 'pgr'])('keeps only the type %s', (type) => {
    expect(listMatchingIds({ type })).toEqual([type])
  })

  it('includes both bounds of the range', () => {
    const range = { startDate: '2027-06-01', endDate: '2027-06-30' }

    expect(listMatchingIds({ range })).toEqual(['fertilizer', 'herbicide'])
  })

  it.each([
    ['T-Nex', 'pgr'],
    ['Clover spray', 'herbicide'],
  ])('keeps only the product %s', (productName, expectedId) => {
    const product = listLoggedProducts(ENTRIES).find(({ name }) => name === productName)

    expect(listMatchingIds({ product })).toEqual([expectedId])
  })

  it.each([
    ['a name in another case', 't-NEX', 'pgr'],
    ['part of a note', 'blad', 'mow'],
    ['the clippings', 'bagged', 'mow'],
    ['text without its accents', 'muller', 'fertilizer'],
    ['a straight apostrophe to a curly one', "müller's", 'fertilizer'],
    ['words from the name and the note in any order', ' north  turf ', 'fertilizer'],
    ['a regular expression character literally', '(', 'fertilizer'],
  ])('matches %s', (_description, searchText, expectedId) => {
    expect(listMatchingIds({ searchText })).toEqual([expectedId])
  })

  it('ignores a search text of only spaces', () => {
    expect(listMatchingIds({ searchText: '  ' })).toHaveLength(4)
  })

  it('requires every field of the filter to match', () => {
    expect(listMatchingIds({ type: 'mow', searchText: 'turf' })).toEqual([])
  })
})

describe('listLoggedProducts', () => {
  it('sorts the products by name', () => {
    const names = listLoggedProducts(ENTRIES).map(({ name }) => name)

    expect(names).toEqual(['Clover spray', 'T-Nex', 'Turf food 24-0-6'])
  })

  it('lists a renamed product once, under its latest name', () => {
    const entries = ['New name', 'Old name'].map((productName) =>
      createApplication({ productName }),
    )

    expect(listLoggedProducts(entries)).toEqual([{ key: 'product-1', name: 'New name' }])
  })

  it('merges ad hoc names that differ only in case', () => {
    const entries = ['Iron', 'iron'].map((adHocName) =>
      createApplication({ ...AD_HOC_FIELDS, adHocName }),
    )

    expect(listLoggedProducts(entries)).toHaveLength(1)
  })
})

describe('formatPeriod', () => {
  it.each([
    ['2027-01-01', '2027-12-31', 1, '2027 season'],
    ['2027-03-01', '2028-02-29', 3, '2027–28 season'],
    ['2027-01-01', '2027-12-31', 3, 'Jan 1 – Dec 31, 2027'],
    ['2026-11-01', '2027-03-31', 1, 'Nov 1, 2026 – Mar 31, 2027'],
    ['2027-06-01', '2027-06-01', 1, 'Jun 1, 2027'],
  ])(
    'formats %s to %s with start month %d as "%s"',
    (startDate, endDate, startMonth, expectedText) => {
      expect(formatPeriod({ startDate, endDate }, startMonth)).toBe(expectedText)
    },
  )
})

describe('listFilterLabels', () => {
  it('labels the type, the product and the search text', () => {
    const filter = {
      type: 'pgr',
      product: { key: 'product-2', name: 'T-Nex' },
      searchText: ' hot ',
    }

    expect(listFilterLabels(filter)).toEqual(['PGR', 'T-Nex', '“hot”'])
  })
})
