import { screen } from '@testing-library/react-native'

import { GERMAN_LOCALE } from '@/dev/locales'
import { addToDate } from '@/domain/dates'
import { createApplication, createMow, createProduct, TODAY } from '@/test/factories'
import { pressButton } from '@/test/renderApp'
import { queryEntryRows, renderHistory } from '@/test/renderHistory'

it('offers to log the first entry when there are none', async () => {
  await renderHistory([])

  await pressButton('Log an entry')

  expect(screen.getByText('Add to Front')).toBeVisible()
})

it('heads each month with its totals', async () => {
  await renderHistory([
    createApplication({ amount: 10 }),
    createMow(),
    createMow({ date: '2027-08-02' }),
  ])

  expect(screen.getByText('September 2027')).toBeVisible()
  expect(screen.getByText('0.48 lb N / 1,000 · 1 mow')).toBeVisible()
  expect(screen.getByText('August 2027')).toBeVisible()
  expect(screen.getByText('1 mow')).toBeVisible()
})

it('leaves out the entries of other properties', async () => {
  await renderHistory([createMow(), createMow({ propertyId: 'property-2' })])

  expect(queryEntryRows()).toHaveLength(1)
})

it('shows the amount, cost and rate of an application', async () => {
  await renderHistory([createApplication({ amount: 10, cost: 6 })])

  expect(queryEntryRows()[0]).toHaveAccessibleName(
    'Turf food 24-0-6, Sep 11 · 10 lb · $6.00, 0.48, lb N / 1,000',
  )
})

it('shows the area of a spot treatment', async () => {
  await renderHistory([createApplication({ areaSqFt: 600 })])

  expect(screen.getByText('Sep 11 · 10 lb · 600 sq ft')).toBeVisible()
})

it('shortens a long note', async () => {
  await renderHistory([createMow({ note: 'x'.repeat(2000) })])

  expect(screen.getByText(`Sep 11 · Mulched “${'x'.repeat(60)}…”`)).toBeVisible()
})

it('shows a mow height in metric', async () => {
  await renderHistory([createMow({ heightIn: 3.5 })], { locale: GERMAN_LOCALE })

  expect(queryEntryRows()[0]).toHaveAccessibleName('Mow, Sep 11 · Mulched, 88,9 mm')
})

it.each([
  ['mow', createMow, /^Mow, Sep 11/],
  ['application', createApplication, /^Turf food 24-0-6, Sep 11/],
])('opens a pressed %s for editing', async (_recordType, createEntry, rowName) => {
  await renderHistory([createProduct(), createEntry({ note: 'Before rain' })])

  await pressButton(rowName)

  expect(screen.getByDisplayValue('Before rain')).toBeVisible()
})

it('mounts about a screenful of 5,000 rows', async () => {
  const mows = Array.from({ length: 5000 }, (_, dayCount) =>
    createMow({ date: addToDate(TODAY, -dayCount, 'day') }),
  )

  await renderHistory(mows)

  expect(screen.getByText('5,000 entries · Front')).toBeVisible()
  expect(queryEntryRows().length).toBeGreaterThanOrEqual(10)
  expect(queryEntryRows().length).toBeLessThanOrEqual(30)
})
