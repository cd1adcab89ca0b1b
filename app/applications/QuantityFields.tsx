import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { DecimalField } from '@/components/form/DecimalField'
import { toUnitOptions, UnitButton } from '@/components/form/UnitButton'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import {
  getQuantityMeasure,
  listAvailableUnits,
  readUsage,
  toQuantityInput,
} from '@/domain/applicationUsage'
import { QUANTITY_MODES, type QuantityMode } from '@/domain/records'
import { useFormatter } from '@/hooks/useFormatter'

import { updateFields, type FormPartProps } from './useApplicationForm'
import { useIsNitrogenSource } from './useLiveValues'

const MODE_LABELS: Record<QuantityMode, string> = {
  amount: 'Amount',
  productRate: 'Product rate',
  targetN: 'Target N',
}

function QuantityUnitButton({ form }: Pick<FormPartProps, 'form'>): ReactNode {
  const formatter = useFormatter()
  const [unit, productUnit, analysis] = useWatch({
    control: form.control,
    name: ['unit', 'productUnit', 'analysis'],
  })
  // The current unit stays listed after the density that allowed it is cleared.
  const units = new Set([...listAvailableUnits({ productUnit, analysis }, formatter), unit])
  return (
    <UnitButton
      title="Unit"
      options={toUnitOptions([...units])}
      value={unit}
      onChange={(nextUnit) => updateFields(form, { unit: nextUnit })}
    />
  )
}

export function QuantityFields({ form }: Pick<FormPartProps, 'form'>): ReactNode {
  const formatter = useFormatter()
  const quantityMode = useWatch({ control: form.control, name: 'quantityMode' })
  const hasTargetN = useIsNitrogenSource(form) || quantityMode === 'targetN'
  const modes = QUANTITY_MODES.filter((mode) => hasTargetN || mode !== 'targetN')
  const { productRate, nitrogenRate } = formatter.measures
  const fieldLabels: Record<QuantityMode, string> = {
    amount: 'Amount used',
    productRate: `Rate per ${productRate.label}`,
    targetN: 'Target nitrogen',
  }

  function selectMode(nextMode: QuantityMode): void {
    if (nextMode === quantityMode) return
    const quantity = toQuantityInput(readUsage(form.getValues(), formatter), nextMode)
    updateFields(form, { quantityMode: nextMode, quantity })
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Enter the quantity as"
        options={modes.map((value) => ({ value, label: MODE_LABELS[value] }))}
        value={quantityMode}
        onChange={selectMode}
      />
      <DecimalField
        control={form.control}
        name="quantity"
        label={fieldLabels[quantityMode]}
        measure={getQuantityMeasure(quantityMode, formatter)}
        isLarge
        suffix={
          quantityMode === 'targetN' ? nitrogenRate.shortLabel : <QuantityUnitButton form={form} />
        }
      />
    </>
  )
}
