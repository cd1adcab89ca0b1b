import { parseDecimal } from './parseDecimal'

describe.each(['.', ','])('with the decimal separator "%s"', (decimalSeparator) => {
  it.each([
    ['.25', 0.25],
    [' 10.4 ', 10.4],
    ['3,5', 3.5],
    ['5.', 5],
    ['1/2', 0.5],
    ['3 1/2', 3.5],
    ['3½', 3.5],
    ['5 000', 5000],
    ['5\u202f000,5', 5000.5],
    ['1,250.5', 1250.5],
    ['1.250,5', 1250.5],
    ['1,250,000', 1_250_000],
    ['0,375', 0.375],
    ['0.375', 0.375],
    ['0', 0],
  ])('reads "%s" as %d', (text, expectedValue) => {
    expect(parseDecimal(text, decimalSeparator)).toBe(expectedValue)
  })

  it.each([
    '',
    ' ',
    '.',
    '1.2.3',
    '12abc',
    '1e5',
    '-5',
    '1/0',
    '1,25,000',
    '5 00',
    '1,250,5',
    'Infinity',
    '9'.repeat(400),
  ])('returns null for invalid text %#', (text) => {
    expect(parseDecimal(text, decimalSeparator)).toBeNull()
  })
})

it.each([
  ['5,000', '.', 5000],
  ['5,000', ',', 5],
  ['5.000', '.', 5],
  ['5.000', ',', 5000],
])('reads "%s" by the locale separator "%s" as %d', (text, decimalSeparator, expectedValue) => {
  expect(parseDecimal(text, decimalSeparator)).toBe(expectedValue)
})

it('returns null for a group separator after four digits', () => {
  expect(parseDecimal('1234,567', '.')).toBeNull()
})
