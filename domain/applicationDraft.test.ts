import * as fc from 'fast-check'

import { GERMAN_LOCALE, US_LOCALE } from '@/dev/locales'
import {
  createApplication,
  createProduct,
  createProperty,
  createRestock,
  TODAY,
} from '@/test/factories'

import { buildApplication, calculateApplicationCost } from './applicationDraft'
import { toApplicationInput } from './applicationInput'
import { createApplicationSchema } from './applicationValidation'
import { createDatabase } from './database'
import { createFormatter } from './formatter'
import { QUANTITY_MODES } from './records'
import { UNITS } from './units'

const FORMATTERS = [
  createFormatter({ ...US_LOCALE, unitSystem: 'us' }),
  createFormatter({ ...GERMAN_LOCALE, unitSystem: 'metric' }),
]

const createNumbers = (min, max) => fc.double({ min, max, noNaN: true })

const APPLICATION_FIELDS = fc.record({
  amount: createNumbers(0.001, 5000),
  unit: fc.constantFrom(...UNITS),
  areaSqFt: createNumbers(100, 1_250_000),
  nPct: createNumbers(0.5, 46),
  densityLbPerGal: createNumbers(8, 12),
  quantityMode: fc.constantFrom(...QUANTITY_MODES),
  carrierGalPer1k: fc.option(createNumbers(0.1, 5)),
  cost: fc.option(createNumbers(0, 500)),
  exceedsCap: fc.boolean(),
})

describe('buildApplication', () => {
  it.each([
    ['a changed product', [createProduct({ name: 'Renamed', nPct: 5, packageCost: 99 })], {}],
    ['a deleted product', [createProduct({ deleted: true })], {}],
    ['an ad hoc product', [], { productId: null, productName: null, adHocName: 'Compost' }],
  ])('changes no value of an untouched application with %s', (_, products, productFields) => {
    const property = createProperty({ areaSqFt: 7000 })
    const database = createDatabase([property, ...products])

    fc.assert(
      fc.property(APPLICATION_FIELDS, fc.constantFrom(...FORMATTERS), (fields, formatter) => {
        const original = createApplication({ ...fields, ...productFields })
        const input = toApplicationInput(database, original, formatter)
        const values = createApplicationSchema(input, { formatter, today: TODAY }).parse(input)

        const draft = buildApplication(database, values, { id: original.id, property, original })

        expect({ ...draft, updatedAt: original.updatedAt, deleted: false }).toEqual(original)
      }),
      { seed: 1, numRuns: 200 },
    )
  })
})

describe('calculateApplicationCost', () => {
  const database = createDatabase([createProduct(), createRestock({ quantity: 50, totalCost: 40 })])
  const usage = createApplication({ amount: 80, unit: 'oz' })

  it('prices a new application at the average cost, in the unit of the product', () => {
    expect(calculateApplicationCost(database, usage)).toBeCloseTo(4)
  })

  it('keeps the unit price of the original across a change of unit', () => {
    const original = createApplication({ amount: 10, unit: 'lb', cost: 6 })

    expect(calculateApplicationCost(database, usage, original)).toBeCloseTo(3)
  })

  it('uses the current price when an edit changes the product', () => {
    const original = createApplication({ productId: 'product-2', cost: 99 })

    expect(calculateApplicationCost(database, usage, original)).toBeCloseTo(4)
  })

  it('returns null for a product without a price', () => {
    const unpricedDatabase = createDatabase([createProduct({ packageCost: null })])

    expect(calculateApplicationCost(unpricedDatabase, usage)).toBeNull()
  })
})
