import type { ReactNode } from 'react'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { SummaryBar } from '@/components/ui/SummaryBar'
import { SummaryCard, SummaryFigure } from '@/components/ui/SummaryCard'
import { Text } from '@/components/ui/Text'
import { calculateTotalForArea } from '@/domain/calculator'
import type { Formatter } from '@/domain/formatter'
import { joinDetails } from '@/domain/labels'
import { previewPlanWarnings } from '@/domain/planDraft'
import { estimatePlan, type PlanEstimate } from '@/domain/plans'
import type { PlanQuantity } from '@/domain/planValidation'
import { getUnitLabel } from '@/domain/units'
import { useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

import { PlanWarningRows } from './PlanWarningRows'
import { usePlanQuantity, type PlanFormPartProps } from './usePlanForm'

type Preview = PlanEstimate & { quantity: PlanQuantity }

function usePreview({ form, target }: PlanFormPartProps): Preview | null {
  const database = useDatabase()
  const quantity = usePlanQuantity(form)
  if (!quantity) return null
  // The form's copy of the product includes a density that is not saved yet.
  return { ...estimatePlan(database, { ...quantity, productId: null }, target.property), quantity }
}

function describePreview(preview: Preview | null, formatter: Formatter): string {
  if (!preview) return 'Choose a product and enter a rate.'
  const { amount, unit, areaSqFt, addedLbPer1k, quantity } = preview
  if (amount === null) return 'Add the density to see how much.'

  const { occurrenceCount, carrierGalPer1k } = quantity
  const waterGal = calculateTotalForArea(carrierGalPer1k ?? 0, areaSqFt)
  return joinDetails(
    waterGal > 0
      ? `In ${formatter.formatMeasure(waterGal, 'water')} of water`
      : `For ${formatter.formatMeasure(areaSqFt, 'area')}`,
    !!addedLbPer1k &&
      `adds ${formatter.formatNitrogen(addedLbPer1k)} ${formatter.measures.nitrogenRate.shortLabel}`,
    occurrenceCount > 1 &&
      `${formatter.formatAmount(amount * occurrenceCount, unit)} for all ${occurrenceCount}`,
  )
}

/** The amount needed, and the notes on stock and caps. */
export function PlanPreview(props: PlanFormPartProps): ReactNode {
  const database = useDatabase()
  const formatter = useFormatter()
  const preview = usePreview(props)
  return (
    <>
      <SummaryCard title="You’ll need">
        {!!preview?.amount && (
          <SummaryFigure
            value={formatter.formatNumber(preview.amount)}
            unit={`${getUnitLabel(preview.unit)}${preview.quantity.occurrenceCount > 1 ? ' each time' : ''}`}
          />
        )}
        <Text variant={preview?.amount ? 'caption' : 'body'} color="onBrandSecondary">
          {describePreview(preview, formatter)}
        </Text>
      </SummaryCard>
      {preview && (
        <PlanWarningRows warnings={previewPlanWarnings(database, preview.quantity, props.target)} />
      )}
    </>
  )
}

function CompactPreview(props: PlanFormPartProps): ReactNode {
  const formatter = useFormatter()
  const preview = usePreview(props)
  if (!preview?.amount) return null
  return (
    <SummaryBar>
      <Text variant="caption" color="onBrandSecondary">
        You’ll need
      </Text>
      <Text variant="control" color="onBrand" isTabular>
        {formatter.formatAmount(preview.amount, preview.unit)}
      </Text>
    </SummaryBar>
  )
}

/** Repeats the amount above the keyboard, which covers the card. */
export function PinnedAmount(props: PlanFormPartProps): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  return isKeyboardVisible && <CompactPreview {...props} />
}
