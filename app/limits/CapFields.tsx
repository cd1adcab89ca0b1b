import { useState, type ReactNode } from 'react'
import { useController, useWatch } from 'react-hook-form'

import { DecimalField } from '@/components/form/DecimalField'
import { ProductPicker } from '@/components/form/ProductPicker'
import { SegmentedField } from '@/components/form/SegmentedField'
import { toUnitOptions, UnitButton } from '@/components/form/UnitButton'
import { Card } from '@/components/ui/Card'
import { getCapMeasure } from '@/domain/capText'
import { findRecord } from '@/domain/queries'
import type { Product } from '@/domain/records'
import { getConvertibleUnits, UNITS, type Unit } from '@/domain/units'
import { useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

import type { CapForm } from './useCapForm'

const BASIS_HINTS = {
  per1k: 'Each entry counts at its own rate, even a spot treatment. Use the figure on your label.',
  total: 'Adds up everything you use on this lawn in a season.',
}

interface CapFieldsProps {
  form: CapForm
  /** False for a saved cap, whose id derives from its product. */
  isProductEditable: boolean
}

export function CapFields({ form, isProductEditable }: CapFieldsProps): ReactNode {
  const { control, setValue, formState } = form
  const formatter = useFormatter()
  const { field: productField, fieldState } = useController({ control, name: 'productId' })
  const [unit, basis] = useWatch({ control, name: ['unit', 'basis'] })
  const [isUnitChosen, setIsUnitChosen] = useState(false)

  const product = findRecord(useDatabase(), 'product', productField.value)
  const productUnits = product ? getConvertibleUnits(product.unit) : UNITS
  const areaLabel = formatter.measures.productRate.label

  function setUnit(nextUnit: Unit): void {
    setValue('unit', nextUnit, { shouldDirty: true })
    if (formState.isSubmitted) void form.trigger()
  }

  function selectProduct({ id, unit: productUnit }: Product): void {
    productField.onChange(id)
    // Replacing a chosen unit would silently change what the amount means.
    setUnit(isUnitChosen ? unit : productUnit)
  }

  return (
    <Card>
      {(isProductEditable || !product) && (
        <ProductPicker
          productId={productField.value}
          preferredKind="herbicide"
          error={fieldState.error?.message}
          onChange={selectProduct}
        />
      )}
      <SegmentedField
        control={control}
        name="basis"
        accessibilityLabel="Cap basis"
        options={[
          { value: 'per1k', label: `Per ${areaLabel}` },
          { value: 'total', label: 'In total' },
        ]}
      />
      <DecimalField
        control={control}
        name="capAmount"
        label="Most per season"
        measure={getCapMeasure({ unit, basis }, formatter)}
        hint={BASIS_HINTS[basis]}
        isLarge
        suffix={
          <UnitButton
            title="Unit"
            options={toUnitOptions([...new Set([...productUnits, unit])])}
            value={unit}
            onChange={(nextUnit) => {
              setIsUnitChosen(true)
              setUnit(nextUnit)
            }}
          />
        }
      />
    </Card>
  )
}
