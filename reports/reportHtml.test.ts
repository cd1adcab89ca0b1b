import { GERMAN_LOCALE, US_LOCALE } from '@/dev/locales'
import { createDatabase } from '@/domain/database'
import { createFormatter } from '@/domain/formatter'
import { EMPTY_FILTER, filterEntries } from '@/domain/historyFilter'
import {
  createApplication,
  createCap,
  createMow,
  createProduct,
  createProperty,
  createSeasonGoal,
  TODAY,
} from '@/test/factories'

import { createHistoryReport } from './historyReport'
import { renderReportHtml } from './reportHtml'

const JUNE = { startDate: '2027-06-01', endDate: '2027-06-30' }

/** Each adds 0.48 lb N / 1,000, uses 2 lb / 1,000 and costs $6. */
const MONTHLY_APPLICATIONS = ['2027-05-10', '2027-06-10', '2027-07-10'].map((date) =>
  createApplication({ date }),
)

function renderMarkup({
  entries,
  records = [],
  filter,
  property = createProperty(),
  locale = US_LOCALE,
}) {
  const completeFilter = { ...EMPTY_FILTER, ...filter }
  const report = createHistoryReport({
    database: createDatabase([property, ...entries, ...records]),
    property,
    filter: completeFilter,
    entries: filterEntries(entries, completeFilter),
    today: TODAY,
  })
  return renderReportHtml(
    report,
    createFormatter({ ...locale, unitSystem: locale.defaultUnitSystem }),
  )
}

/** Returns the text of the body, with single spaces. */
function renderText(options) {
  const [, body] = renderMarkup(options).split('<body>')
  return body.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ')
}

it('runs the period from the first entry to the last without a date filter', () => {
  expect(renderText({ entries: MONTHLY_APPLICATIONS })).toContain(
    'Front May 10 – Jul 10, 2027 · 5,000 sq ft',
  )
})

it('states the season total against the goal', () => {
  const text = renderText({ entries: MONTHLY_APPLICATIONS, records: [createSeasonGoal()] })

  expect(text).toContain('1.44 of 4.00 lb N / 1,000 sq ft 2.56 under the goal')
})

it('draws one chart marker for each application', () => {
  expect(renderMarkup({ entries: MONTHLY_APPLICATIONS }).match(/<circle/g)).toHaveLength(3)
})

it('gives each season its own total and goal', () => {
  const text = renderText({
    entries: [createApplication({ date: '2026-06-01', amount: 25 }), ...MONTHLY_APPLICATIONS],
    records: [
      createSeasonGoal({ effectiveDate: '2026-01-01', nGoalLbPer1k: 1 }),
      createSeasonGoal(),
    ],
  })

  expect(text).toMatch(
    /2026 season .* 1\.20 of 1\.00 .* 0\.20 over the goal .* 2027 season .* 1\.44 of 4\.00/,
  )
})

it('opens a report of three seasons with the total of each', () => {
  const text = renderText({
    entries: [
      createMow({ date: '2025-06-01' }),
      createApplication({ date: '2026-06-01', amount: 25 }),
      ...MONTHLY_APPLICATIONS,
    ],
    records: [createSeasonGoal()],
  })

  expect(text).toContain(
    'Result 2025 0.00 – No goal set 2026 1.20 – No goal set 2027 1.44 4.00 2.56 under the goal',
  )
})

it('gives the N-P-K of a product whose name lacks it', () => {
  const text = renderText({ entries: [createApplication({ productName: 'Turf food' })] })

  expect(text).toContain('Fertilizer · 24-0-6 · 5,000 sq ft')
})

describe('for part of a season', () => {
  const options = { entries: MONTHLY_APPLICATIONS, filter: { range: JUNE } }

  it('totals only the listed entries at the top', () => {
    expect(renderText(options)).toContain(
      '0.48 lb N / 1,000 sq ft in this report 1 application 0 mows $6.00',
    )
  })

  it('counts nitrogen from the start of the season through the end of the period', () => {
    expect(renderText(options)).toContain('All applications through Jun 30, 2027 0.96 lb N')
  })

  it('counts cap use from the start of the season through the end of the period', () => {
    const text = renderText({ ...options, records: [createProduct(), createCap({ capAmount: 5 })] })

    expect(text).toContain('Turf food 24-0-6 4 of 5 lb per 1,000 80% · Near cap')
  })

  it('uses the goal of the whole season, even when it was set after the period', () => {
    const records = [createSeasonGoal({ effectiveDate: '2027-08-01' })]

    expect(renderText({ ...options, records })).toContain('0.96 of 4.00')
  })
})

it('keeps the whole season total when the entries are filtered by type', () => {
  const text = renderText({
    entries: [...MONTHLY_APPLICATIONS, createMow()],
    filter: { type: 'mow' },
  })

  expect(text).toMatch(/Entries limited to: Mows .* 2027 season .* 1\.44 lb N/)
})

it('states applications that are not counted', () => {
  expect(renderText({ entries: [createApplication({ unit: 'gal' })] })).toContain(
    '1 feeding not counted',
  )
})

it('states applications that have no price', () => {
  const entries = [createApplication({ cost: 6 }), createApplication({ cost: null })]

  expect(renderText({ entries })).toContain('Total 2 applications, 1 without a price $6.00')
})

it('gives both rates of a partial-area application', () => {
  const text = renderText({ entries: [createApplication({ areaSqFt: 2500 })] })

  expect(text).toContain('10 lb 4 lb 0.96 $6.00 Fertilizer · 2,500 sq ft · adds 0.48 lb N / 1,000')
})

it('lists the entries oldest first', () => {
  const entries = [createMow({ date: '2027-06-09' }), createMow({ date: '2027-06-02' })]

  expect(renderText({ entries })).toContain('Jun 2 Mow · 3.5 in · Mulched Jun 9 Mow')
})

it('follows metric units and the decimal comma', () => {
  const text = renderText({ entries: [createApplication()], locale: GERMAN_LOCALE })

  expect(text).toContain(
    'Per 100 m² g N / m² Cost Sep 11 Turf food 24-0-6 10 lb 2,15 lb 2,34 6,00 €',
  )
})

it('keeps markup in names, notes and the search as text', () => {
  const userText = '<b>x</b>'

  const markup = renderMarkup({
    property: createProperty({ name: userText, grassType: userText }),
    entries: [
      createApplication({ productName: userText, note: userText }),
      createMow({ note: userText }),
    ],
    records: [createProduct({ name: userText }), createCap()],
    filter: { searchText: userText },
  })

  expect(markup).not.toContain(userText)
  expect(markup).toContain('<h1>&lt;b&gt;x&lt;/b&gt;</h1>')
})

it('rejects an empty list of entries', () => {
  expect(() => renderMarkup({ entries: [] })).toThrow('entries must not be empty')
})
