import { zodResolver } from '@hookform/resolvers/zod'
import { useState, type ReactNode } from 'react'
import { useForm, useWatch } from 'react-hook-form'

import { DateInput } from '@/components/form/DateField'
import { FormScreen } from '@/components/form/FormScreen'
import { ProductPicker } from '@/components/form/ProductPicker'
import type { SaveResult } from '@/components/form/useFormSave'
import { Card } from '@/components/ui/Card'
import { Grid } from '@/components/ui/Grid'
import { Text } from '@/components/ui/Text'
import { formatCount } from '@/domain/labels'
import { HIGH_NITROGEN_RATE_LB_PER_1K } from '@/domain/nitrogen'
import { isNitrogenFertilizer } from '@/domain/remainingNitrogen'
import {
  countRequiredApplications,
  MIN_INTERVAL_DAYS,
  suggestProposalDates,
} from '@/domain/seasonPlanner'
import {
  createPlannerSchema,
  type PlannerInput,
  type PlannerTarget,
  type PlannerValues,
} from '@/domain/seasonPlannerInput'
import { useAppStore, useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'
import { saveProposal } from '@/store/seasonPlannerActions'

import { ProposalReview } from './ProposalReview'
import { ProposalWarnings } from './ProposalWarnings'
import { RemainingNitrogenCard } from './RemainingNitrogenCard'
import type { PlannerBaseline } from './usePlannerBaseline'

export const PLANNER_TITLE = 'Plan the season'

interface PlannerFormProps {
  batchId: string
  baseline: PlannerBaseline
  target: PlannerTarget
  initialProductId: string
}

export function PlannerForm(props: PlannerFormProps): ReactNode {
  const { batchId, baseline, target, initialProductId } = props
  const store = useAppStore()
  const formatter = useFormatter()
  const property = useSelectedProperty()
  const applicationCount = countRequiredApplications(target.remainingLbPer1k)
  const [suggestedDates] = useState(() =>
    suggestProposalDates(applicationCount, target.range, baseline.existingDates),
  )

  const schema = createPlannerSchema(useDatabase(), target)
  const form = useForm<PlannerInput, unknown, PlannerValues>({
    resolver: zodResolver(schema),
    defaultValues: {
      productId: initialProductId,
      ...suggestedDates,
    },
  })
  // Every field is a picker, so its error can show at once instead of after a save.
  const input = useWatch({ control: form.control }) as PlannerInput
  const { data: proposal, error } = schema.safeParse(input)
  const errors = error?.flatten().fieldErrors

  function setField(name: keyof PlannerInput, value: string): void {
    form.setValue(name, value, { shouldDirty: true })
  }

  async function savePlans(values: PlannerValues): Promise<SaveResult> {
    await saveProposal(store, values, { batchId, propertyId: property.id })
    return { message: `${formatCount(values.dates.length, 'feeding')} planned` }
  }

  const maxRateText = `${formatter.formatNitrogen(HIGH_NITROGEN_RATE_LB_PER_1K)} ${formatter.measures.nitrogenRate.label}`
  return (
    <FormScreen
      title={PLANNER_TITLE}
      subtitle={property.name}
      form={form}
      saveLabel={`Save ${formatCount(applicationCount, 'plan')}`}
      onSave={savePlans}
    >
      <RemainingNitrogenCard baseline={baseline} remainingLbPer1k={target.remainingLbPer1k} />
      <Card>
        <ProductPicker
          label="Fertilizer"
          productId={input.productId}
          preferredKind="fertilizer"
          isProductListed={isNitrogenFertilizer}
          error={errors?.productId?.[0]}
          onChange={({ id }) => setField('productId', id)}
        />
        <Grid>
          <DateInput
            label={applicationCount === 1 ? 'Date' : 'First feeding'}
            value={input.firstDate}
            error={errors?.firstDate?.[0]}
            onChange={(date) => setField('firstDate', date)}
          />
          {applicationCount > 1 && (
            <DateInput
              label="Last feeding"
              value={input.lastDate}
              error={errors?.lastDate?.[0]}
              onChange={(date) => setField('lastDate', date)}
            />
          )}
        </Grid>
        <Text variant="caption" color="textSecondary">
          Feedings are at most {maxRateText}, and {MIN_INTERVAL_DAYS} or more days apart. Choose
          dates when your grass is growing.
        </Text>
      </Card>
      {proposal && (
        <>
          <ProposalWarnings proposal={proposal} existingDates={baseline.existingDates} />
          <ProposalReview proposal={proposal} />
        </>
      )}
    </FormScreen>
  )
}
