import {
  createApplication,
  createCap,
  createProduct,
  createProperty,
  createRestock,
} from '@/test/factories'

import { getSeasonBaseline, previewCap, previewNitrogen, previewStock } from './applicationPreview'
import { createDatabase } from './database'
import { calculateSeasonNitrogen } from './nitrogen'

const PROPERTY = createProperty()
const PRODUCT = createProduct()

function createBaseline(records, application) {
  const database = createDatabase([PROPERTY, ...records])
  return getSeasonBaseline(database, { id: application.id, property: PROPERTY }, application)
}

describe('previewNitrogen', () => {
  it('agrees with the season total after the save', () => {
    const earlier = createApplication({ date: '2027-04-01', amount: 17 })
    const application = createApplication({ amount: 6.3, areaSqFt: 1800 })
    const baseline = createBaseline([earlier], application)

    expect(previewNitrogen(baseline, application).totalLbPer1k).toBe(
      calculateSeasonNitrogen([earlier, application], baseline.season).totalLbPer1k,
    )
  })

  it('replaces the stored version of an edited application', () => {
    const original = createApplication({ amount: 20 })
    const baseline = createBaseline([original], original)

    const preview = previewNitrogen(baseline, createApplication({ amount: 10 }))

    expect(preview.totalLbPer1k).toBeCloseTo(0.48)
  })

  it.each([
    [1.004, false],
    [1.01, true],
  ])('sets isHighRate for a rate of %d to %s', (nLbPer1k, expectedFlag) => {
    const application = createApplication({ nLbPer1k })

    expect(previewNitrogen(createBaseline([], application), application).isHighRate).toBe(
      expectedFlag,
    )
  })
})

describe('previewCap', () => {
  it('adds the full rate of a partial area to a per1k cap', () => {
    const application = createApplication({ amount: 3, areaSqFt: 500 })
    const baseline = createBaseline([PRODUCT, createCap(), createApplication()], application)

    expect(previewCap(baseline, application)).toMatchObject({
      earlierAmount: 2,
      addedAmount: 6,
      status: 'warning',
    })
  })

  it('returns null for a deleted product', () => {
    const application = createApplication()
    const baseline = createBaseline([createProduct({ deleted: true }), createCap()], application)

    expect(previewCap(baseline, application)).toBeNull()
  })
})

describe('previewStock', () => {
  it('deducts only the difference of an edit', () => {
    const original = createApplication({ amount: 10 })
    const database = createDatabase([PRODUCT, createRestock({ quantity: 50 }), original])
    const usage = { ...original, amount: 15 }

    expect(previewStock(database, PRODUCT, { usage, applicationId: original.id })).toBe(35)
  })
})
