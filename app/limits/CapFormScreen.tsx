import type { ReactNode } from 'react'

import { FormScreen } from '@/components/form/FormScreen'
import { useDeleteAction } from '@/components/form/useDeleteAction'
import type { SaveResult } from '@/components/form/useFormSave'
import type { CapValues } from '@/domain/capInput'
import { formatCapLimit } from '@/domain/capText'
import { findRecord } from '@/domain/queries'
import { getCapId } from '@/domain/recordIds'
import { useAppStore, useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useInitialRecord } from '@/hooks/useInitialRecord'
import { useRequestConfirmation } from '@/hooks/useOverlay'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'
import { saveRecords } from '@/store/writeRecords'

import { CapFields } from './CapFields'
import { CapPreview } from './CapPreview'
import { useCapForm } from './useCapForm'
import type { ScreenProps } from '../navigation/routes'

export function CapFormScreen({ route }: ScreenProps<'CapForm'>): ReactNode {
  const store = useAppStore()
  const database = useDatabase()
  const formatter = useFormatter()
  const property = useSelectedProperty()
  const requestConfirmation = useRequestConfirmation()
  const cap = useInitialRecord('cap', route.params?.capId)
  const deleteAction = useDeleteAction(cap, 'Cap')
  const form = useCapForm(cap)

  async function saveCap({ product, ...terms }: CapValues): Promise<SaveResult> {
    const id = getCapId(property.id, product.id)
    const replacedCap = id === cap?.id ? undefined : findRecord(database, 'cap', id)
    if (replacedCap) {
      const choice = await requestConfirmation({
        title: 'Replace the cap?',
        message: `${product.name} already has a cap of ${formatCapLimit(replacedCap, formatter)} on this lawn. The new one is ${formatCapLimit(terms, formatter)}.`,
        confirmLabel: 'Replace cap',
        cancelLabel: 'Keep editing',
      })
      if (choice !== 'confirmed') return null
    }
    await saveRecords(store, [
      { ...terms, recordType: 'cap', id, propertyId: property.id, productId: product.id },
    ])
    return { message: 'Cap saved' }
  }

  return (
    <FormScreen
      title={cap ? 'Edit cap' : 'New cap'}
      subtitle={findRecord(database, 'product', cap?.productId)?.name ?? property.name}
      form={form}
      saveLabel="Save cap"
      onSave={saveCap}
      deleteAction={deleteAction}
    >
      <CapFields form={form} isProductEditable={!cap} />
      <CapPreview control={form.control} />
    </FormScreen>
  )
}
