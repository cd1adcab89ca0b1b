import type { Database } from './database'
import type { IsoDate } from './dates'
import type { Formatter } from './formatter'
import { joinDetails } from './labels'
import { formatPlanQuantity, getPlanName } from './planFormat'
import { estimatePlan, getPlanStatus } from './plans'
import { findRecord } from './queries'

/** The content of a plan's calendar event. */
export interface CalendarPlan {
  planId: string
  title: string
  description: string
  date: IsoDate
  reminder: boolean
}

/** Returns null unless the plan is open and its property is live. */
export function createCalendarPlan(
  database: Database,
  planId: string,
  formatter: Formatter,
): CalendarPlan | null {
  const plan = findRecord(database, 'plan', planId)
  const property = findRecord(database, 'property', plan?.propertyId)
  if (!plan || !property || getPlanStatus(database, plan) !== 'planned') return null

  const estimate = estimatePlan(database, plan, property)
  return {
    planId,
    title: joinDetails(`Apply ${getPlanName(plan, estimate)}`, property.name),
    description: formatPlanQuantity(plan, estimate, formatter),
    date: plan.date,
    reminder: plan.reminder,
  }
}
