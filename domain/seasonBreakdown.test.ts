import {
  createApplicationAtRate,
  createSeasonSummary,
  createUncountedApplication,
} from '@/test/createSeasonSummary'

import {
  listNitrogenByMonth,
  listNitrogenByProduct,
  listUncountedProducts,
} from './seasonBreakdown'

it('sums each month in the order of a season that starts in September', () => {
  const records = [
    createApplicationAtRate(0.5, '2027-09-01'),
    createApplicationAtRate(0.25, '2027-09-30'),
    createApplicationAtRate(1, '2028-08-31'),
  ]

  const months = listNitrogenByMonth(createSeasonSummary(records, { seasonStartMonth: 9 }))

  expect(months.map(({ addedLbPer1k }) => addedLbPer1k)).toEqual([
    0.75, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1,
  ])
})

it('lists the product with the most nitrogen first', () => {
  const summary = createSeasonSummary([
    createApplicationAtRate(0.5, '2027-04-01'),
    createApplicationAtRate(1, '2027-05-01', { productId: 'urea', productName: 'Urea' }),
  ])

  expect(listNitrogenByProduct(summary).map(({ name }) => name)).toEqual([
    'Urea',
    'Turf food 24-0-6',
  ])
})

it('groups a renamed product under its latest name', () => {
  const summary = createSeasonSummary([
    createApplicationAtRate(0.5, '2027-04-01'),
    createApplicationAtRate(1, '2027-05-01', { productName: 'Lawn food' }),
  ])

  expect(listNitrogenByProduct(summary)).toMatchObject([
    { name: 'Lawn food', applicationCount: 2, addedLbPer1k: 1.5 },
  ])
})

it('groups uncounted ad hoc applications by name, ignoring case', () => {
  const applications = ['Fish emulsion', 'Kelp', 'fish emulsion'].map((adHocName, index) =>
    createUncountedApplication({
      id: `id-${index}`,
      productId: null,
      productName: null,
      adHocName,
    }),
  )

  const products = listUncountedProducts(createSeasonSummary(applications))

  expect(products.map(({ applicationIds }) => applicationIds)).toEqual([['id-0', 'id-2'], ['id-1']])
})
