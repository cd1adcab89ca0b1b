import type { PlanGroups } from '@/domain/planSchedule'
import type { PlannedApplication } from '@/domain/records'

export type PlanListItem = { key: string } & (
  | { kind: 'header'; title: string }
  | { kind: 'card'; plan: PlannedApplication }
  | { kind: 'row'; plan: PlannedApplication; isFirst: boolean; isLast: boolean }
)

function createCards(plans: readonly PlannedApplication[]): PlanListItem[] {
  return plans.map((plan) => ({ kind: 'card', key: plan.id, plan }))
}

function createRows(plans: readonly PlannedApplication[]): PlanListItem[] {
  return plans.map((plan, planIndex) => ({
    kind: 'row',
    key: plan.id,
    plan,
    isFirst: planIndex === 0,
    isLast: planIndex === plans.length - 1,
  }))
}

function createSection(title: string, items: PlanListItem[]): PlanListItem[] {
  return items.length > 0 ? [{ kind: 'header', key: `header:${title}`, title }, ...items] : []
}

/** Overdue plans and those of the next planned date are cards with actions; the rest are rows. */
export function createPlanListItems({ overdue, upcoming, closed }: PlanGroups): PlanListItem[] {
  const nextPlans = upcoming.filter(({ date }) => date === upcoming[0]?.date)
  const laterPlans = upcoming.slice(nextPlans.length)
  return [
    ...createSection('Overdue', createCards(overdue)),
    ...createSection('Upcoming', [...createCards(nextPlans), ...createRows(laterPlans)]),
    ...createSection('Done and skipped', createRows(closed)),
  ]
}
