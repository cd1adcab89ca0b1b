import type { ReactNode } from 'react'
import { useController, useWatch } from 'react-hook-form'

import { ProductPicker } from '@/components/form/ProductPicker'

import { AdHocFields } from './AdHocFields'
import { DensityPrompt } from './DensityPrompt'
import type { FormPartProps } from './useApplicationForm'
import { useProductSelection } from './useProductSelection'

const AD_HOC_TITLE = 'One-off product'

export function ProductFields(props: FormPartProps): ReactNode {
  const { control, getValues } = props.form
  const { field, fieldState } = useController({ control, name: 'productId' })
  const [type, isAdHoc] = useWatch({ control, name: ['type', 'isAdHoc'] })
  const { selectProduct, selectAdHocProduct } = useProductSelection(props)
  const storedName = field.value === null ? null : getValues('productName')

  return (
    <>
      <ProductPicker
        productId={field.value}
        preferredKind={type}
        fallbackText={isAdHoc ? AD_HOC_TITLE : storedName}
        error={fieldState.error?.message}
        onChange={selectProduct}
        alternative={{
          title: AD_HOC_TITLE,
          subtitle: 'For this entry only, with no stock or cap',
          onSelect: selectAdHocProduct,
        }}
      />
      {isAdHoc ? <AdHocFields {...props} /> : <DensityPrompt {...props} />}
    </>
  )
}
