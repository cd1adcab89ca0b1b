import type { ReactNode } from 'react'
import { FormProvider } from 'react-hook-form'

import { DateAreaFields } from '@/components/applicationFields/DateAreaFields'
import { ProductFields } from '@/components/applicationFields/ProductFields'
import { QuantityFields } from '@/components/applicationFields/QuantityFields'
import { TypeField } from '@/components/applicationFields/TypeField'
import { FormScreen } from '@/components/form/FormScreen'
import { useDeleteAction } from '@/components/form/useDeleteAction'
import { Card } from '@/components/ui/Card'
import { getPropertyAreaSqFt, type ApplicationTarget } from '@/domain/applicationDraft'
import type { ApplicationInput } from '@/domain/applicationInput'

import { DetailFields } from './DetailFields'
import { PinnedPreview } from './PinnedPreview'
import { PreviewSection } from './PreviewSection'
import { QuantitySummary } from './QuantitySummary'
import { useApplicationForm } from './useApplicationForm'
import { useSaveApplication } from './useSaveApplication'

interface ApplicationEditorProps {
  target: ApplicationTarget
  initialInput: ApplicationInput
}

/** Watches no field, so a keystroke re-renders only the parts that show its value. */
export function ApplicationEditor({ target, initialInput }: ApplicationEditorProps): ReactNode {
  const form = useApplicationForm(initialInput)
  const partProps = { form, target }
  const saveValues = useSaveApplication(partProps)
  const { property, original } = target
  const deleteAction = useDeleteAction(original, 'Application')

  return (
    <FormProvider {...form}>
      <FormScreen
        title={original ? 'Edit application' : 'Log application'}
        subtitle={property.name}
        form={form}
        saveLabel="Save application"
        onSave={saveValues}
        deleteAction={deleteAction}
        pinnedContent={<PinnedPreview {...partProps} />}
      >
        <TypeField />
        <Card>
          <ProductFields original={original} />
          <DateAreaFields areaLabel="Area treated" propertyAreaSqFt={getPropertyAreaSqFt(target)} />
          <QuantityFields amountLabel="Amount used" />
          <QuantitySummary {...partProps} />
        </Card>
        <PreviewSection {...partProps} />
        <DetailFields {...partProps} />
      </FormScreen>
    </FormProvider>
  )
}
