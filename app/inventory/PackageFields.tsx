import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { DecimalField } from '@/components/form/DecimalField'
import { toUnitOptions, UnitButton } from '@/components/form/UnitButton'
import { Card } from '@/components/ui/Card'
import { Grid } from '@/components/ui/Grid'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { readDecimal } from '@/domain/fieldSchemas'
import { listUnitsForForm } from '@/domain/products'
import { convertAmount, getConvertibleUnits, getUnitLabel, type Unit } from '@/domain/units'
import { useFormatter } from '@/hooks/useFormatter'

import type { ProductFormHandle } from './useProductForm'

interface PackageFieldsProps {
  form: ProductFormHandle
  /** When true, only the units of the current dimension are offered. */
  isDimensionFixed: boolean
  /** Shown under the package size and cost. */
  children: ReactNode
}

/** A new unit converts a stored package size and relabels a typed one. */
export function PackageFields({ form, isDimensionFixed, children }: PackageFieldsProps): ReactNode {
  const { control } = form
  const formatter = useFormatter()
  const [productForm, unit, sizeInput, costInput] = useWatch({
    control,
    name: ['form', 'unit', 'packageSize', 'packageCost'],
  })
  const units = isDimensionFixed ? getConvertibleUnits(unit) : listUnitsForForm(productForm)
  const packageSize = readDecimal(sizeInput, formatter)
  const packageCost = readDecimal(costInput, formatter)

  function changeUnit(nextUnit: Unit): void {
    form.setValue('unit', nextUnit, { shouldDirty: true })
    if (typeof sizeInput !== 'number') return
    const convertedSize = convertAmount({ amount: sizeInput, fromUnit: unit, toUnit: nextUnit })
    form.setValue('packageSize', convertedSize ?? sizeInput, { shouldDirty: true })
  }

  return (
    <>
      <SectionHeader
        title="Package"
        detail={
          packageSize && packageCost !== null
            ? formatter.formatUnitCost(packageCost / packageSize, unit)
            : undefined
        }
      />
      <Card>
        <Grid minColumnWidth={180}>
          <DecimalField
            control={control}
            name="packageSize"
            label="Package size"
            placeholder="Optional"
            suffix={
              <UnitButton
                title="Unit"
                options={toUnitOptions(units)}
                value={unit}
                onChange={changeUnit}
              />
            }
          />
          <DecimalField
            control={control}
            name="packageCost"
            label="Package cost"
            placeholder="Optional"
            suffix={formatter.currencyCode}
          />
        </Grid>
        {children}
      </Card>
    </>
  )
}

export function OpeningStockField({ form: { control } }: { form: ProductFormHandle }): ReactNode {
  const formatter = useFormatter()
  const [unit, sizeInput] = useWatch({ control, name: ['unit', 'packageSize'] })
  return (
    <DecimalField
      control={control}
      name="openingQuantity"
      label="On hand now"
      placeholder={formatter.formatNumber(readDecimal(sizeInput, formatter) ?? 0)}
      suffix={getUnitLabel(unit)}
      hint="One full package, unless you enter another amount. 0 is fine."
    />
  )
}
