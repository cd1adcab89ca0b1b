import { isInRange, type DateRange } from './dates'
import { copyAnalysis, type Analysis, type Application } from './records'
import { compareByDate } from './sorting'
import { convertAmount, type Unit } from './units'

/** Above this rate in one application, the entry shows a note. */
export const HIGH_NITROGEN_RATE_LB_PER_1K = 1

interface NitrogenRateInput {
  amount: number
  unit: Unit
  nPct: number
  densityLbPerGal?: number | null
  areaSqFt: number
}

/** Returns lb N per 1,000 sq ft, or null for a volume of a product with N and no density. */
export function calculateNitrogenRate(input: NitrogenRateInput): number | null {
  const { amount, unit, nPct, densityLbPerGal, areaSqFt } = input
  if (!(areaSqFt > 0)) throw new RangeError(`areaSqFt must be greater than 0, received ${areaSqFt}`)
  if (nPct === 0) return 0
  const amountLb = convertAmount({ amount, fromUnit: unit, toUnit: 'lb', densityLbPerGal })
  return amountLb === null ? null : (amountLb * (nPct / 100)) / (areaSqFt / 1000)
}

/** Returns the share of the property, 0 to 1, that the application covered. */
export function calculateAreaShare(application: {
  areaSqFt: number
  propertyAreaSqFt: number
}): number {
  return Math.min(1, application.areaSqFt / application.propertyAreaSqFt)
}

/** Returns `application` with `analysis` and the nitrogen rate that follows from it. */
export function applyAnalysis(application: Application, analysis: Analysis): Application {
  const nextApplication = { ...application, ...copyAnalysis(analysis) }
  return { ...nextApplication, nLbPer1k: calculateNitrogenRate(nextApplication) }
}

export function applyDensity(
  application: Application,
  densityLbPerGal: number | null,
): Application {
  return applyAnalysis(application, { ...application, densityLbPerGal })
}

export interface NitrogenContribution {
  application: Application
  /** The application's rate weighted by the share of the property that it covered. */
  addedLbPer1k: number
  cumulativeLbPer1k: number
}

export interface SeasonNitrogen {
  totalLbPer1k: number
  /** Applications that added nitrogen, of any type, oldest first. */
  contributions: NitrogenContribution[]
  /** Applications with nitrogen whose rate is unknown for lack of a density, oldest first. */
  uncountedApplications: Application[]
}

/** The one source of a season's total. `applications` are those of a single property. */
export function calculateSeasonNitrogen(
  applications: readonly Application[],
  season: DateRange,
): SeasonNitrogen {
  const seasonApplications = applications
    .filter(({ deleted, date, nLbPer1k }) => !deleted && nLbPer1k !== 0 && isInRange(date, season))
    .sort(compareByDate)

  const result: SeasonNitrogen = { totalLbPer1k: 0, contributions: [], uncountedApplications: [] }
  for (const application of seasonApplications) {
    if (application.nLbPer1k === null) {
      result.uncountedApplications.push(application)
      continue
    }
    const addedLbPer1k = application.nLbPer1k * calculateAreaShare(application)
    result.totalLbPer1k += addedLbPer1k
    result.contributions.push({ application, addedLbPer1k, cumulativeLbPer1k: result.totalLbPer1k })
  }
  return result
}
