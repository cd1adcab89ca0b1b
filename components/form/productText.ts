import type { Database } from '@/domain/database'
import type { Formatter } from '@/domain/formatter'
import { getProductStock } from '@/domain/inventory'
import { FORM_LABELS, joinDetails } from '@/domain/labels'
import type { Product } from '@/domain/records'

/** "Granular · 40 lb on hand" */
export function describeProductStock(
  database: Database,
  product: Product,
  formatter: Formatter,
): string {
  const { onHand } = getProductStock(database, product)
  return joinDetails(
    FORM_LABELS[product.form],
    `${formatter.formatAmount(onHand, product.unit)} on hand`,
  )
}
