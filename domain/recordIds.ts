import type { IsoDate } from './dates'

// A derived id makes two devices, or a repeated attempt, write one record instead of two.

export function getCapId(propertyId: string, productId: string): string {
  return `${propertyId}:cap:${productId}`
}

export function getSeasonGoalId(propertyId: string, effectiveDate: IsoDate): string {
  return `${propertyId}:goal:${effectiveDate}`
}

export function getOpeningStockId(productId: string): string {
  return `${productId}:opening`
}

export function getDoneApplicationId(planId: string): string {
  return `${planId}:done`
}

export function getUsageAdjustmentId(applicationId: string): string {
  return `${applicationId}:usage`
}

/** The id of one of several plans that are saved together. */
export function getOccurrenceId(seriesId: string, occurrenceIndex: number): string {
  return `${seriesId}:${occurrenceIndex}`
}

export function isOccurrenceOf(plan: { id: string }, seriesId: string): boolean {
  return plan.id.startsWith(`${seriesId}:`)
}
