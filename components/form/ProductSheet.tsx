import PencilLine from 'lucide-react-native/icons/pencil-line'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'

import { getProducts } from '@/domain/queries'
import type { Product, ProductKind } from '@/domain/records'
import { filterByName } from '@/domain/search'
import { useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

import { describeProductStock } from './productText'
import { SearchInput } from './SearchInput'
import { CategoryTile, IconTile } from '../ui/IconTile'
import { ListRow } from '../ui/ListRow'
import { OptionRow } from '../ui/OptionSheet'
import { Sheet, SheetRows } from '../ui/Sheet'
import { Text } from '../ui/Text'

export interface ProductSheetOptions {
  productId: string | null
  /** Products of this kind are listed first, and a new product starts with it. */
  preferredKind?: ProductKind
  isProductListed?(product: Product): boolean
  /** A choice that is not an inventory product, such as a one-off product. */
  alternative?: { title: string; subtitle?: string; onSelect(): void }
}

interface ProductSheetProps extends ProductSheetOptions {
  onSelect(product: Product): void
  onAddProduct(): void
  onClose(): void
}

const MIN_SEARCHABLE_PRODUCT_COUNT = 9

export function ProductSheet(props: ProductSheetProps): ReactNode {
  const {
    productId,
    preferredKind,
    isProductListed,
    alternative,
    onSelect,
    onAddProduct,
    onClose,
  } = props
  const database = useDatabase()
  const formatter = useFormatter()
  const [query, setQuery] = useState('')

  const products = getProducts(database).filter((product) => isProductListed?.(product) ?? true)
  const matchingProducts = filterByName(products, query).sort(
    (left, right) => Number(right.kind === preferredKind) - Number(left.kind === preferredKind),
  )

  function closeAndRun(action: () => void): void {
    onClose()
    action()
  }

  return (
    <Sheet title="Choose a product" onClose={onClose}>
      {products.length >= MIN_SEARCHABLE_PRODUCT_COUNT && (
        <SearchInput label="Search products" onChangeText={setQuery} />
      )}
      {products.length > 0 && matchingProducts.length === 0 && (
        <Text color="textSecondary">No product has that name.</Text>
      )}
      <SheetRows>
        {matchingProducts.map((product) => (
          <OptionRow
            key={product.id}
            title={product.name}
            subtitle={describeProductStock(database, product, formatter)}
            leading={<CategoryTile category={product.kind} />}
            isSelected={product.id === productId}
            onPress={() => closeAndRun(() => onSelect(product))}
          />
        ))}
        <ListRow
          title="Add a product"
          subtitle="Keeps track of its stock and cost"
          leading={<IconTile icon={Plus} tone="other" />}
          onPress={() => closeAndRun(onAddProduct)}
        />
        {alternative && (
          <ListRow
            title={alternative.title}
            subtitle={alternative.subtitle}
            leading={<IconTile icon={PencilLine} tone="other" />}
            onPress={() => closeAndRun(alternative.onSelect)}
          />
        )}
      </SheetRows>
    </Sheet>
  )
}
