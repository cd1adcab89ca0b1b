import { useState, type ReactNode } from 'react'
import { FormProvider } from 'react-hook-form'

import { DeletedRecordScreen } from '@/components/DeletedRecordScreen'
import { FormScreen } from '@/components/form/FormScreen'
import { NoteField } from '@/components/form/TextField'
import { useDeleteAction } from '@/components/form/useDeleteAction'
import type { SaveResult } from '@/components/form/useFormSave'
import { Card } from '@/components/ui/Card'
import { createPlanInput, toPlanInput } from '@/domain/planInput'
import type { PlanValues } from '@/domain/planValidation'
import type { ApplicationPrefill } from '@/domain/prefill'
import type { PlannedApplication } from '@/domain/records'
import { useAppStore, useNewRecordId } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useInitialRecord } from '@/hooks/useInitialRecord'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'
import { savePlans } from '@/store/planActions'

import { PlanFields } from './PlanFields'
import { PinnedAmount, PlanPreview } from './PlanPreview'
import { ScheduleFields } from './ScheduleFields'
import { useCalendarActions } from './useCalendarActions'
import { usePlanForm } from './usePlanForm'
import type { ScreenProps } from '../navigation/routes'

type PlanEditorProps =
  | { original: PlannedApplication; prefill?: undefined }
  | { original?: undefined; prefill: ApplicationPrefill }

function PlanEditor({ original, prefill }: PlanEditorProps): ReactNode {
  const store = useAppStore()
  const formatter = useFormatter()
  const property = useSelectedProperty()
  const deleteAction = useDeleteAction(original, 'Plan')
  const { addToCalendar } = useCalendarActions()
  const newId = useNewRecordId()
  const [initialInput] = useState(() => {
    const { database, today } = store.getState()
    const context = { property, today, formatter }
    if (original) return toPlanInput(database, original, context)
    return createPlanInput(database, prefill, context)
  })
  const form = usePlanForm(initialInput)
  const target = { id: original?.id ?? newId, property, original }

  async function saveValues(values: PlanValues): Promise<SaveResult> {
    const planIds = await savePlans(store, values, target)
    // The form closes first: the plan is saved whatever the calendar answers.
    const isReminderTurnedOn = values.reminder && !original?.reminder
    if (isReminderTurnedOn && original?.status !== 'skipped') void addToCalendar(planIds)
    return { message: planIds.length === 1 ? 'Plan saved' : `${planIds.length} plans saved` }
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={original ? 'Edit plan' : 'New plan'}
        subtitle={property.name}
        form={form}
        saveLabel="Save plan"
        onSave={saveValues}
        deleteAction={deleteAction}
        pinnedContent={<PinnedAmount form={form} target={target} />}
      >
        <PlanFields form={form} target={target} />
        <PlanPreview form={form} target={target} />
        <ScheduleFields form={form} target={target} />
        <Card>
          <NoteField control={form.control} name="note" />
        </Card>
      </FormScreen>
    </FormProvider>
  )
}

export function PlanFormScreen({ route: { params } }: ScreenProps<'PlanForm'>): ReactNode {
  const original = useInitialRecord('plan', 'planId' in params ? params.planId : undefined)
  if ('prefill' in params) return <PlanEditor prefill={params.prefill} />
  if (!original) return <DeletedRecordScreen title="Edit plan" recordLabel="plan" />
  return <PlanEditor original={original} />
}
