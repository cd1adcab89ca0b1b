import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { CategoryTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'
import { getProductStock } from '@/domain/inventory'
import { FORM_LABELS, joinDetails } from '@/domain/labels'
import type { Product } from '@/domain/records'
import { useAppState } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

export function ProductRow({ product }: { product: Product }): ReactNode {
  const navigation = useNavigation()
  const formatter = useFormatter()
  const { onHand, costPerUnit, value } = useAppState(({ database }) =>
    getProductStock(database, product),
  )
  const isNegative = onHand < 0

  return (
    <ListRow
      title={product.name}
      subtitle={joinDetails(
        FORM_LABELS[product.form],
        costPerUnit === null ? 'No price' : formatter.formatUnitCost(costPerUnit, product.unit),
      )}
      badge={isNegative ? { label: 'Restock', tone: 'danger' } : undefined}
      leading={<CategoryTile category={product.kind} />}
      value={formatter.formatAmount(onHand, product.unit)}
      valueTone={isNegative ? 'danger' : undefined}
      valueCaption={isNegative || value === null ? undefined : formatter.formatMoney(value)}
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
    />
  )
}
