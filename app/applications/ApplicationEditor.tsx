import type { ReactNode } from 'react'

import { FormScreen } from '@/components/form/FormScreen'
import { SegmentedField } from '@/components/form/SegmentedField'
import { Card } from '@/components/ui/Card'
import type { ApplicationTarget } from '@/domain/applicationDraft'
import type { ApplicationInput } from '@/domain/applicationInput'
import { KIND_LABELS } from '@/domain/labels'
import { APPLICATION_TYPES } from '@/domain/records'
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo'

import { DateAreaFields } from './DateAreaFields'
import { DetailFields } from './DetailFields'
import { PinnedPreview } from './PinnedPreview'
import { PreviewSection } from './PreviewSection'
import { ProductFields } from './ProductFields'
import { QuantityFields } from './QuantityFields'
import { QuantitySummary } from './QuantitySummary'
import { useApplicationForm } from './useApplicationForm'
import { useSaveApplication } from './useSaveApplication'

const TYPE_OPTIONS = APPLICATION_TYPES.map((value) => ({ value, label: KIND_LABELS[value] }))

interface ApplicationEditorProps {
  target: ApplicationTarget
  initialInput: ApplicationInput
}

/** Watches no field, so a keystroke re-renders only the parts that show its value. */
export function ApplicationEditor({ target, initialInput }: ApplicationEditorProps): ReactNode {
  const form = useApplicationForm(initialInput)
  const partProps = { form, target }
  const saveValues = useSaveApplication(partProps)
  const deleteWithUndo = useDeleteWithUndo()
  const { property, original } = target

  return (
    <FormScreen
      title={original ? 'Edit application' : 'Log application'}
      subtitle={property.name}
      form={form}
      saveLabel="Save application"
      onSave={saveValues}
      deleteAction={
        original && {
          label: 'Delete application',
          onDelete: () => deleteWithUndo(original, 'Application deleted'),
        }
      }
      pinnedContent={<PinnedPreview {...partProps} />}
    >
      <SegmentedField
        control={form.control}
        name="type"
        accessibilityLabel="Type"
        options={TYPE_OPTIONS}
      />
      <Card>
        <ProductFields {...partProps} />
        <DateAreaFields form={form} />
        <QuantityFields form={form} />
        <QuantitySummary {...partProps} />
      </Card>
      <PreviewSection {...partProps} />
      <DetailFields {...partProps} />
    </FormScreen>
  )
}
