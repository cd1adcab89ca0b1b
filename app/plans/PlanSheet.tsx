import CalendarMinus from 'lucide-react-native/icons/calendar-minus'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import Pencil from 'lucide-react-native/icons/pencil'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { Grid } from '@/components/ui/Grid'
import { CategoryTile } from '@/components/ui/IconTile'
import { Sheet } from '@/components/ui/Sheet'
import { formatWeekdayDate } from '@/domain/dateFormat'
import { joinDetails } from '@/domain/labels'
import { findRecord } from '@/domain/queries'
import type { PlannedApplication } from '@/domain/records'
import { useDatabase, useToday } from '@/hooks/useAppStore'

import { PlanFacts } from './PlanFacts'
import { PlanWarningRows } from './PlanWarningRows'
import { useCalendarActions } from './useCalendarActions'
import { useHasCalendarEvent } from './useCalendarStore'
import { usePlanActions } from './usePlanActions'
import { usePlanDetails, usePlanWarnings } from './usePlanDetails'

function LivePlanSheet({
  plan,
  onClose,
}: {
  plan: PlannedApplication
  onClose(): void
}): ReactNode {
  const today = useToday()
  const { name, status, timingText } = usePlanDetails(plan)
  const warnings = usePlanWarnings().get(plan.id)
  const actions = usePlanActions(plan)
  const { addToCalendar, removeFromCalendar } = useCalendarActions()
  const hasEvent = useHasCalendarEvent(plan.id)
  const isPlanned = status === 'planned'

  function createHandler(action: () => void): () => void {
    return () => {
      onClose()
      action()
    }
  }

  const mainAction = {
    planned: { label: 'Mark done', onPress: createHandler(actions.markDone) },
    skipped: { label: 'Reopen plan', onPress: createHandler(actions.reopenPlan) },
    done: { label: 'See the entry', onPress: createHandler(actions.openApplication) },
  }[status]
  const calendarAction = hasEvent
    ? {
        label: 'Remove from Calendar',
        icon: CalendarMinus,
        onPress: createHandler(() => removeFromCalendar(plan.id)),
      }
    : {
        label: 'Add to Calendar',
        icon: CalendarPlus,
        onPress: createHandler(() => addToCalendar([plan.id])),
      }

  return (
    <Sheet
      title={name}
      subtitle={joinDetails(formatWeekdayDate(plan.date, today), timingText ?? status)}
      leading={<CategoryTile category={plan.type} size={44} />}
      onClose={onClose}
    >
      <PlanFacts plan={plan} />
      <PlanWarningRows warnings={warnings} />
      <Button {...mainAction} />
      {isPlanned && <Button size="small" variant="secondary" {...calendarAction} />}
      <Grid minColumnWidth={92}>
        {status !== 'done' && (
          <Button
            size="small"
            variant="secondary"
            icon={Pencil}
            label="Edit"
            onPress={createHandler(actions.editPlan)}
          />
        )}
        {isPlanned && (
          <Button
            size="small"
            variant="secondary"
            icon={SkipForward}
            label="Skip"
            onPress={createHandler(actions.skipPlan)}
          />
        )}
        <Button
          size="small"
          variant="danger"
          icon={Trash}
          label={status === 'done' ? 'Delete plan, keep the entry' : 'Delete'}
          onPress={createHandler(actions.deletePlan)}
        />
      </Grid>
    </Sheet>
  )
}

/** A plan's figures and actions. It closes when another device deletes the plan. */
export function PlanSheet({ planId, onClose }: { planId: string; onClose(): void }): ReactNode {
  const plan = findRecord(useDatabase(), 'plan', planId)
  return plan && <LivePlanSheet plan={plan} onClose={onClose} />
}
