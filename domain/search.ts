/** Returns the items whose name contains `query`, ignoring case and surrounding spaces. */
export function filterByName<Item extends { name: string }>(
  items: readonly Item[],
  query: string,
): Item[] {
  const searchText = query.trim().toLowerCase()
  return items.filter(({ name }) => name.toLowerCase().includes(searchText))
}
