import type { Product } from './records'
import { normalizeSearchText } from './search'

const MIN_PARTIAL_MATCH_LENGTH = 3

function normalizeName(name: string): string {
  return normalizeSearchText(name).replace(/[\s.,_-]/g, '')
}

function containsName(text: string, name: string): boolean {
  return name.length >= MIN_PARTIAL_MATCH_LENGTH && text.includes(name)
}

/** Ignores case, accents, spaces and separators. An equal name wins over one that contains the other. */
export function findProductByName(products: readonly Product[], name: string): Product | undefined {
  const query = normalizeName(name)
  if (query === '') return undefined
  return (
    products.find((product) => normalizeName(product.name) === query) ??
    products.find((product) => {
      const productName = normalizeName(product.name)
      return containsName(productName, query) || containsName(query, productName)
    })
  )
}
