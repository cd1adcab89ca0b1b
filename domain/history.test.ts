import { GERMAN_LOCALE, US_LOCALE } from '@/dev/locales'
import { createApplication, createMow } from '@/test/factories'

import { createFormatter } from './formatter'
import {
  calculateEntryTotals,
  formatEntryTotals,
  groupByMonth,
  listHistoryEntries,
} from './history'

const US_FORMATTER = createFormatter({ ...US_LOCALE, unitSystem: 'us' })

function formatTotals(entries, formatter = US_FORMATTER) {
  return formatEntryTotals(calculateEntryTotals(entries), formatter)
}

describe('listHistoryEntries', () => {
  it('merges mows and applications, newest first', () => {
    const mows = [createMow({ date: '2027-05-01' }), createMow({ date: '2027-07-01' })]

    const entries = listHistoryEntries(mows, [createApplication({ date: '2027-06-01' })])

    expect(entries.map(({ date }) => date)).toEqual(['2027-07-01', '2027-06-01', '2027-05-01'])
  })

  it('puts the later-created entry of one date first', () => {
    const mow = createMow()
    const application = createApplication()

    expect(listHistoryEntries([mow], [application])).toEqual([application, mow])
  })
})

describe('groupByMonth', () => {
  it('separates the same month of different years', () => {
    const entries = ['2027-06-30', '2027-06-01', '2026-06-15'].map((date) => createMow({ date }))

    expect(groupByMonth(entries)).toEqual([
      { startDate: '2027-06-01', entries: [entries[0], entries[1]] },
      { startDate: '2026-06-01', entries: [entries[2]] },
    ])
  })
})

describe('formatEntryTotals', () => {
  it('gives the nitrogen and the mow count', () => {
    const entries = [createApplication({ amount: 10 }), createMow(), createMow()]

    expect(formatTotals(entries)).toBe('0.48 lb N / 1,000 · 2 mows')
  })

  it('weights nitrogen by the share of the property that was treated', () => {
    const entries = [createApplication({ amount: 10, areaSqFt: 2500 })]

    expect(formatTotals(entries)).toBe('0.48 lb N / 1,000')
  })

  it('counts the applications when none adds nitrogen', () => {
    expect(formatTotals([createApplication({ type: 'pgr', nPct: 0 })])).toBe('1 application')
  })

  it('states an application whose nitrogen is unknown', () => {
    const entries = [createApplication({ amount: 10 }), createApplication({ unit: 'gal' })]

    expect(formatTotals(entries)).toBe('0.48 lb N / 1,000 · 1 not counted')
  })

  it('converts nitrogen to metric', () => {
    const formatter = createFormatter({ ...GERMAN_LOCALE, unitSystem: 'metric' })

    expect(formatTotals([createApplication({ amount: 10 })], formatter)).toBe('2,34 g N / m²')
  })
})
