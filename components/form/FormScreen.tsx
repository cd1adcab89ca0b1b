import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form'

import { SaveButton } from './SaveButton'
import type { DeleteAction } from './useDeleteAction'
import { useDiscardGuard } from './useDiscardGuard'
import { useFormSave, type SaveResult } from './useFormSave'
import { StackHeader } from '../ui/Headers'
import { IconButton } from '../ui/IconButton'
import { Screen } from '../ui/Screen'

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string
  subtitle?: string
  form: UseFormReturn<Values, unknown, Output>
  saveLabel: string
  /** Rejects when the write fails. The screen closes after a save. */
  onSave(values: Output): Promise<SaveResult>
  deleteAction?: DeleteAction
  /** A live result that stays above the save button and the keyboard. */
  pinnedContent?: ReactNode
  children: ReactNode
}

/** A pushed form with a pinned save button, failure handling and a guard against losing edits. */
export function FormScreen<Values extends FieldValues, Output>(
  props: FormScreenProps<Values, Output>,
): ReactNode {
  const { title, subtitle, form, saveLabel, onSave, deleteAction, pinnedContent, children } = props
  const { isDirty } = useFormState({ control: form.control })
  const closeForm = useDiscardGuard(isDirty)
  const { status, submitForm } = useFormSave({ form, onSave, onSaved: closeForm })

  const deleteButton = deleteAction && (
    <IconButton
      icon={Trash}
      color="danger"
      accessibilityLabel={deleteAction.label}
      onPress={async () => {
        if (await deleteAction.onDelete()) closeForm()
      }}
    />
  )

  return (
    <Screen
      header={<StackHeader title={title} subtitle={subtitle} actions={deleteButton} isForm />}
      footer={
        <>
          {pinnedContent}
          <SaveButton label={saveLabel} status={status} onPress={submitForm} />
        </>
      }
    >
      {children}
    </Screen>
  )
}
