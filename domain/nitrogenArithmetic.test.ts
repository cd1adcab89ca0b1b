import { GERMAN_LOCALE, US_LOCALE } from '@/dev/locales'
import { createSeasonSummary } from '@/test/createSeasonSummary'
import { createApplication } from '@/test/factories'

import { createFormatter } from './formatter'
import { listArithmeticSteps } from './nitrogenArithmetic'

const US_FORMATTER = createFormatter({ ...US_LOCALE, unitSystem: 'us' })
const METRIC_FORMATTER = createFormatter({ ...GERMAN_LOCALE, unitSystem: 'metric' })

function listEquations(applicationFields, formatter = US_FORMATTER) {
  const [contribution] = createSeasonSummary([createApplication(applicationFields)]).contributions
  return listArithmeticSteps(contribution, formatter).map(
    ({ expression, result }) => `${expression} = ${result}`,
  )
}

it('has one step for pounds on the whole property', () => {
  expect(listEquations({ amount: 10.4 })).toEqual(['10.4 lb × 24% ÷ 5 thousand sq ft = 0.50'])
})

it('converts a liquid to gallons and then to pounds', () => {
  expect(listEquations({ amount: 64, unit: 'fl_oz', nPct: 18, densityLbPerGal: 10.4 })).toEqual([
    '64 fl oz = 0.5 gal',
    '0.5 gal × 10.4 lb / gal = 5.2 lb',
    '5.2 lb × 18% ÷ 5 thousand sq ft = 0.19',
  ])
})

it('weights a partial application in its last step', () => {
  expect(listEquations({ amount: 10, areaSqFt: 2500 })).toEqual([
    '10 lb × 24% ÷ 2.5 thousand sq ft = 0.96',
    '0.96 × 2,500 sq ft ÷ 5,000 sq ft = 0.48',
  ])
})

it('uses grams and square meters in metric', () => {
  expect(listEquations({ amount: 5, unit: 'kg' }, METRIC_FORMATTER)).toEqual([
    '5 kg = 5.000 g',
    '5.000 g × 24% ÷ 465 m² = 2,58',
  ])
})

it('rounds a large converted weight to whole grams', () => {
  expect(listEquations({ amount: 10.4 }, METRIC_FORMATTER)[0]).toBe('10,4 lb = 4.717 g')
})
