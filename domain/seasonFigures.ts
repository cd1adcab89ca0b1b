import { calculateTotalForArea } from './calculator'
import { isInRange } from './dates'
import { calculateAreaShare, calculateNitrogenRate, type NitrogenContribution } from './nitrogen'
import type { Application } from './records'
import type { SeasonSummary } from './seasonSummary'

export interface SeasonFigure {
  /** Null when the figure cannot be computed. */
  value: number | null
  /** Applications that `value` leaves out because they lack a density, a price or a share. */
  omittedCount: number
}

export interface SeasonFigures {
  /** Applications of a fertilizer, or of any other product with N, P or K. */
  applicationCount: number
  phosphateLbPer1k: SeasonFigure
  potashLbPer1k: SeasonFigure
  /** 0 to 1, of the nitrogen whose slow-release share is known. */
  slowReleaseRatio: SeasonFigure
  nitrogenLb: SeasonFigure
  fertilizerCost: SeasonFigure
  costPerLbN: SeasonFigure
}

/** The sum is unknown, not 0, when every term that could raise it is null. */
function sumKnownValues(values: readonly (number | null)[]): SeasonFigure {
  const sum = values.reduce<number>((total, value) => total + (value ?? 0), 0)
  const omittedCount = values.filter((value) => value === null).length
  return { value: sum === 0 && omittedCount > 0 ? null : sum, omittedCount }
}

/** Divides the sum of the numerators by the sum of the denominators, over the known numerators. */
function divideKnownSums(
  terms: readonly { numerator: number | null; denominator: number }[],
): SeasonFigure {
  const knownTerms = terms.filter(({ numerator }) => numerator !== null)
  const numeratorSum = knownTerms.reduce((sum, { numerator }) => sum + (numerator ?? 0), 0)
  const denominatorSum = knownTerms.reduce((sum, { denominator }) => sum + denominator, 0)
  return {
    value: denominatorSum > 0 ? numeratorSum / denominatorSum : null,
    omittedCount: terms.length - knownTerms.length,
  }
}

/** Phosphate and potash follow the nitrogen formula and its weighting by area. */
function calculateAddedNutrient(application: Application, nutrientPct: number): number | null {
  const rate = calculateNitrogenRate({ ...application, nPct: nutrientPct })
  return rate === null ? null : rate * calculateAreaShare(application)
}

function calculateNitrogenLb({ nLbPer1k, areaSqFt }: Application): number | null {
  return nLbPer1k === null ? null : calculateTotalForArea(nLbPer1k, areaSqFt)
}

function calculateSlowReleaseRate({
  application: { slowReleasePct },
  addedLbPer1k,
}: NitrogenContribution): number | null {
  return slowReleasePct === null ? null : addedLbPer1k * (slowReleasePct / 100)
}

function isFertilizer({ type, nPct, pPct, kPct }: Application): boolean {
  return type === 'fertilizer' || nPct + pPct + kPct > 0
}

/** Returns null for a season without fertilizer. `applications` are those of a single property. */
export function calculateSeasonFigures(
  applications: readonly Application[],
  { season, contributions }: SeasonSummary,
): SeasonFigures | null {
  const fertilizers = applications.filter(
    (application) => isInRange(application.date, season) && isFertilizer(application),
  )
  if (fertilizers.length === 0) return null

  return {
    applicationCount: fertilizers.length,
    phosphateLbPer1k: sumKnownValues(
      fertilizers.map((application) => calculateAddedNutrient(application, application.pPct)),
    ),
    potashLbPer1k: sumKnownValues(
      fertilizers.map((application) => calculateAddedNutrient(application, application.kPct)),
    ),
    slowReleaseRatio: divideKnownSums(
      contributions.map((contribution) => ({
        numerator: calculateSlowReleaseRate(contribution),
        denominator: contribution.addedLbPer1k,
      })),
    ),
    nitrogenLb: sumKnownValues(fertilizers.map(calculateNitrogenLb)),
    fertilizerCost: sumKnownValues(fertilizers.map(({ cost }) => cost)),
    costPerLbN: divideKnownSums(
      contributions.map(({ application }) => ({
        numerator: application.cost,
        denominator: calculateNitrogenLb(application) ?? 0,
      })),
    ),
  }
}
