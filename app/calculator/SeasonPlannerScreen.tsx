import CalendarX from 'lucide-react-native/icons/calendar-x'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Sprout from 'lucide-react-native/icons/sprout'
import Target from 'lucide-react-native/icons/target'
import type { ComponentProps, ReactNode } from 'react'

import { EmptyState } from '@/components/ui/EmptyState'
import { StackHeader } from '@/components/ui/Headers'
import { Screen } from '@/components/ui/Screen'
import { formatDate } from '@/domain/dateFormat'
import { findRecord } from '@/domain/queries'
import { findDefaultFertilizer } from '@/domain/remainingNitrogen'
import {
  countRequiredApplications,
  countPossibleApplications,
  MIN_INTERVAL_DAYS,
} from '@/domain/seasonPlanner'
import { useDatabase, useNewRecordId, useServices, useToday } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'

import { PLANNER_TITLE, PlannerForm } from './PlannerForm'
import { usePlannerBaseline } from './usePlannerBaseline'
import type { ScreenProps } from '../navigation/routes'

/** Explains why there is nothing to propose. */
function PlannerNotice(props: ComponentProps<typeof EmptyState>): ReactNode {
  const { name } = useSelectedProperty()
  return (
    <Screen header={<StackHeader title={PLANNER_TITLE} subtitle={name} isForm />}>
      <EmptyState {...props} />
    </Screen>
  )
}

export function SeasonPlannerScreen({
  navigation,
  route,
}: ScreenProps<'SeasonPlanner'>): ReactNode {
  const { createId } = useServices()
  const formatter = useFormatter()
  const today = useToday()
  const batchId = useNewRecordId()
  const baseline = usePlannerBaseline(batchId)
  const database = useDatabase()
  const property = useSelectedProperty()

  const { projectedProgress, projectedLbPer1k, season } = baseline
  const unitLabel = formatter.measures.nitrogenRate.label
  const openGoalForm = (): void => navigation.navigate('GoalForm')

  if (projectedProgress.status === 'none') {
    return (
      <PlannerNotice
        icon={Target}
        title="Set a goal first"
        message="Sward spreads what’s left of your nitrogen goal over the rest of the season."
        action={{ label: 'Set a goal', onPress: openGoalForm }}
      />
    )
  }
  if (projectedProgress.status !== 'under') {
    return (
      <PlannerNotice
        icon={CircleCheck}
        title="Your goal is covered"
        message={`What you’ve applied and planned comes to ${formatter.formatNitrogen(projectedLbPer1k)} ${unitLabel}, so there’s nothing to add.`}
        action={{ label: 'Edit goal', onPress: openGoalForm }}
      />
    )
  }

  const { remainingLbPer1k } = projectedProgress
  const range = { startDate: today, endDate: season.endDate }
  const applicationCount = countRequiredApplications(remainingLbPer1k)
  if (applicationCount > countPossibleApplications(range)) {
    return (
      <PlannerNotice
        icon={CalendarX}
        tone="warning"
        title="Not enough season left"
        message={`The last ${formatter.formatNitrogen(remainingLbPer1k)} ${unitLabel} takes ${applicationCount} feedings at least ${MIN_INTERVAL_DAYS} days apart, and the season ends on ${formatDate(season.endDate, today)}.`}
        action={{ label: 'Edit goal', onPress: openGoalForm }}
      />
    )
  }

  const product =
    findRecord(database, 'product', route.params?.productId) ??
    findDefaultFertilizer(database, property.id)
  if (!product) {
    return (
      <PlannerNotice
        icon={Sprout}
        title="Add a fertilizer first"
        message="Sward needs its nitrogen % to work out each feeding."
        action={{
          label: 'Add a fertilizer',
          onPress: () =>
            navigation.navigate('ProductForm', { productId: createId(), kind: 'fertilizer' }),
        }}
      />
    )
  }

  return (
    <PlannerForm
      batchId={batchId}
      baseline={baseline}
      target={{ remainingLbPer1k, range }}
      initialProductId={product.id}
    />
  )
}
