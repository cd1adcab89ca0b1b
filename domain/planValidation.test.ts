import { GERMAN_LOCALE, US_LOCALE } from '@/dev/locales'
import { createPlan, createProduct, createProperty, PRODUCT_ID, TODAY } from '@/test/factories'

import { createDatabase } from './database'
import { createFormatter } from './formatter'
import { buildPlans } from './planDraft'
import { createPlanInput, toPlanInput } from './planInput'
import { createPlanSchema } from './planValidation'
import { copyAsAdHocProduct } from './records'

const property = createProperty()
const product = createProduct()
const database = createDatabase([property, product])
const usContext = {
  property,
  today: TODAY,
  formatter: createFormatter({ ...US_LOCALE, unitSystem: 'us' }),
}
const metricContext = {
  ...usContext,
  formatter: createFormatter({ ...GERMAN_LOCALE, unitSystem: 'metric' }),
}

const PREFILL = { type: 'fertilizer', productId: PRODUCT_ID, quantityMode: 'targetN', quantity: 1 }
const LIQUID_PRODUCT = {
  ...copyAsAdHocProduct(product),
  name: 'Spray',
  form: 'liquid',
  unit: 'fl_oz',
}

function parsePrefill(prefill, change = {}, context = usContext) {
  const input = { ...createPlanInput(database, prefill, context), ...change }
  return createPlanSchema(input, context.formatter).safeParse(input)
}

const listMessages = (result) => result.error?.issues.map(({ message }) => message)

it('keeps the area, carrier and ad hoc product of a prefill', () => {
  const prefill = {
    type: 'pgr',
    adHocProduct: LIQUID_PRODUCT,
    areaSqFt: 4000,
    quantityMode: 'productRate',
    quantity: 0.375,
    unit: 'ml',
    carrierGalPer1k: 1.5,
  }

  const plans = buildPlans(database, parsePrefill(prefill).data, { id: 'series', property })

  expect(plans).toMatchObject([
    {
      type: 'pgr',
      productId: null,
      adHocProduct: LIQUID_PRODUCT,
      areaSqFt: 4000,
      targetRate: 0.375,
      rateUnit: 'ml',
      carrierGalPer1k: 1.5,
    },
  ])
})

it('stores an amount as the rate that gives that amount', () => {
  const { data } = parsePrefill({
    ...PREFILL,
    quantityMode: 'amount',
    quantity: 10,
    areaSqFt: 2000,
  })

  expect(data).toMatchObject({ targetRate: 5, rateUnit: 'lb' })
})

it('converts a typed metric target N to lb per 1,000 sq ft', () => {
  const { data } = parsePrefill(PREFILL, { quantity: '4,882428' }, metricContext)

  expect(data.targetRate).toBeCloseTo(1, 6)
})

it('changes no value when a plan is saved untouched in metric', () => {
  const original = createPlan({
    adHocProduct: copyAsAdHocProduct(product),
    targetRate: 0.0611,
    rateUnit: 'oz',
    areaSqFt: 1234.5678,
    carrierGalPer1k: 1 / 3,
    status: 'skipped',
    reminder: true,
    note: 'Edges only',
  })
  const input = toPlanInput(database, original, metricContext)
  const values = createPlanSchema(input, metricContext.formatter).parse(input)

  const [plan] = buildPlans(database, values, { id: original.id, property, original })

  expect({ ...original, ...plan }).toEqual(original)
})

it('accepts a date more than a year ahead', () => {
  expect(parsePrefill({ ...PREFILL, date: '2029-04-01' }).success).toBe(true)
})

it('accepts a target N for a liquid without a density', () => {
  expect(parsePrefill({ ...PREFILL, productId: null, adHocProduct: LIQUID_PRODUCT }).success).toBe(
    true,
  )
})

it('rejects a target N for a product without nitrogen', () => {
  const result = parsePrefill({
    ...PREFILL,
    productId: null,
    adHocProduct: { ...LIQUID_PRODUCT, nPct: 0 },
  })

  expect(listMessages(result)).toEqual([
    'This product has no nitrogen. Enter an amount or a product rate.',
  ])
})

it('rejects a volume unit for a dry product without a density', () => {
  const result = parsePrefill({ ...PREFILL, quantityMode: 'productRate', unit: 'fl_oz' })

  expect(listMessages(result)).toEqual(['Using fl oz needs the density. Choose another unit.'])
})

it.each(['', '1', '2.5', '53'])('rejects an occurrenceCount of "%s"', (occurrenceCount) => {
  const result = parsePrefill(PREFILL, { isRepeating: true, occurrenceCount })

  expect(listMessages(result)).toEqual(['Enter a whole number from 2 to 52.'])
})

it('ignores the repeat fields of a plan that does not repeat', () => {
  expect(parsePrefill(PREFILL, { occurrenceCount: 'many' }).data.occurrenceCount).toBe(1)
})
