import { memoizeByReference } from './memoize'

/** Removes case, accents and the difference between a typed and a "smart" apostrophe. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase()
}

/**
 * The returned function keeps the items whose text contains every word of `query`, in any order.
 * The text is cached per item, so an item must never be mutated.
 */
export function createSearchFilter<Searchable extends object>(
  getText: (item: Searchable) => string,
): <Item extends Searchable>(items: readonly Item[], query: string) => Item[] {
  const getNormalizedText = memoizeByReference((item: Searchable) =>
    normalizeSearchText(getText(item)),
  )
  return (items, query) => {
    const terms: string[] = normalizeSearchText(query).match(/\S+/g) ?? []
    return items.filter((item) => terms.every((term) => getNormalizedText(item).includes(term)))
  }
}

export const filterByName = createSearchFilter<{ name: string }>(({ name }) => name)
