import { readFileSync } from 'node:fs'
import path from 'node:path'

import { MemoryStorage } from '@/dev/memoryStorage'
import { getAllRecords } from '@/domain/database'
import { parseSnapshot } from '@/sync/snapshot'

import { getNitrogenByProperty, getStockByProduct } from './crashHarness'
import { createTestStore } from '../createTestServices'

// The fixtures are what format version 1 wrote. Never regenerate them: every release must open them.

const EXPECTED_RECORDS = [
  { id: 'property-1', recordType: 'property', name: 'Vorgarten Süd', seasonStartMonth: 3 },
  { id: 'property-1:goal:2027-03-01', recordType: 'seasonGoal', nGoalLbPer1k: 4 },
  { id: 'product-1', recordType: 'product', nPct: 24 },
  { id: 'product-1:opening', recordType: 'restock', quantity: 50 },
  { id: 'adjustment-1', recordType: 'stockAdjustment', quantity: -5 },
  { id: 'application-1', recordType: 'application', note: 'Watered in, "lightly"\n½ inch' },
  { id: 'property-1:cap:product-1', recordType: 'cap', capAmount: 10 },
  { id: 'plan-1', recordType: 'plan', date: '2027-10-02' },
  { id: 'mow-1', recordType: 'mow', deleted: false },
  { id: 'mow-2', recordType: 'mow', deleted: true },
  { id: 'mow-3', updatedAt: '2027-03-01T00:00:00.000Z', deleted: true },
]

function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures/version1', fileName), 'utf8')
}

function loadStorageFixture() {
  const storage = new MemoryStorage()
  for (const [key, value] of Object.entries(JSON.parse(readFixture('storage.json')))) {
    storage.values.set(key, value)
  }
  return createTestStore({ storage })
}

it.each([
  ['backup.json', null],
  ['snapshot.json', 'device-1'],
])('parses every record of %s', async (fileName, deviceId) => {
  const { snapshot } = await parseSnapshot(readFixture(fileName))

  expect(snapshot).toMatchObject({ deviceId, records: EXPECTED_RECORDS })
})

it('loads the same records from storage as from the backup', async () => {
  const { snapshot } = await parseSnapshot(readFixture('backup.json'))

  const { database } = (await loadStorageFixture()).getState()

  expect(new Set(getAllRecords(database))).toEqual(new Set(snapshot.records))
})

it('computes the stock and the season total from the stored records', async () => {
  const store = await loadStorageFixture()

  expect(getStockByProduct(store)).toEqual({ 'product-1': '35.000000' })
  expect(getNitrogenByProperty(store)).toEqual({ 'property-1': '0.480000' })
})

it('loads the stored settings', async () => {
  const { settings } = (await loadStorageFixture()).getState()

  expect(settings).toMatchObject({ unitSystem: 'metric', appearance: 'dark' })
})
