import { useMemo } from 'react'

import { getPlanName } from '@/domain/planFormat'
import {
  estimatePlan,
  getPlanStatus,
  listOpenPlans,
  type PlanEstimate,
  type PlanStatus,
} from '@/domain/plans'
import { calculatePlanWarnings, type PlanWarning } from '@/domain/planWarnings'
import type { PlannedApplication } from '@/domain/records'
import { useDatabase, useToday } from '@/hooks/useAppStore'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'

interface PlanDetails {
  name: string
  status: PlanStatus
  isOverdue: boolean
  estimate: PlanEstimate
}

export function usePlanDetails(plan: PlannedApplication): PlanDetails {
  const database = useDatabase()
  const today = useToday()
  const estimate = estimatePlan(database, plan, useSelectedProperty())
  const status = getPlanStatus(database, plan)
  return {
    name: getPlanName(plan, estimate),
    status,
    isOverdue: status === 'planned' && plan.date < today,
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
