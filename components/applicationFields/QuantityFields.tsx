import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { convertQuantity, getQuantityMeasure, listAvailableUnits } from '@/domain/applicationUsage'
import type { QuantityMode } from '@/domain/records'
import { useFormatter } from '@/hooks/useFormatter'

import { useApplicationFields } from './useApplicationFields'
import { useQuantityMode } from './useQuantityMode'
import { DecimalField } from '../form/DecimalField'
import { toUnitOptions, UnitButton } from '../form/UnitButton'
import { SegmentedControl } from '../ui/SegmentedControl'

const MODE_LABELS: Record<QuantityMode, string> = {
  amount: 'Amount',
  productRate: 'Product rate',
  targetN: 'Target N',
}

function QuantityUnitButton(): ReactNode {
  const { control, getValues, updateFields } = useApplicationFields()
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
      onChange={(nextUnit) =>
        updateFields({
          unit: nextUnit,
          quantity: convertQuantity(getValues(), nextUnit, formatter),
        })
      }
    />
  )
}

export function QuantityFields({ amountLabel }: { amountLabel: string }): ReactNode {
  const { control } = useApplicationFields()
  const formatter = useFormatter()
  const { quantityMode, availableModes, selectMode } = useQuantityMode()
  const { productRate, nitrogenRate } = formatter.measures
  const fieldLabels: Record<QuantityMode, string> = {
    amount: amountLabel,
    productRate: `Rate per ${productRate.label}`,
    targetN: 'Target nitrogen',
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Enter the quantity as"
        options={availableModes.map((value) => ({ value, label: MODE_LABELS[value] }))}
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
