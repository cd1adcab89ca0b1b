import { formatAnalysis, KIND_LABELS } from '@/domain/labels'
import { PRODUCT_KINDS, type Product, type ProductKind } from '@/domain/records'
import { createSearchFilter } from '@/domain/search'

export type InventoryItem =
  | { type: 'heading'; id: ProductKind }
  | { type: 'product'; id: string; product: Product; isFirst: boolean; isLast: boolean }

const searchProducts = createSearchFilter(
  (product: Product) => `${product.name} ${KIND_LABELS[product.kind]} ${formatAnalysis(product)}`,
)

/** Returns the products that match `query`, grouped under a heading for each kind. */
export function listInventoryItems(products: readonly Product[], query: string): InventoryItem[] {
  const matchingProducts = searchProducts(products, query)
  return PRODUCT_KINDS.flatMap((kind): InventoryItem[] => {
    const group = matchingProducts.filter((product) => product.kind === kind)
    if (group.length === 0) return []
    return [
      { type: 'heading', id: kind },
      ...group.map((product, index): InventoryItem => ({
        type: 'product',
        id: product.id,
        product,
        isFirst: index === 0,
        isLast: index === group.length - 1,
      })),
    ]
  })
}
