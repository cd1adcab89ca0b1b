import { formatAnalysis, KIND_LABELS } from '@/domain/labels'
import { PRODUCT_KINDS, type Product, type ProductKind } from '@/domain/records'

export type InventoryItem =
  | { type: 'heading'; id: ProductKind }
  | { type: 'product'; id: string; product: Product; isFirst: boolean; isLast: boolean }

/** Every word of `query` must occur in the product's name, kind or N-P-K. */
function matchesQuery(product: Product, query: string): boolean {
  const text = `${product.name} ${KIND_LABELS[product.kind]} ${formatAnalysis(product)}`
  return query
    .toLowerCase()
    .split(/\s+/)
    .every((word) => text.toLowerCase().includes(word))
}

/** Returns the products that match `query`, grouped under a heading for each kind. */
export function listInventoryItems(products: readonly Product[], query: string): InventoryItem[] {
  return PRODUCT_KINDS.flatMap((kind): InventoryItem[] => {
    const group = products.filter(
      (product) => product.kind === kind && matchesQuery(product, query),
    )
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
