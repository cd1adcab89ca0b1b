import { createDatabase } from '@/domain/database'
import { getSeasonWindowForYear } from '@/domain/season'
import { getSeasonSummary } from '@/domain/seasonSummary'

import { createApplication, createProperty } from './factories'

/** Returns the summary of one season of the default property, which owns `records`. */
export function createSeasonSummary(records, { startYear = 2027, ...propertyOverrides } = {}) {
  const property = createProperty(propertyOverrides)
  const season = getSeasonWindowForYear(startYear, property.seasonStartMonth)
  return getSeasonSummary(createDatabase([property, ...records]), property, season)
}

/** Returns an application of a 25% product at `nLbPer1k` on the whole default property. */
export function createApplicationAtRate(nLbPer1k, date, overrides = {}) {
  return createApplication({ nPct: 25, amount: nLbPer1k * 20, date, ...overrides })
}

/** Returns one gallon of an 18% liquid without a density. */
export function createUncountedApplication(overrides = {}) {
  return createApplication({ form: 'liquid', unit: 'gal', amount: 1, nPct: 18, ...overrides })
}
