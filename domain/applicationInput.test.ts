import { GERMAN_LOCALE, US_LOCALE } from '@/dev/locales'
import {
  createApplication,
  createProduct,
  createProperty,
  PRODUCT_ID,
  TODAY,
} from '@/test/factories'

import { createPrefilledInput } from './applicationInput'
import { createApplicationSchema } from './applicationValidation'
import { createDatabase } from './database'
import { createFormatter } from './formatter'
import { createRepeatPrefill } from './prefill'

const US_FORMATTER = createFormatter({ ...US_LOCALE, unitSystem: 'us' })
const METRIC_FORMATTER = createFormatter({ ...GERMAN_LOCALE, unitSystem: 'metric' })
const PREFILL = { type: 'fertilizer', productId: PRODUCT_ID }

function createInput(records, prefill = PREFILL, formatter = US_FORMATTER) {
  const context = { property: createProperty(), today: TODAY, formatter }
  return createPrefilledInput(createDatabase(records), prefill, context)
}

function parseInput(overrides, { product = createProduct(), formatter = US_FORMATTER } = {}) {
  const input = { ...createInput([product], PREFILL, formatter), quantity: '10', ...overrides }
  return createApplicationSchema(input, { formatter, today: TODAY }).safeParse(input)
}

describe('createPrefilledInput', () => {
  it('takes the latest spreader setting of the product that is not blank', () => {
    const input = createInput([
      createProduct(),
      createApplication({ date: '2027-04-01', spreaderSetting: '4' }),
      createApplication({ date: '2027-05-01', spreaderSetting: '5.5' }),
      createApplication({ date: '2027-06-01', spreaderSetting: '' }),
      createApplication({ date: '2027-07-01', spreaderSetting: 'J', productId: 'product-2' }),
    ])

    expect(input.spreaderSetting).toBe('5.5')
  })

  it('starts in the unit of the latest application of the product', () => {
    expect(createInput([createProduct(), createApplication({ unit: 'oz' })]).unit).toBe('oz')
  })

  it('repeats a deleted product as an ad hoc product', () => {
    const prefill = createRepeatPrefill(createApplication())

    expect(createInput([createProduct({ deleted: true })], prefill)).toMatchObject({
      productId: null,
      isAdHoc: true,
      productName: 'Turf food 24-0-6',
      analysis: { nPct: 24 },
    })
  })

  it('treats a dry product as sprayed when the prefill has a carrier', () => {
    const input = createInput([createProduct()], { ...PREFILL, carrierGalPer1k: 2 })

    expect(input).toMatchObject({ isMixedWithWater: true, carrierGalPer1k: 2 })
  })

  it('starts a metric fertilizer in kilograms', () => {
    expect(createInput([], { type: 'fertilizer' }, METRIC_FORMATTER).unit).toBe('kg')
  })
})

describe('createApplicationSchema', () => {
  it.each([
    ['amount', '10', 10],
    ['productRate', '2', 9.290304],
    ['targetN', '2,441214', 10.416667],
  ])('converts the metric %s %s to %d lb', (quantityMode, quantity, expectedAmount) => {
    const { data } = parseInput({ quantityMode, quantity }, { formatter: METRIC_FORMATTER })

    expect(data.usage.amount).toBeCloseTo(expectedAmount, 5)
  })

  it('ignores an invalid carrier of a product that is not sprayed', () => {
    expect(parseInput({ carrierGalPer1k: 'abc' }).data.carrierGalPer1k).toBeNull()
  })

  it.each([
    ['a blank ad hoc name', { productId: null, isAdHoc: true, productName: ' ' }, 'productName'],
    ['an unreadable ad hoc cost', { productId: null, isAdHoc: true, cost: '1.2.3' }, 'cost'],
    ['a volume of a dry product without a density', { unit: 'gal' }, 'quantity'],
    ['a rate above the amount limit', { quantityMode: 'productRate', quantity: 3e6 }, 'quantity'],
  ])('rejects %s', (_, overrides, expectedField) => {
    expect(parseInput(overrides).error.issues).toMatchObject([{ path: [expectedField] }])
  })

  it('rejects a target N for a product without nitrogen', () => {
    const { error } = parseInput(
      { quantityMode: 'targetN' },
      { product: createProduct({ nPct: 0 }) },
    )

    expect(error.issues[0].message).toMatch(/^This product has no nitrogen/)
  })
})
