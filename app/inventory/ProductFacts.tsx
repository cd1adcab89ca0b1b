import type { ReactNode } from 'react'

import { ListRow } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import type { Formatter } from '@/domain/formatter'
import { getProductStock } from '@/domain/inventory'
import { joinDetails } from '@/domain/labels'
import { calculateCostPerLbN } from '@/domain/productUsage'
import type { Product } from '@/domain/records'
import { useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

interface Fact {
  title: string
  /** Null omits the row. */
  value: string | null
}

function listFacts(product: Product, costPerUnit: number | null, formatter: Formatter): Fact[] {
  const { nPct, pPct, kPct, slowReleasePct, densityLbPerGal, packageSize, packageCost } = product
  const { mass } = formatter.measures
  const costPerLbN = calculateCostPerLbN(product, costPerUnit)
  return [
    {
      title: 'N-P-K',
      value:
        nPct + pPct + kPct === 0 ? null : [nPct, pPct, kPct].map(formatter.formatNumber).join('-'),
    },
    {
      title: 'Slow release',
      value: slowReleasePct === null ? null : `${formatter.formatNumber(slowReleasePct)}% of the N`,
    },
    {
      title: `Cost per ${mass.label} of N`,
      value: costPerLbN === null ? null : formatter.formatMoney(costPerLbN / mass.scale),
    },
    {
      title: 'Density',
      value: densityLbPerGal === null ? null : formatter.formatMeasure(densityLbPerGal, 'density'),
    },
    {
      title: 'Package',
      value:
        packageSize === null
          ? null
          : joinDetails(
              formatter.formatAmount(packageSize, product.unit),
              packageCost !== null && formatter.formatMoney(packageCost),
            ),
    },
  ]
}

export function ProductFacts({ product }: { product: Product }): ReactNode {
  const formatter = useFormatter()
  const { costPerUnit } = getProductStock(useDatabase(), product)
  const rows = listFacts(product, costPerUnit, formatter).flatMap(({ title, value }) =>
    value === null ? [] : <ListRow key={title} title={title} value={value} />,
  )
  return rows.length > 0 && <RowGroup>{rows}</RowGroup>
}
