import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { FormScreen } from '@/components/form/FormScreen'
import { useDeleteAction } from '@/components/form/useDeleteAction'
import type { SaveResult } from '@/components/form/useFormSave'
import { getProductStock, previewRestock, type Stock } from '@/domain/inventory'
import type { Draft, Product, Restock } from '@/domain/records'
import type { RestockValues } from '@/domain/restockInput'
import { useAppStore, useDatabase, useNewRecordId } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useInitialRecord } from '@/hooks/useInitialRecord'
import { saveRestock } from '@/store/stockActions'

import { DeletedProductScreen } from './DeletedProductScreen'
import { RestockFields } from './RestockFields'
import { StockPreview } from './StockPreview'
import { useRestockForm, type RestockFormHandle } from './useRestockForm'
import { useStockFormProduct } from './useStockFormProduct'
import type { ScreenProps } from '../navigation/routes'

interface RestockPreviewProps {
  form: RestockFormHandle
  product: Product
  /** Returns the restock that `input` describes, or null while it is invalid. */
  parseInput(input: unknown): Draft<Restock> | null
}

function RestockPreview({ form, product, parseInput }: RestockPreviewProps): ReactNode {
  const database = useDatabase()
  const formatter = useFormatter()
  const draft = parseInput(useWatch({ control: form.control }))
  const stock = getProductStock(database, product)
  const nextStock = draft ? previewRestock(database, product, draft) : stock

  function formatAverageCost({ costPerUnit }: Stock): string | undefined {
    return costPerUnit === null ? undefined : formatter.formatUnitCost(costPerUnit, product.unit)
  }

  return (
    <StockPreview
      figures={[
        {
          label: 'On hand',
          previousValue: formatter.formatAmount(stock.onHand, product.unit),
          value: formatter.formatAmount(nextStock.onHand, product.unit),
        },
        {
          label: 'Average cost',
          previousValue: formatAverageCost(stock),
          value: formatAverageCost(nextStock) ?? 'Unknown',
        },
      ]}
    />
  )
}

function RestockForm({ product, restock }: { product: Product; restock?: Restock }): ReactNode {
  const store = useAppStore()
  const newId = useNewRecordId()
  const deleteAction = useDeleteAction(restock, 'Restock')
  const { form, schema } = useRestockForm(product, restock)

  function createDraft(values: RestockValues): Draft<Restock> {
    return { recordType: 'restock', id: newId, productId: product.id, ...restock, ...values }
  }

  function parseInput(input: unknown): Draft<Restock> | null {
    const result = schema.safeParse(input)
    return result.success ? createDraft(result.data) : null
  }

  async function saveValues(values: RestockValues): Promise<SaveResult> {
    await saveRestock(store, createDraft(values))
    return { message: 'Restock saved' }
  }

  return (
    <FormScreen
      title={restock ? 'Edit restock' : 'Restock'}
      subtitle={product.name}
      form={form}
      saveLabel="Save restock"
      onSave={saveValues}
      deleteAction={deleteAction}
      pinnedContent={<RestockPreview form={form} product={product} parseInput={parseInput} />}
    >
      <RestockFields form={form} product={product} />
    </FormScreen>
  )
}

export function RestockFormScreen({ route }: ScreenProps<'RestockForm'>): ReactNode {
  const product = useStockFormProduct(route.params.productId)
  const restock = useInitialRecord('restock', route.params.restockId)
  return product ? <RestockForm product={product} restock={restock} /> : <DeletedProductScreen />
}
