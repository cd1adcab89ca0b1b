import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { DecimalField } from '../form/DecimalField'
import { toUnitOptions, UnitButton } from '../form/UnitButton'
import { SegmentedControl } from '../ui/SegmentedControl'
import {
  getQuantityMeasure,
  listAvailableUnits,
  readUsage,
  toQuantityInput,
} from '@/domain/applicationUsage'
import { isBlank } from '@/domain/fieldSchemas'
import { QUANTITY_MODES, type QuantityMode } from '@/domain/records'
import { useFormatter } from '@/hooks/useFormatter'

import { useApplicationFields } from './useApplicationFields'
import { useIsNitrogenSource } from './useIsNitrogenSource'

const MODE_LABELS: Record<QuantityMode, string> = {
  amount: 'Amount',
  productRate: 'Product rate',
  targetN: 'Target N',
}

function QuantityUnitButton(): ReactNode {
  const { control, updateFields } = useApplicationFields()
  const formatter = useFormatter()
  const [unit, productUnit, analysis] = useWatch({
    control,
    name: ['unit', 'productUnit', 'analysis'],
  })
  // The current unit stays listed after the density that allowed it is cleared.
  const units = new Set([...listAvailableUnits({ productUnit, analysis }, formatter), unit])
  return (
    <UnitButton
      title="Unit"
      options={toUnitOptions([...units])}
      value={unit}
      onChange={(nextUnit) => updateFields({ unit: nextUnit })}
    />
  )
}

export function QuantityFields({ amountLabel }: { amountLabel: string }): ReactNode {
  const { control, getValues, updateFields } = useApplicationFields()
  const formatter = useFormatter()
  const quantityMode = useWatch({ control, name: 'quantityMode' })
  const isNitrogenSource = useIsNitrogenSource()
  const hasTargetN = isNitrogenSource || quantityMode === 'targetN'
  const modes = QUANTITY_MODES.filter((mode) => hasTargetN || mode !== 'targetN')
  const { productRate, nitrogenRate } = formatter.measures
  const fieldLabels: Record<QuantityMode, string> = {
    amount: amountLabel,
    productRate: `Rate per ${productRate.label}`,
    targetN: 'Target nitrogen',
  }

  const replaceBlankTargetN = useEffectEvent(() => {
    if (quantityMode === 'targetN' && isBlank(getValues('quantity')))
      updateFields({ quantityMode: 'productRate' })
  })
  useEffect(() => {
    if (!isNitrogenSource) replaceBlankTargetN()
  }, [isNitrogenSource])

  function selectMode(nextMode: QuantityMode): void {
    if (nextMode === quantityMode) return
    const quantity = toQuantityInput(readUsage(getValues(), formatter), nextMode)
    updateFields({ quantityMode: nextMode, quantity })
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
        control={control}
        name="quantity"
        label={fieldLabels[quantityMode]}
        measure={getQuantityMeasure(quantityMode, formatter)}
        isLarge
        suffix={quantityMode === 'targetN' ? nitrogenRate.shortLabel : <QuantityUnitButton />}
      />
    </>
  )
}
