import { useMemo } from 'react'

import { formatDate, formatRelativeDate } from '@/domain/dateFormat'
import { getPlanName } from '@/domain/planFormat'
import {
  estimatePlan,
  getPlanStatus,
  listOpenPlans,
  type PlanEstimate,
  type PlanStatus,
} from '@/domain/plans'
import { calculatePlanWarnings, type PlanWarning } from '@/domain/planWarnings'
import { findRecord } from '@/domain/queries'
import { getDoneApplicationId } from '@/domain/recordIds'
import type { PlannedApplication } from '@/domain/records'
import { useDatabase, useToday } from '@/hooks/useAppStore'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'

interface PlanDetails {
  name: string
  status: PlanStatus
  isOverdue: boolean
  /** "in 7 days" for an open plan, "applied Sep 11" for a done one, null for a skipped one. */
  timingText: string | null
  estimate: PlanEstimate
}

export function usePlanDetails(plan: PlannedApplication): PlanDetails {
  const database = useDatabase()
  const today = useToday()
  const estimate = estimatePlan(database, plan, useSelectedProperty())
  const status = getPlanStatus(database, plan)
  const application = findRecord(database, 'application', getDoneApplicationId(plan.id))
  const appliedText = application ? `applied ${formatDate(application.date, today)}` : null
  return {
    name: getPlanName(plan, estimate),
    status,
    isOverdue: status === 'planned' && plan.date < today,
    timingText: status === 'planned' ? formatRelativeDate(plan.date, today) : appliedText,
    estimate,
  }
}

/** The warnings of the selected property's open plans, by plan id. */
export function usePlanWarnings(): Map<string, PlanWarning[]> {
  const database = useDatabase()
  const property = useSelectedProperty()
  return useMemo(
    () => calculatePlanWarnings(database, property, listOpenPlans(database, property.id)),
    [database, property],
  )
}
