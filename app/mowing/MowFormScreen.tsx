import { useState, type ReactNode } from 'react'

import { DeletedRecordScreen } from '@/components/DeletedRecordScreen'
import { DateField } from '@/components/form/DateField'
import { FormScreen } from '@/components/form/FormScreen'
import { SegmentedField } from '@/components/form/SegmentedField'
import { NoteField } from '@/components/form/TextField'
import { useDeleteAction } from '@/components/form/useDeleteAction'
import type { SaveResult } from '@/components/form/useFormSave'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { CLIPPINGS_LABELS } from '@/domain/labels'
import { findLastMow } from '@/domain/queries'
import { CLIPPINGS, type MowEntry } from '@/domain/records'
import { useAppStore, useNewRecordId } from '@/hooks/useAppStore'
import { useInitialRecord } from '@/hooks/useInitialRecord'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'
import { saveRecords } from '@/store/writeRecords'

import { HeightCard } from './HeightCard'
import { useMowForm, type MowValues } from './useMowForm'
import type { ScreenProps } from '../navigation/routes'

const CLIPPINGS_OPTIONS = CLIPPINGS.map((value) => ({ value, label: CLIPPINGS_LABELS[value] }))

/** `mow` is the stored version when the form edits one. */
function MowEditor({ mow }: { mow?: MowEntry }): ReactNode {
  const store = useAppStore()
  const property = useSelectedProperty()
  const deleteAction = useDeleteAction(mow, 'Mow')
  const newId = useNewRecordId()
  const [previousMow] = useState(() => {
    const { database, today } = store.getState()
    return mow ? undefined : findLastMow(database, property.id, today)
  })
  const form = useMowForm(mow, previousMow)

  async function saveMow(values: MowValues): Promise<SaveResult> {
    await saveRecords(store, [
      { recordType: 'mow', id: newId, propertyId: property.id, ...mow, ...values },
    ])
    return { message: 'Mow saved' }
  }

  return (
    <FormScreen
      title={mow ? 'Edit mow' : 'Log mow'}
      subtitle={property.name}
      form={form}
      saveLabel="Save mow"
      onSave={saveMow}
      deleteAction={deleteAction}
    >
      <HeightCard control={form.control} previousMow={previousMow} />
      <Card>
        <Text aria-hidden variant="rowTitle">
          Clippings
        </Text>
        <SegmentedField
          control={form.control}
          name="clippings"
          accessibilityLabel="Clippings"
          options={CLIPPINGS_OPTIONS}
        />
        <DateField control={form.control} name="date" />
        <NoteField control={form.control} name="note" />
      </Card>
    </FormScreen>
  )
}

export function MowFormScreen({ route: { params } }: ScreenProps<'MowForm'>): ReactNode {
  const mow = useInitialRecord('mow', params?.mowId)
  if (params?.mowId && !mow) return <DeletedRecordScreen title="Edit mow" recordLabel="entry" />
  return <MowEditor mow={mow} />
}
