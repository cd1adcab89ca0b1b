import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'

import { MissingDensityRow } from '@/components/MissingDensityRow'
import { AlertRow } from '@/components/ui/AlertRow'
import { CategoryTile } from '@/components/ui/IconTile'
import { Column, Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { getProductStock } from '@/domain/inventory'
import { FORM_LABELS, joinDetails, KIND_LABELS } from '@/domain/labels'
import { isDensityMissing } from '@/domain/products'
import type { Product } from '@/domain/records'
import { useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

import { ProductFacts } from './ProductFacts'
import { ProductStockCard } from './ProductStockCard'

/** The part of a product's screen above its restocks and uses. */
export function ProductOverview({ product }: { product: Product }): ReactNode {
  const formatter = useFormatter()
  const { onHand } = getProductStock(useDatabase(), product)

  return (
    <>
      <Row>
        <CategoryTile category={product.kind} size={48} />
        <Column gap="none" isFlexible>
          <Text role="heading" variant="sheetTitle">
            {product.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              KIND_LABELS[product.kind],
              FORM_LABELS[product.form],
              product.isMixedWithWater && 'Mixed with water',
            )}
          </Text>
        </Column>
      </Row>
      <ProductStockCard product={product} />
      {onHand < 0 && (
        <AlertRow
          tone="danger"
          icon={TriangleAlert}
          title="Time to restock"
          message={`You’ve logged ${formatter.formatAmount(-onHand, product.unit)} more than you had. Add what you bought, or recount.`}
        />
      )}
      {isDensityMissing(product) && (
        <MissingDensityRow
          productId={product.id}
          message="Its nitrogen can’t be counted without it"
        />
      )}
      <ProductFacts product={product} />
    </>
  )
}
