import type { ReactNode } from 'react'
import { useController, useWatch } from 'react-hook-form'

import type { Application } from '@/domain/records'

import { AdHocFields } from './AdHocFields'
import { DensityPrompt } from './DensityPrompt'
import { StoredProductNote } from './StoredProductNote'
import { useApplicationFields } from './useApplicationFields'
import { useProductSelection } from './useProductSelection'
import { ProductPicker } from '../form/ProductPicker'

const AD_HOC_TITLE = 'One-off product'

/** `original` is the stored application when the form edits one. */
export function ProductFields({ original }: { original?: Application }): ReactNode {
  const { control, getValues } = useApplicationFields()
  const { field, fieldState } = useController({ control, name: 'productId' })
  const [type, isAdHoc] = useWatch({ control, name: ['type', 'isAdHoc'] })
  const selection = useProductSelection(original)
  const storedName = field.value === null ? null : getValues('productName')

  return (
    <>
      <ProductPicker
        productId={field.value}
        preferredKind={type}
        fallbackText={isAdHoc ? AD_HOC_TITLE : storedName}
        error={fieldState.error?.message}
        onChange={selection.selectProduct}
        alternative={{
          title: AD_HOC_TITLE,
          subtitle: 'Not in your inventory, so no stock or cap',
          onSelect: selection.selectAdHocProduct,
        }}
      />
      {!isAdHoc && original?.productId === field.value && (
        <StoredProductNote application={original} />
      )}
      {isAdHoc ? <AdHocFields selection={selection} /> : <DensityPrompt />}
    </>
  )
}
