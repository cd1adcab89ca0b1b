import { MemoryStorage } from '@/dev/memoryStorage'
import { generateProfessional } from '@/dev/scenarios/scenarios'
import { getAllRecords } from '@/domain/database'
import { getProductStock } from '@/domain/inventory'
import { getProducts, getProperties } from '@/domain/queries'
import { getSeasonWindow } from '@/domain/season'
import { getSeasonSummary } from '@/domain/seasonSummary'

import { createTestStore } from '../createTestServices'
import { TODAY } from '../factories'

/** Two properties that share their products, about 120 records in all. */
export function generateRecords(seed) {
  return generateProfessional({ seed, today: TODAY, propertyCount: 2, seasonCount: 1 })
}

/**
 * Runs `runAction(store)` on `records` once per storage write, each time failing from one write
 * later. Returns the relaunched store after each crash, and after the first run that completed.
 */
export async function runWithCrashes(records, runAction) {
  const crashedStores = []
  for (let writeCount = 0; ; writeCount++) {
    const storage = new MemoryStorage(records)
    const store = await createTestStore({ storage })
    storage.remainingWriteCount = writeCount
    let hasCrashed = false
    try {
      await runAction(store)
    } catch (error) {
      if (!error.message.includes('remainingWriteCount')) throw error
      hasCrashed = true
    }

    storage.remainingWriteCount = Infinity
    const relaunchedStore = await createTestStore({ storage })
    expect(relaunchedStore.getState().loadStatus).toBe('ready')
    if (hasCrashed) crashedStores.push(relaunchedStore)
    else {
      expect(crashedStores.length).toBeGreaterThan(0)
      return { crashedStores, completedStore: relaunchedStore }
    }
  }
}

export function getRecordsById(store) {
  const records = getAllRecords(store.getState().database)
  return Object.fromEntries(records.map((record) => [record.id, record]))
}

/** Stock on hand by product id, rounded so that the order of summation has no effect. */
export function getStockByProduct(store) {
  const { database } = store.getState()
  return Object.fromEntries(
    getProducts(database).map((product) => [
      product.id,
      getProductStock(database, product).onHand.toFixed(6),
    ]),
  )
}

/** The current season's nitrogen by property id, rounded like the stock. */
export function getNitrogenByProperty(store) {
  const { database } = store.getState()
  return Object.fromEntries(
    getProperties(database).map((property) => {
      const season = getSeasonWindow(TODAY, property.seasonStartMonth)
      return [property.id, getSeasonSummary(database, property, season).totalLbPer1k.toFixed(6)]
    }),
  )
}
