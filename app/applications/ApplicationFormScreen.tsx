import { useState, type ReactNode } from 'react'

import { DeletedRecordScreen } from '@/components/DeletedRecordScreen'
import { createPrefilledInput, toApplicationInput } from '@/domain/applicationInput'
import type { ApplicationPrefill } from '@/domain/prefill'
import { findRecord } from '@/domain/queries'
import { getDoneApplicationId } from '@/domain/recordIds'
import { useAppStore, useNewRecordId } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'

import { ApplicationEditor } from './ApplicationEditor'
import type { ScreenProps } from '../navigation/routes'

function NewApplicationForm({
  prefill,
  planId,
}: {
  prefill: ApplicationPrefill
  planId?: string
}): ReactNode {
  const store = useAppStore()
  const formatter = useFormatter()
  const property = useSelectedProperty()
  const newId = useNewRecordId()
  const [initialInput] = useState(() => {
    const { database, today } = store.getState()
    return createPrefilledInput(database, prefill, { property, today, formatter })
  })
  const id = planId === undefined ? newId : getDoneApplicationId(planId)
  return <ApplicationEditor target={{ id, property }} initialInput={initialInput} />
}

/** The application can belong to a property other than the selected one. */
function EditApplicationForm({ applicationId }: { applicationId: string }): ReactNode {
  const store = useAppStore()
  const formatter = useFormatter()
  const [editorProps] = useState(() => {
    const { database } = store.getState()
    const original = findRecord(database, 'application', applicationId)
    const property = findRecord(database, 'property', original?.propertyId)
    if (!original || !property) return null
    const initialInput = toApplicationInput(database, original, formatter)
    return { target: { id: original.id, property, original }, initialInput }
  })
  if (!editorProps) return <DeletedRecordScreen title="Edit application" recordLabel="entry" />
  return <ApplicationEditor {...editorProps} />
}

export function ApplicationFormScreen({
  route: { params },
}: ScreenProps<'ApplicationForm'>): ReactNode {
  return 'applicationId' in params ? (
    <EditApplicationForm applicationId={params.applicationId} />
  ) : (
    <NewApplicationForm {...params} />
  )
}
