import PackageCheck from 'lucide-react-native/icons/package-check'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import type { ReactNode } from 'react'

import { IconTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'
import type { Supply } from '@/domain/calculatorResult'
import { formatCount } from '@/domain/labels'
import { FLOAT_TOLERANCE } from '@/domain/limits'
import { useFormatter } from '@/hooks/useFormatter'

const PACKAGE_NOUNS = { granular: 'bag', liquid: 'bottle' }

/** Whether the stock is enough, and otherwise how much to buy. */
export function SupplyRow({ supply }: { supply: Supply }): ReactNode {
  const formatter = useFormatter()
  const { product, remainingAmount, packages } = supply
  const packageNoun = PACKAGE_NOUNS[product.form]
  const balanceText = formatter.formatAmount(Math.abs(remainingAmount), product.unit)
  const coverageLine = packages
    ? `\nOne ${packageNoun} covers ${formatter.formatMeasure(packages.coverageSqFt, 'area')}`
    : ''

  if (remainingAmount > -FLOAT_TOLERANCE) {
    return (
      <ListRow
        title="Nothing to buy"
        subtitle={`Leaves ${balanceText} in stock${coverageLine}`}
        leading={<IconTile icon={PackageCheck} tone="fertilizer" />}
      />
    )
  }
  const purchaseText = packages
    ? `${formatCount(packages.purchaseCount, packageNoun)} of ${formatter.formatAmount(packages.size, product.unit)}`
    : balanceText
  return (
    <ListRow
      title={`Buy ${purchaseText}`}
      subtitle={`You’re ${balanceText} short${coverageLine}`}
      leading={<IconTile icon={ShoppingBag} tone="warning" />}
    />
  )
}
