import { useState, type ReactNode } from 'react'

import { PickerButton } from '@/components/form/PickerButton'
import { OptionSheet } from '@/components/ui/OptionSheet'
import type { LoggedProduct } from '@/domain/historyFilter'

interface ProductFilterProps {
  products: readonly LoggedProduct[]
  product: LoggedProduct | null
  onChange(product: LoggedProduct | null): void
}

const ALL_PRODUCTS_LABEL = 'All products'

export function ProductFilter({ products, product, onChange }: ProductFilterProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      <PickerButton
        label="Product"
        valueText={product?.name ?? ALL_PRODUCTS_LABEL}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Product"
          options={[
            { value: null, label: ALL_PRODUCTS_LABEL },
            ...products.map(({ key, name }) => ({ value: key, label: name })),
          ]}
          value={product?.key ?? null}
          onSelect={(selectedKey) =>
            onChange(products.find(({ key }) => key === selectedKey) ?? null)
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
