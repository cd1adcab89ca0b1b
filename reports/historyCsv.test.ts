import { parse } from 'papaparse'

import { GERMAN_LOCALE, US_LOCALE } from '@/dev/locales'
import { createFormatter } from '@/domain/formatter'
import { createApplication, createMow } from '@/test/factories'

import { createHistoryCsv } from './historyCsv'

const US_FORMATTER = createFormatter({ ...US_LOCALE, unitSystem: 'us' })
const GERMAN_FORMATTER = createFormatter({ ...GERMAN_LOCALE, unitSystem: 'metric' })

function exportRow(entry, formatter = US_FORMATTER, delimiter = ',') {
  return parse(createHistoryCsv([entry], 'Front', formatter), { header: true, delimiter }).data[0]
}

it('starts with a byte order mark', () => {
  expect(createHistoryCsv([createMow()], 'Front', US_FORMATTER)).toMatch(/^\ufeffDate,Lawn,/)
})

it('writes each value of an application and each unit in its own cell', () => {
  const row = exportRow(
    createApplication({ amount: 10.4, areaSqFt: 2500, carrierGalPer1k: 1.5, cost: 6.24 }),
  )

  expect(row).toMatchObject({
    Date: '2027-09-11',
    Lawn: 'Front',
    Type: 'Fertilizer',
    Product: 'Turf food 24-0-6',
    Amount: '10.4',
    'Amount unit': 'lb',
    Area: '2500',
    'Area unit': 'sq ft',
    Rate: '4.16',
    'Rate unit': 'lb / 1,000 sq ft',
    'N %': '24',
    'Nitrogen rate': '0.9984',
    'Nitrogen added to season': '0.4992',
    'Nitrogen unit': 'lb N / 1,000 sq ft',
    'Carrier water': '1.5',
    'Carrier water unit': 'gal / 1,000 sq ft',
    Cost: '6.24',
    Currency: 'USD',
    'Over cap': 'No',
    'Mow height': '',
  })
})

it('writes a mow with empty application cells', () => {
  expect(exportRow(createMow({ heightIn: 0.375 }))).toMatchObject({
    Type: 'Mow',
    Product: '',
    'Mow height': '0.375',
    'Mow height unit': 'in',
    Clippings: 'Mulched',
  })
})

it('leaves unknown nitrogen and cost empty', () => {
  const row = exportRow(createApplication({ unit: 'gal', cost: null }))

  expect(row).toMatchObject({ 'Nitrogen rate': '', 'Nitrogen added to season': '', Cost: '' })
})

it('writes a large number without digit groups', () => {
  expect(exportRow(createApplication({ areaSqFt: 1_250_000 })).Area).toBe('1250000')
})

it('uses semicolons, decimal commas and metric units in a German locale', () => {
  const row = exportRow(createApplication({ amount: 10.4 }), GERMAN_FORMATTER, ';')

  expect(row).toMatchObject({
    Amount: '10,4',
    'Amount unit': 'lb',
    Area: '464,5152',
    'Area unit': 'm²',
    'Nitrogen rate': '2,437308',
    'Nitrogen unit': 'g N / m²',
  })
})

it.each(['Müller 芝生', 'a, b; "c"\nsecond line', '<b>x</b>'])(
  'keeps the note %j intact',
  (note) => {
    expect(exportRow(createMow({ note })).Note).toBe(note)
  },
)

it.each(['=1+1', '+1', '-2 in', '@SUM(A1)', '=1+1\nsecond line'])(
  'marks the note %j as text',
  (note) => {
    expect(exportRow(createMow({ note })).Note).toBe(`'${note}`)
  },
)

it.each([
  ['Product', 'productName', '10-10-10'],
  ['Spreader setting', 'spreaderSetting', '3/4'],
])('marks a %s that resembles a date as text', (column, fieldName, text) => {
  expect(exportRow(createApplication({ [fieldName]: text }))[column]).toBe(`'${text}`)
})
