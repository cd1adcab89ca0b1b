interface DatedRecord {
  id: string
  date: string
  createdAt: string
}

/** Code-unit order, which is chronological for ISO dates and identical on every device. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0
  return left < right ? -1 : 1
}

/** Oldest first; records of one date stay in creation order. */
export function compareByDate(left: DatedRecord, right: DatedRecord): number {
  return (
    compareStrings(left.date, right.date) ||
    compareStrings(left.createdAt, right.createdAt) ||
    compareStrings(left.id, right.id)
  )
}

export function findLatest<Item extends DatedRecord>(records: readonly Item[]): Item | undefined {
  let latest: Item | undefined
  for (const record of records) {
    if (!latest || compareByDate(record, latest) > 0) latest = record
  }
  return latest
}

let nameCollator: Intl.Collator | undefined

export function sortByName<Item extends { name: string }>(records: readonly Item[]): Item[] {
  if (records.length < 2) return [...records]
  const collator = (nameCollator ??= new Intl.Collator('en', { numeric: true }))
  return [...records].sort((left, right) => collator.compare(left.name, right.name))
}
