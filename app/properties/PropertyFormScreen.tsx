import type { ReactNode } from 'react'

import { FormScreen } from '@/components/form/FormScreen'
import type { SaveResult } from '@/components/form/useFormSave'
import { formatCount } from '@/domain/labels'
import { getPropertyRecords } from '@/domain/queries'
import type { Property } from '@/domain/records'
import { useAppStore, useNewRecordId } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useInitialRecord } from '@/hooks/useInitialRecord'
import { useRequestConfirmation, useShowToast } from '@/hooks/useOverlay'
import { useRunWrite } from '@/hooks/useRunWrite'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'
import {
  addProperty,
  deleteProperty,
  listAreaMismatches,
  saveProperty,
} from '@/store/propertyActions'

import { PropertyFields } from './PropertyFields'
import { usePropertyForm, type PropertyValues } from './usePropertyForm'
import type { ScreenProps } from '../navigation/routes'

function NewPropertyForm(): ReactNode {
  const store = useAppStore()
  const id = useNewRecordId()
  const form = usePropertyForm({ seasonStartMonth: useSelectedProperty().seasonStartMonth })

  async function saveValues(values: PropertyValues): Promise<SaveResult> {
    await addProperty(store, { ...values, recordType: 'property', id })
    return { message: 'Lawn added' }
  }

  return (
    <FormScreen title="New lawn" form={form} saveLabel="Add lawn" onSave={saveValues}>
      <PropertyFields control={form.control} />
    </FormScreen>
  )
}

function EditPropertyForm({ property }: { property: Property }): ReactNode {
  const store = useAppStore()
  const formatter = useFormatter()
  const requestConfirmation = useRequestConfirmation()
  const runWrite = useRunWrite()
  const showToast = useShowToast()
  const form = usePropertyForm(property)

  async function saveValues(values: PropertyValues): Promise<SaveResult> {
    const { database, today } = store.getState()
    const draft = { ...property, ...values }
    const mismatchCount =
      values.areaSqFt === property.areaSqFt ? 0 : listAreaMismatches(database, draft, today).length
    const choice =
      mismatchCount > 0 &&
      (await requestConfirmation({
        title: 'Correct this season’s entries?',
        message: `${formatCount(mismatchCount, 'application')} this season used the old area. If the lawn was ${formatter.formatMeasure(values.areaSqFt, 'area')} all along, Sward can work out the rates again. Earlier seasons stay as they are.`,
        confirmLabel: 'Correct the entries',
        cancelLabel: 'Keep them as they are',
      }))
    if (choice === 'dismissed') return null
    await saveProperty(store, draft, { shouldCorrectEntries: choice === 'confirmed' })
    return { message: 'Lawn saved' }
  }

  async function confirmAndDelete(): Promise<boolean> {
    const recordCount = getPropertyRecords(store.getState().database, property.id).length
    const choice = await requestConfirmation({
      title: `Delete ${property.name}?`,
      message:
        recordCount === 0
          ? 'It has no records yet.'
          : `${formatCount(recordCount, 'record')} will be deleted with it, and this can’t be undone. Product it used isn’t returned to your stock.`,
      confirmLabel: 'Delete lawn',
      cancelLabel: 'Keep lawn',
      isDestructive: true,
    })
    const isDeleted = choice === 'confirmed' && (await runWrite(deleteProperty(store, property)))
    if (isDeleted) showToast({ message: 'Lawn deleted' })
    return isDeleted
  }

  return (
    <FormScreen
      title="Edit lawn"
      form={form}
      saveLabel="Save lawn"
      onSave={saveValues}
      deleteAction={{ label: 'Delete lawn', onDelete: confirmAndDelete }}
    >
      <PropertyFields control={form.control} />
    </FormScreen>
  )
}

export function PropertyFormScreen({ route }: ScreenProps<'PropertyForm'>): ReactNode {
  const property = useInitialRecord('property', route.params?.propertyId)
  return property ? <EditPropertyForm property={property} /> : <NewPropertyForm />
}
