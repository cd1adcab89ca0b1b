import type { Database } from './database'
import { isInRange, type IsoDate } from './dates'
import { getProductStock } from './inventory'
import { getOwnedRecords, getProducts, getProperties } from './queries'
import { getSeasonWindow } from './season'
import { sumCosts, type CostTotal } from './seasonCost'

export interface InventorySummary {
  /** Null when there is stock and none of it has a price. */
  stockValue: number | null
  /** Products in stock without a price. They are not part of `stockValue`. */
  unpricedProductCount: number
  /** Applications of inventory products on every property, each in its own current season. */
  usedCost: CostTotal
}

export function getInventorySummary(database: Database, today: IsoDate): InventorySummary {
  const stocks = getProducts(database)
    .map((product) => getProductStock(database, product))
    .filter(({ onHand }) => onHand > 0)
  const values = stocks.flatMap(({ value }) => value ?? [])
  const unpricedProductCount = stocks.length - values.length
  const isValueUnknown = values.length === 0 && unpricedProductCount > 0

  const seasonApplications = getProperties(database).flatMap(({ id, seasonStartMonth }) => {
    const season = getSeasonWindow(today, seasonStartMonth)
    return getOwnedRecords(database, 'application', id).filter(
      ({ date, productId }) => productId !== null && isInRange(date, season),
    )
  })

  return {
    stockValue: isValueUnknown ? null : values.reduce((sum, value) => sum + value, 0),
    unpricedProductCount,
    usedCost: sumCosts(seasonApplications),
  }
}
