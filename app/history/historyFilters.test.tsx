import { screen } from '@testing-library/react-native'

import { createApplication, createMow, createProperty } from '@/test/factories'
import { fillField, openTab, pickDate, pressButton, selectOption } from '@/test/renderApp'
import { listEntryLabels, renderHistory } from '@/test/renderHistory'

const ENTRIES = [
  createMow({ date: '2027-09-09', note: 'New blade' }),
  createApplication({ date: '2027-06-04' }),
  createApplication({
    date: '2026-07-01',
    type: 'pgr',
    productId: 'product-2',
    productName: 'T-Nex',
  }),
]

async function filterBySeason(seasonLabel) {
  await pressButton('Filter entries')
  await selectOption(seasonLabel)
  await pressButton(/^Show /)
}

async function filterByProduct(productName) {
  await pressButton('Filter entries')
  await pressButton(/^Product, /)
  await selectOption(productName)
  await pressButton(/^Show /)
}

async function searchEntries(text) {
  await pressButton('Search entries')
  await fillField('Search names and notes', text)
}

it('filters by type', async () => {
  await renderHistory(ENTRIES)

  await selectOption('Mows')

  expect(listEntryLabels()).toEqual(['Mow, Sep 9'])
})

it.each([
  ['This season', ['Mow, Sep 9', 'Turf food 24-0-6, Jun 4']],
  ['2026', ['T-Nex, Jul 1']],
])('filters by the preset "%s"', async (seasonLabel, expectedLabels) => {
  await renderHistory(ENTRIES)

  await filterBySeason(seasonLabel)

  expect(listEntryLabels()).toEqual(expectedLabels)
})

it('filters by custom dates', async () => {
  const { services } = await renderHistory(ENTRIES)
  await pressButton('Filter entries')
  await selectOption('Custom dates')

  await pickDate(services, '2026-07-01', 'From')
  await pickDate(services, '2027-06-04', 'To')
  await pressButton('Show 2 entries')

  expect(listEntryLabels()).toEqual(['T-Nex, Jul 1', 'Turf food 24-0-6, Jun 4'])
})

it.each([
  ['From', '2027-10-01', 'To, Oct 1'],
  ['To', '2026-05-01', 'From, May 1, 2026'],
])('moves the other bound when "%s" passes it', async (label, date, expectedButtonName) => {
  const { services } = await renderHistory(ENTRIES)
  await pressButton('Filter entries')
  await selectOption('Custom dates')

  await pickDate(services, date, label)

  expect(screen.getByRole('button', { name: expectedButtonName })).toBeVisible()
})

it('filters by product', async () => {
  await renderHistory(ENTRIES)

  await filterByProduct('T-Nex')

  expect(listEntryLabels()).toEqual(['T-Nex, Jul 1'])
})

it('removes only the filter whose chip is pressed', async () => {
  await renderHistory(ENTRIES)
  await filterBySeason('This season')
  await filterByProduct('Turf food 24-0-6')

  await pressButton('Remove filter Turf food 24-0-6')

  expect(listEntryLabels()).toEqual(['Mow, Sep 9', 'Turf food 24-0-6, Jun 4'])
})

it('searches notes', async () => {
  await renderHistory(ENTRIES)

  await searchEntries('blade')

  expect(listEntryLabels()).toEqual(['Mow, Sep 9'])
})

it('shows every entry again when the search is closed', async () => {
  await renderHistory(ENTRIES)
  await searchEntries('blade')

  await pressButton('Close search')

  expect(listEntryLabels()).toHaveLength(3)
})

it('clears the filters from the no-match state', async () => {
  await renderHistory(ENTRIES)
  await selectOption('Herbicide')

  await pressButton('Clear filters')

  expect(listEntryLabels()).toHaveLength(3)
})

it('resets the product, dates and search when the property changes', async () => {
  await renderHistory([
    ...ENTRIES,
    createProperty({ id: 'property-2', name: 'Side' }),
    createMow({ propertyId: 'property-2' }),
  ])
  await filterBySeason('2026')
  await filterByProduct('T-Nex')
  await searchEntries('nex')

  await openTab('Dashboard')
  await pressButton('Front, switch lawn')
  await selectOption(/^Side/)
  await openTab('History')

  expect(listEntryLabels()).toEqual(['Mow, Sep 11'])
})
