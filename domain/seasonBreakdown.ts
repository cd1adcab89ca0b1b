import type { Database } from './database'
import type { DateRange, IsoDate } from './dates'
import { getSeasonGoal } from './goals'
import { calculateSeasonNitrogen } from './nitrogen'
import { getOwnedRecords } from './queries'
import { getApplicationName, getProductKey } from './records'
import type { SeasonSummary } from './seasonSummary'
import { listMonthStartDates } from './seasonTimeline'

export interface MonthNitrogen {
  startDate: IsoDate
  addedLbPer1k: number
}

/** Returns all 12 months, in the season's order. */
export function listNitrogenByMonth({ season, contributions }: SeasonSummary): MonthNitrogen[] {
  return listMonthStartDates(season).map((startDate) => ({
    startDate,
    addedLbPer1k: contributions
      .filter(({ application }) => application.date.startsWith(startDate.slice(0, 7)))
      .reduce((sum, { addedLbPer1k }) => sum + addedLbPer1k, 0),
  }))
}

export interface ProductNitrogen {
  productKey: string
  /** The name stored with the product's latest application. */
  name: string
  applicationCount: number
  addedLbPer1k: number
}

/** Returns the largest contributor first. */
export function listNitrogenByProduct({ contributions }: SeasonSummary): ProductNitrogen[] {
  const products = new Map<string, ProductNitrogen>()
  for (const { application, addedLbPer1k } of contributions) {
    const productKey = getProductKey(application)
    const previous = products.get(productKey)
    products.set(productKey, {
      productKey,
      name: getApplicationName(application),
      applicationCount: (previous?.applicationCount ?? 0) + 1,
      addedLbPer1k: (previous?.addedLbPer1k ?? 0) + addedLbPer1k,
    })
  }
  return [...products.values()].sort((left, right) => right.addedLbPer1k - left.addedLbPer1k)
}

export interface UncountedProduct {
  productKey: string
  productId: string | null
  name: string
  applicationIds: string[]
}

/** Returns each product whose missing density keeps applications out of the season total. */
export function listUncountedProducts(summary: SeasonSummary): UncountedProduct[] {
  const products = new Map<string, UncountedProduct>()
  for (const application of summary.uncountedApplications) {
    const productKey = getProductKey(application)
    products.set(productKey, {
      productKey,
      productId: application.productId,
      name: getApplicationName(application),
      applicationIds: [...(products.get(productKey)?.applicationIds ?? []), application.id],
    })
  }
  return [...products.values()]
}

export interface SeasonTotal {
  season: DateRange
  totalLbPer1k: number
  goalLbPer1k: number | null
  uncountedCount: number
}

/** Reads only the records of `propertyId`. */
export function listSeasonTotals(
  database: Database,
  propertyId: string,
  seasons: readonly DateRange[],
): SeasonTotal[] {
  const applications = getOwnedRecords(database, 'application', propertyId)
  const goals = getOwnedRecords(database, 'seasonGoal', propertyId)
  return seasons.map((season) => {
    const { totalLbPer1k, uncountedApplications } = calculateSeasonNitrogen(applications, season)
    return {
      season,
      totalLbPer1k,
      goalLbPer1k: getSeasonGoal(goals, season),
      uncountedCount: uncountedApplications.length,
    }
  })
}
