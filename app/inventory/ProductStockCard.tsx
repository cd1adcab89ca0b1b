import { useMemo, type ReactNode } from 'react'

import { SummaryCard, SummaryFigure } from '@/components/ui/SummaryCard'
import { Text } from '@/components/ui/Text'
import { getProductStock } from '@/domain/inventory'
import { formatCount, joinDetails } from '@/domain/labels'
import { getStockCoverage } from '@/domain/productUsage'
import type { Product } from '@/domain/records'
import { getUnitLabel } from '@/domain/units'
import { useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'

function CoverageLine({ product }: { product: Product }): ReactNode {
  const database = useDatabase()
  const property = useSelectedProperty()
  const formatter = useFormatter()
  const coverage = useMemo(
    () => getStockCoverage(database, product, property),
    [database, product, property],
  )
  if (!coverage) return null

  const { applicationCount, ratePer1k, unit } = coverage
  const rate = `${formatter.formatProductRate(ratePer1k, unit)} per ${formatter.measures.productRate.label}`
  return (
    <Text variant="caption" color="onBrandSecondary">
      <Text variant="captionStrong" color="highlight">
        {applicationCount === 0
          ? 'Not enough for a full application'
          : `Enough for ${formatCount(applicationCount, 'application')}`}
      </Text>
      {` on ${property.name} at your last rate, ${rate}`}
    </Text>
  )
}

export function ProductStockCard({ product }: { product: Product }): ReactNode {
  const formatter = useFormatter()
  const { onHand, costPerUnit, value } = getProductStock(useDatabase(), product)
  const unitCostLabel = (
    <Text variant="label" color="onBrand">
      {costPerUnit === null ? 'No price yet' : formatter.formatUnitCost(costPerUnit, product.unit)}
    </Text>
  )
  return (
    <SummaryCard title="On hand" accessory={unitCostLabel}>
      <SummaryFigure
        value={formatter.formatNumber(onHand)}
        unit={joinDetails(
          getUnitLabel(product.unit),
          !!value && `worth ${formatter.formatMoney(value)}`,
        )}
      />
      <CoverageLine product={product} />
    </SummaryCard>
  )
}
