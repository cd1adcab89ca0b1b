import { isInRange, type DateRange } from './dates'
import type { Formatter } from './formatter'
import { APPLICATION_TYPES, type Application, type ApplicationType } from './records'

export interface CostTotal {
  /** The sum of the known costs; null when there are applications and none has a cost. */
  knownCost: number | null
  applicationCount: number
  /** Applications whose cost is null. They are not part of `knownCost`. */
  unknownCostCount: number
}

export interface SeasonCost extends CostTotal {
  /** One total for each type that has applications, in the order of `APPLICATION_TYPES`. */
  typeTotals: (CostTotal & { type: ApplicationType })[]
}

export function sumCosts(applications: readonly Application[]): CostTotal {
  const costs = applications.flatMap(({ cost }) => cost ?? [])
  const unknownCostCount = applications.length - costs.length
  const isUnknown = costs.length === 0 && unknownCostCount > 0
  return {
    knownCost: isUnknown ? null : costs.reduce((sum, cost) => sum + cost, 0),
    applicationCount: applications.length,
    unknownCostCount,
  }
}

/** Sums the stored costs of the live applications inside `season`. */
export function calculateSeasonCost(
  applications: readonly Application[],
  season: DateRange,
): SeasonCost {
  const seasonApplications = applications.filter(
    ({ deleted, date }) => !deleted && isInRange(date, season),
  )
  const typeTotals = APPLICATION_TYPES.map((type) => ({
    type,
    ...sumCosts(seasonApplications.filter((application) => application.type === type)),
  })).filter(({ applicationCount }) => applicationCount > 0)
  return { ...sumCosts(seasonApplications), typeTotals }
}

export function formatKnownCost(cost: number | null, formatter: Formatter): string {
  return cost === null ? 'Unknown' : formatter.formatMoney(cost)
}
