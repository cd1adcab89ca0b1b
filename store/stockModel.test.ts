import * as fc from 'fast-check'

import { getProductStock } from '@/domain/inventory'
import { findRecord } from '@/domain/queries'
import { createTestStore, readStoredDatabase } from '@/test/createTestServices'
import { createProduct, createProperty, TODAY } from '@/test/factories'
import { logApplication } from '@/test/logApplication'

import { deleteRecord, undeleteRecord } from './deleteActions'
import { saveRestock } from './stockActions'

const NO_PACKAGE = { packageSize: null, packageCost: null }
const PRODUCTS = [
  createProduct({ ...NO_PACKAGE, id: 'dry-lb', unit: 'lb' }),
  createProduct({ ...NO_PACKAGE, id: 'dry-g', unit: 'g' }),
  createProduct({
    ...NO_PACKAGE,
    id: 'liquid',
    unit: 'fl_oz',
    form: 'liquid',
    densityLbPerGal: 10,
  }),
]

/** The model's own factors. The volumes hold for the liquid's density of 10 lb/gal. */
const POUNDS_PER_UNIT = {
  lb: 1,
  oz: 1 / 16,
  kg: 1000 / 453.59237,
  g: 1 / 453.59237,
  gal: 10,
  fl_oz: 10 / 128,
  l: 10 / 3.785411784,
  ml: 10 / 3785.411784,
}
const WEIGHT_UNITS = ['lb', 'oz', 'kg', 'g']

const quantityArbitrary = fc.constantFrom(...PRODUCTS).chain((product) =>
  fc.record({
    productId: fc.constant(product.id),
    unit: fc.constantFrom(
      ...(product.form === 'liquid' ? Object.keys(POUNDS_PER_UNIT) : WEIGHT_UNITS),
    ),
    amount: fc.integer({ min: 1, max: 10_000 }).map((hundredths) => hundredths / 100),
  }),
)

const operationArbitrary = fc.record({
  type: fc.constantFrom('log', 'restock', 'edit', 'delete', 'undo'),
  quantity: quantityArbitrary,
  totalCost: fc.option(fc.integer({ min: 0, max: 200 })),
  /** Selects the entry to edit, delete or restore. */
  entryIndex: fc.nat(),
})

/** The model: `entries` are in creation order, and every sum is in pounds. */
function calculateExpectedStock(entries, product) {
  let onHandLb = 0
  let costPerLb = null
  for (const { recordType, productId, amount, unit, totalCost, isDeleted } of entries) {
    if (isDeleted || productId !== product.id) continue
    const amountLb = amount * POUNDS_PER_UNIT[unit]
    if (recordType === 'restock' && totalCost !== null) {
      const existingLb = costPerLb === null ? 0 : Math.max(0, onHandLb)
      costPerLb = (existingLb * costPerLb + totalCost) / (existingLb + amountLb)
    }
    onHandLb += recordType === 'restock' ? amountLb : -amountLb
  }
  const poundsPerUnit = POUNDS_PER_UNIT[product.unit]
  return {
    onHand: expect.closeTo(onHandLb / poundsPerUnit, 6),
    costPerUnit: costPerLb === null ? null : expect.closeTo(costPerLb * poundsPerUnit, 4),
  }
}

function saveEntry(store, { recordType, id, productId, amount, unit, totalCost }) {
  if (recordType === 'application') return logApplication(store, { id, productId, amount, unit })
  const restock = { recordType, id, productId, date: TODAY, quantity: amount, unit, totalCost }
  return saveRestock(store, restock)
}

/** Applies `operation` to the store and to the model's `entries`. */
async function applyOperation(store, entries, { type, quantity, totalCost, entryIndex }) {
  if (type === 'log' || type === 'restock') {
    const recordType = type === 'log' ? 'application' : 'restock'
    entries.push({ ...quantity, recordType, totalCost, id: `entry-${entries.length}` })
    return saveEntry(store, entries.at(-1))
  }

  const candidates = entries.filter(({ isDeleted }) => (type === 'undo' ? isDeleted : !isDeleted))
  const entry = candidates[entryIndex % candidates.length]
  if (!entry) return
  if (type === 'edit') return saveEntry(store, Object.assign(entry, quantity, { totalCost }))

  entry.isDeleted = type === 'delete'
  if (type === 'undo') return undeleteRecord(store, entry.deletedRecord)
  entry.deletedRecord = findRecord(store.getState().database, entry.recordType, entry.id)
  return deleteRecord(store, entry.deletedRecord)
}

function expectStockToMatchModel(database, entries) {
  expect(PRODUCTS.map((product) => getProductStock(database, product))).toMatchObject(
    PRODUCTS.map((product) => calculateExpectedStock(entries, product)),
  )
}

it('matches an independent model after any logs, edits, deletes, undos and restocks', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 40, size: 'max' })

  await fc.assert(
    fc.asyncProperty(operationsArbitrary, async (operations) => {
      const store = await createTestStore({ records: [createProperty(), ...PRODUCTS] })
      const entries = []
      for (const operation of operations) {
        await applyOperation(store, entries, operation)
        expectStockToMatchModel(store.getState().database, entries)
      }
      expectStockToMatchModel(await readStoredDatabase(store.services.storage), entries)
    }),
    { seed: 1, numRuns: 150 },
  )
})
