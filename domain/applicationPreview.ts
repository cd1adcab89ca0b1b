import { getPropertyAreaSqFt, type ApplicationTarget } from './applicationDraft'
import type { Usage } from './applicationUsage'
import { calculateCapAmount, calculateCapUsage, getCapStatus, type CapUsage } from './caps'
import type { Database } from './database'
import type { DateRange, IsoDate } from './dates'
import { getGoalProgress, getSeasonGoal, type GoalProgress } from './goals'
import { getProductStock, toProductUnit } from './inventory'
import { FLOAT_TOLERANCE } from './limits'
import {
  applyDensity,
  calculateAreaShare,
  calculateSeasonNitrogen,
  HIGH_NITROGEN_RATE_LB_PER_1K,
} from './nitrogen'
import { findRecord, getOwnedRecords } from './queries'
import { getCapId } from './recordIds'
import type { Application, Product } from './records'
import { getSeasonWindow } from './season'

/** A rate that rounds to the threshold at two decimals is not above it. */
const HIGH_RATE_TOLERANCE_LB_PER_1K = 0.005

/** The season of the application's date without that application. No keystroke changes it. */
export interface SeasonBaseline {
  season: DateRange
  propertyAreaSqFt: number
  totalLbPer1k: number
  goalLbPer1k: number | null
  /** The product's applications that a density entered on the form would add to the total. */
  uncountedApplications: Application[]
  capUsage: CapUsage | null
}

export function getSeasonBaseline(
  database: Database,
  target: ApplicationTarget,
  { date, productId }: { date: IsoDate; productId: string | null },
): SeasonBaseline {
  const { property } = target
  const season = getSeasonWindow(date, property.seasonStartMonth)
  const otherApplications = getOwnedRecords(database, 'application', property.id).filter(
    ({ id }) => id !== target.id,
  )
  const nitrogen = calculateSeasonNitrogen(otherApplications, season)
  const product = findRecord(database, 'product', productId)
  const cap = product && findRecord(database, 'cap', getCapId(property.id, product.id))
  return {
    season,
    propertyAreaSqFt: getPropertyAreaSqFt(target),
    totalLbPer1k: nitrogen.totalLbPer1k,
    goalLbPer1k: getSeasonGoal(getOwnedRecords(database, 'seasonGoal', property.id), season),
    uncountedApplications: nitrogen.uncountedApplications.filter(
      (application) => product?.densityLbPerGal === null && application.productId === productId,
    ),
    capUsage: cap ? calculateCapUsage(cap, otherApplications, season) : null,
  }
}

export interface NitrogenPreview {
  /** The rate weighted by the treated share of the property. */
  addedLbPer1k: number
  /** The season total after the save. */
  totalLbPer1k: number
  progress: GoalProgress
  isHighRate: boolean
}

/** Returns null while the rate of `usage` is unknown. */
export function previewNitrogen(
  baseline: SeasonBaseline,
  usage: Usage | null,
): NitrogenPreview | null {
  if (!usage || usage.nLbPer1k === null) return null
  const { season, propertyAreaSqFt, uncountedApplications, goalLbPer1k } = baseline
  const areaShare = calculateAreaShare({ areaSqFt: usage.areaSqFt, propertyAreaSqFt })
  const addedLbPer1k = usage.nLbPer1k * areaShare
  const filledApplications = uncountedApplications.map((application) =>
    applyDensity(application, usage.densityLbPerGal),
  )
  const filledLbPer1k = calculateSeasonNitrogen(filledApplications, season).totalLbPer1k
  const totalLbPer1k = baseline.totalLbPer1k + filledLbPer1k + addedLbPer1k
  return {
    addedLbPer1k,
    totalLbPer1k,
    progress: getGoalProgress(totalLbPer1k, goalLbPer1k),
    isHighRate: usage.nLbPer1k >= HIGH_NITROGEN_RATE_LB_PER_1K + HIGH_RATE_TOLERANCE_LB_PER_1K,
  }
}

/** `usedAmount` and `status` include the unsaved application; `applications` does not. */
export interface CapPreview extends CapUsage {
  earlierAmount: number
  addedAmount: number
}

/** Returns null when the product has no cap. */
export function previewCap({ capUsage }: SeasonBaseline, usage: Usage | null): CapPreview | null {
  if (!capUsage) return null
  const { cap, usedAmount: earlierAmount } = capUsage
  const addedAmount = usage ? calculateCapAmount(cap, usage) : 0
  const usedAmount = earlierAmount + addedAmount
  const status = getCapStatus({ usedAmount, capAmount: cap.capAmount })
  return { ...capUsage, usedAmount, status, earlierAmount, addedAmount }
}

/** Returns the stock after the save, in the product's unit. A stored version counts as returned. */
export function previewStock(
  database: Database,
  product: Product,
  { usage, applicationId }: { usage: Usage; applicationId: string },
): number {
  const stored = findRecord(database, 'application', applicationId)
  const returnedAmount = stored?.productId === product.id ? toProductUnit(product, stored) : 0
  const usedAmount = toProductUnit(product, usage)
  const onHand =
    getProductStock(database, product).onHand + (returnedAmount ?? 0) - (usedAmount ?? 0)
  return Math.abs(onHand) < FLOAT_TOLERANCE ? 0 : onHand
}
