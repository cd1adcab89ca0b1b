import type { ReactNode } from 'react'
import { useController, useWatch } from 'react-hook-form'

import { DateField } from '@/components/form/DateField'
import { DecimalField, NumberInput } from '@/components/form/DecimalField'
import { toUnitOptions, UnitButton } from '@/components/form/UnitButton'
import { Card } from '@/components/ui/Card'
import { Grid } from '@/components/ui/Grid'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import type { Product } from '@/domain/records'
import {
  convertRestockQuantity,
  resolveRestockCost,
  type RestockInput,
} from '@/domain/restockInput'
import { getConvertibleUnits } from '@/domain/units'
import { useFormatter } from '@/hooks/useFormatter'

import type { RestockFormHandle } from './useRestockForm'

const MODE_OPTIONS: { value: RestockInput['mode']; label: string }[] = [
  { value: 'packages', label: 'By package' },
  { value: 'quantity', label: 'By quantity' },
]

interface RestockFieldsProps {
  form: RestockFormHandle
  product: Product
}

/** Offers only the product's own dimension, so a later change of density cannot alter the stock. */
function QuantityFields({ form, product }: RestockFieldsProps): ReactNode {
  const { control } = form
  const formatter = useFormatter()
  const { field: modeField } = useController({ control, name: 'mode' })
  const { field: unitField } = useController({ control, name: 'unit' })
  const { packageSize } = product

  function changeMode(mode: RestockInput['mode']): void {
    if (mode === modeField.value) return
    form.setValue('quantity', convertRestockQuantity(form.getValues(), product, formatter))
    unitField.onChange(product.unit)
    modeField.onChange(mode)
  }

  const modeProps =
    modeField.value === 'packages' && packageSize !== null
      ? { label: 'Packages', suffix: `× ${formatter.formatAmount(packageSize, product.unit)}` }
      : {
          label: 'Quantity',
          suffix: (
            <UnitButton
              title="Unit"
              options={toUnitOptions(getConvertibleUnits(product.unit))}
              value={unitField.value}
              onChange={unitField.onChange}
            />
          ),
        }

  return (
    <>
      {packageSize !== null && (
        <SegmentedControl
          accessibilityLabel="Enter the restock"
          options={MODE_OPTIONS}
          value={modeField.value}
          onChange={changeMode}
        />
      )}
      <DecimalField control={control} name="quantity" isLarge {...modeProps} />
    </>
  )
}

function TotalCostField({ form: { control }, product }: RestockFieldsProps): ReactNode {
  const formatter = useFormatter()
  const [mode, quantity, unit, totalCost] = useWatch({
    control,
    name: ['mode', 'quantity', 'unit', 'totalCost'],
  })
  const {
    field: { ref, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'totalCost' })
  return (
    <NumberInput
      ref={ref}
      label="Total cost"
      placeholder="Optional"
      suffix={formatter.currencyCode}
      value={resolveRestockCost({ mode, quantity, unit, totalCost }, product, formatter)}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  )
}

export function RestockFields({ form, product }: RestockFieldsProps): ReactNode {
  return (
    <Card>
      <QuantityFields form={form} product={product} />
      <Grid>
        <TotalCostField form={form} product={product} />
        <DateField control={form.control} name="date" />
      </Grid>
    </Card>
  )
}
