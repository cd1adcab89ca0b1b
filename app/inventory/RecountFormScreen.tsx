import { zodResolver } from '@hookform/resolvers/zod'
import { useMemo, type ReactNode } from 'react'
import { useForm, useWatch, type Control } from 'react-hook-form'
import { z } from 'zod/v3'

import { DecimalField } from '@/components/form/DecimalField'
import { FormScreen } from '@/components/form/FormScreen'
import type { SaveResult } from '@/components/form/useFormSave'
import { Card } from '@/components/ui/Card'
import { createDecimalSchema, readDecimal, type DecimalInput } from '@/domain/fieldSchemas'
import { calculateRecountDifference, getProductStock } from '@/domain/inventory'
import type { Product } from '@/domain/records'
import { formatStockChange } from '@/domain/stockChange'
import { getUnitLabel } from '@/domain/units'
import { useAppStore, useDatabase, useNewRecordId } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { recountStock } from '@/store/stockActions'

import { DeletedProductScreen } from './DeletedProductScreen'
import { StockPreview } from './StockPreview'
import { useStockFormProduct } from './useStockFormProduct'
import type { ScreenProps } from '../navigation/routes'

interface RecountInput {
  countedQuantity: DecimalInput
}

interface RecountValues {
  countedQuantity: number
}

interface RecountPreviewProps {
  control: Control<RecountInput, unknown, RecountValues>
  product: Product
}

function RecountPreview({ control, product }: RecountPreviewProps): ReactNode {
  const formatter = useFormatter()
  const stock = getProductStock(useDatabase(), product)
  const countedQuantity =
    readDecimal(useWatch({ control, name: 'countedQuantity' }), formatter) ?? stock.onHand
  const difference = calculateRecountDifference(stock, countedQuantity)
  return (
    <StockPreview
      figures={[
        {
          label: 'On hand',
          previousValue: formatter.formatAmount(stock.onHand, product.unit),
          value: formatter.formatAmount(countedQuantity, product.unit),
        },
        { label: 'Difference', value: formatStockChange(difference, product.unit, formatter) },
      ]}
    />
  )
}

function RecountForm({ product }: { product: Product }): ReactNode {
  const store = useAppStore()
  const id = useNewRecordId()
  const formatter = useFormatter()
  const schema = useMemo(
    () =>
      z.object({
        countedQuantity: createDecimalSchema(formatter, {
          min: 0,
          requiredMessage: 'Enter what you have, or 0 if it’s all gone.',
        }),
      }),
    [formatter],
  )
  const form = useForm<RecountInput, unknown, RecountValues>({
    resolver: zodResolver(schema),
    defaultValues: { countedQuantity: '' },
  })

  async function saveValues({ countedQuantity }: RecountValues): Promise<SaveResult> {
    await recountStock(store, product, { id, countedQuantity })
    return { message: `Stock set to ${formatter.formatAmount(countedQuantity, product.unit)}` }
  }

  return (
    <FormScreen
      title="Recount"
      subtitle={product.name}
      form={form}
      saveLabel="Save recount"
      onSave={saveValues}
      pinnedContent={<RecountPreview control={form.control} product={product} />}
    >
      <Card>
        <DecimalField
          control={form.control}
          name="countedQuantity"
          label="What you have now"
          suffix={getUnitLabel(product.unit)}
          hint="Weigh or measure what’s left. Your entries and costs stay as they are."
          isLarge
          autoFocus
        />
      </Card>
    </FormScreen>
  )
}

export function RecountFormScreen({ route }: ScreenProps<'RecountForm'>): ReactNode {
  const product = useStockFormProduct(route.params.productId)
  return product ? <RecountForm product={product} /> : <DeletedProductScreen />
}
