import { createFormatter } from './formatter'

const formatter = createFormatter({
  unitSystem: 'us',
  languageTag: 'en-US',
  decimalSeparator: '.',
  currencyCode: 'USD',
})

describe('with the half-even rounding of Hermes on iOS', () => {
  const { NumberFormat } = Intl
  beforeAll(() => {
    jest
      .spyOn(Intl, 'NumberFormat')
      .mockImplementation(
        (locale, options) => new NumberFormat(locale, { ...options, roundingMode: 'halfEven' }),
      )
  })
  afterAll(() => jest.restoreAllMocks())

  it('rounds a nitrogen tie up', () => {
    expect(formatter.formatNitrogen(0.125)).toBe('0.13')
  })

  it('rounds a money tie up', () => {
    expect(formatter.formatMoney(2.625)).toBe('$2.63')
  })
})
