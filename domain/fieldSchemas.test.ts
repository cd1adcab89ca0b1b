import { createAnalysisSchema, toAnalysisInput } from './analysisInput'
import {
  createAreaSchema,
  createDecimalSchema,
  createEntryDateSchema,
  createNameSchema,
  createOptionalDecimalSchema,
  noteSchema,
} from './fieldSchemas'
import { createFormatter } from './formatter'

const formatter = createFormatter({
  unitSystem: 'us',
  languageTag: 'en-US',
  decimalSeparator: '.',
  currencyCode: 'USD',
})
const amountSchema = createDecimalSchema(formatter, { requiredMessage: 'Enter the amount.' })

function getMessage(schema, input) {
  return schema.safeParse(input).error?.issues[0].message
}

it.each([
  ['', 'Enter the amount.'],
  ['abc', 'Enter a number, like 12 or 2.5.'],
  ['0', 'Enter a number above 0.'],
  ['10000001', 'Enter 10,000,000 or less.'],
])('rejects the amount "%s"', (text, expectedMessage) => {
  expect(getMessage(amountSchema, text)).toBe(expectedMessage)
})

it('converts typed text from display units', () => {
  expect(createOptionalDecimalSchema(formatter, { measure: { scale: 25.4 } }).parse('50.8')).toBe(2)
})

it('passes an untouched stored value through unscaled', () => {
  expect(createOptionalDecimalSchema(formatter, { measure: { scale: 25.4 } }).parse(0.375)).toBe(
    0.375,
  )
})

it('accepts a bound that is typed in display units', () => {
  expect(
    createOptionalDecimalSchema(formatter, { measure: { scale: 25.4 }, max: 6 }).parse('152.4'),
  ).toBe(6)
})

it.each([
  ['1/2', 'acre', 21_780],
  ['1', 'hectare', 107_639.1],
  ['100', 'sq_m', 1076.39],
])('reads an area of %s %s', (value, unit, expectedSqFt) => {
  expect(createAreaSchema(formatter).parse({ value, unit })).toBeCloseTo(expectedSqFt, 1)
})

it('rejects an area above 100,000,000 sq ft', () => {
  expect(getMessage(createAreaSchema(formatter), { value: '100,000,001', unit: 'sq_ft' })).toBe(
    'Enter 100,000,000 or less.',
  )
})

it.each([
  ['2028-09-11', true],
  ['2028-09-12', false],
])('on 2027-09-11, validates the entry date %s as %s', (date, isValid) => {
  expect(createEntryDateSchema('2027-09-11').safeParse(date).success).toBe(isValid)
})

it('rejects a name of 61 characters', () => {
  expect(getMessage(createNameSchema('Required'), 'x'.repeat(61))).toBe(
    'Use 60 characters or fewer.',
  )
})

it('rejects a note of 2,001 characters', () => {
  expect(getMessage(noteSchema, 'x'.repeat(2001))).toBe('Use 2,000 characters or fewer.')
})

it('rejects N, P and K that add up to more than 100', () => {
  const input = { ...toAnalysisInput(), nPct: '46', pPct: '30', kPct: '25' }

  expect(getMessage(createAnalysisSchema(formatter), input)).toBe(
    'N, P and K add up to more than 100.',
  )
})

it('rejects a specific gravity typed as a density in lb per gal', () => {
  const input = { ...toAnalysisInput(), densityLbPerGal: '1.25' }

  expect(getMessage(createAnalysisSchema(formatter), input)).toBe(
    'Enter 4 to 20 lb / gal. Water is 8.35 lb / gal.',
  )
})
