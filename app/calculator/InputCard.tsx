import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { AreaField } from '@/components/form/AreaField'
import { ProductPicker } from '@/components/form/ProductPicker'
import { Card } from '@/components/ui/Card'
import { Grid } from '@/components/ui/Grid'
import { isProductInMode } from '@/domain/calculatorProduct'
import { toDecimalInput } from '@/domain/fieldSchemas'
import { findRecord } from '@/domain/queries'
import type { Product } from '@/domain/records'
import { useDatabase } from '@/hooks/useAppStore'

import { FIELD_WIDTHS } from './fieldWidths'
import { DensityField, NitrogenPercentField } from './NitrogenFields'
import { QuantityFields } from './QuantityFields'
import { updateFields, type CalculatorForm } from './useCalculatorForm'

interface InputCardProps {
  form: CalculatorForm
  onSelectProduct(product: Product): void
}

export function InputCard({ form, onSelectProduct }: InputCardProps): ReactNode {
  const { control } = form
  const [mode, productId] = useWatch({ control, name: ['mode', 'productId'] })
  const product = findRecord(useDatabase(), 'product', productId)

  // Runs when a product is chosen, and when that product is edited in the inventory.
  const copyProductFigures = useEffectEvent(({ nPct, densityLbPerGal }: Product) =>
    updateFields(form, { nPct, densityLbPerGal: toDecimalInput(densityLbPerGal) }),
  )
  useEffect(() => {
    if (product) copyProductFigures(product)
  }, [product])

  return (
    <Card>
      <ProductPicker
        label="Product (optional)"
        productId={productId}
        preferredKind={mode === 'granular' ? 'fertilizer' : undefined}
        isProductListed={(candidate) => isProductInMode(candidate, mode)}
        alternative={{
          title: 'No product',
          subtitle: 'Type its figures yourself',
          onSelect: () => updateFields(form, { productId: null }),
        }}
        onChange={onSelectProduct}
      />
      <QuantityFields form={form} product={product} />
      <Grid minColumnWidth={[FIELD_WIDTHS.narrow, FIELD_WIDTHS.wide]}>
        <NitrogenPercentField form={form} />
        <AreaField control={control} name="area" label="Area" />
      </Grid>
      <DensityField form={form} product={product} />
    </Card>
  )
}
