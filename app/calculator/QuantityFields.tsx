import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { DecimalField } from '@/components/form/DecimalField'
import { SelectField } from '@/components/form/SelectField'
import { toUnitOptions, UnitButton } from '@/components/form/UnitButton'
import { Grid } from '@/components/ui/Grid'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { getRateMeasure } from '@/domain/calculatorInput'
import { getRateInUnit } from '@/domain/calculatorProduct'
import { listUnitsForForm } from '@/domain/products'
import type { Product } from '@/domain/records'
import { getConvertibleUnits, type Unit } from '@/domain/units'
import { useFormatter } from '@/hooks/useFormatter'

import { updateFields, type CalculatorForm } from './useCalculatorForm'

const QUANTITY_MODE_OPTIONS = {
  granular: [
    { value: 'targetN', label: 'Target N' },
    { value: 'productRate', label: 'Product rate' },
  ],
  liquid: [
    { value: 'productRate', label: 'Label rate' },
    { value: 'targetN', label: 'Target N' },
  ],
} as const

const RATE_AREAS = ['small', 'large'] as const

interface QuantityFieldsProps {
  form: CalculatorForm
  product: Product | undefined
}

function RateFields({ form, product }: QuantityFieldsProps): ReactNode {
  const { control } = form
  const formatter = useFormatter()
  const [mode, unit, rate, rateArea] = useWatch({
    control,
    name: ['mode', 'unit', 'rate', 'rateArea'],
  })
  const isRatePrefilled = typeof rate === 'number'
  const units =
    product && mode === 'liquid'
      ? getConvertibleUnits(product.unit, product.densityLbPerGal)
      : listUnitsForForm(mode)

  function selectUnit(nextUnit: Unit): void {
    const rate = getRateInUnit(form.getValues(), nextUnit, product?.densityLbPerGal)
    updateFields(form, { rate, unit: nextUnit })
  }

  return (
    <Grid>
      <DecimalField
        control={control}
        name="rate"
        label="Rate"
        hint={isRatePrefilled ? 'As you last used it' : undefined}
        measure={getRateMeasure(rateArea, formatter)}
        suffix={
          <UnitButton
            title="Unit"
            options={toUnitOptions([...new Set([...units, unit])])}
            value={unit}
            onChange={selectUnit}
          />
        }
      />
      <SelectField
        control={control}
        name="rateArea"
        label="Per"
        options={RATE_AREAS.map((value) => ({
          value,
          label: getRateMeasure(value, formatter).label,
        }))}
      />
    </Grid>
  )
}

export function QuantityFields({ form, product }: QuantityFieldsProps): ReactNode {
  const { control } = form
  const { nitrogenRate } = useFormatter().measures
  const [mode, quantityMode] = useWatch({ control, name: ['mode', 'quantityMode'] })
  return (
    <>
      <SegmentedControl
        accessibilityLabel="Calculate from"
        options={QUANTITY_MODE_OPTIONS[mode]}
        value={quantityMode}
        onChange={(nextMode) => updateFields(form, { quantityMode: nextMode })}
      />
      {quantityMode === 'targetN' ? (
        <DecimalField
          control={control}
          name="targetN"
          label="Target nitrogen"
          measure={nitrogenRate}
          suffix={nitrogenRate.shortLabel}
        />
      ) : (
        <RateFields form={form} product={product} />
      )}
    </>
  )
}
