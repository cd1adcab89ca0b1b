import type { ReactNode } from 'react'

import type { BadgeProps } from '@/components/ui/Badge'
import { CategoryTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'
import { formatDate } from '@/domain/dateFormat'
import { joinDetails } from '@/domain/labels'
import { formatPlanRate } from '@/domain/planFormat'
import type { PlanWarning } from '@/domain/planWarnings'
import type { PlannedApplication } from '@/domain/records'
import { useToday } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

import { usePlanDetails } from './usePlanDetails'

export interface PlanItemProps {
  plan: PlannedApplication
  warnings?: PlanWarning[]
  onOpen(planId: string): void
}

/** `planned` has no badge. */
const BADGES: Record<string, BadgeProps> = {
  done: { label: 'Done', tone: 'fertilizer' },
  skipped: { label: 'Skipped', tone: 'other' },
  overdue: { label: 'Overdue', tone: 'danger' },
  cap: { label: 'Passes cap', tone: 'danger' },
  stock: { label: 'Stock short', tone: 'warning' },
}

export function PlanRow({ plan, warnings, onOpen }: PlanItemProps): ReactNode {
  const formatter = useFormatter()
  const today = useToday()
  const { name, status, isOverdue, timingText } = usePlanDetails(plan)
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(formatDate(plan.date, today), timingText)}
      badge={BADGES[isOverdue ? 'overdue' : (warnings?.[0]?.kind ?? status)]}
      leading={<CategoryTile category={plan.type} />}
      {...formatPlanRate(plan, formatter)}
      onPress={() => onOpen(plan.id)}
    />
  )
}
