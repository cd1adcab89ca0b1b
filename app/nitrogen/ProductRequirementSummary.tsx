import type { ReactNode } from 'react'

import { MissingDensityRow } from '@/components/MissingDensityRow'
import { Badge } from '@/components/ui/Badge'
import { Column, Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import type { Product } from '@/domain/records'
import { calculateProductRequirement } from '@/domain/remainingNitrogen'
import { countRequiredApplications } from '@/domain/seasonPlanner'
import { useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'

interface ProductRequirementSummaryProps {
  product: Product
  remainingLbPer1k: number
}

/** The remaining nitrogen as an amount of `product`, with whether the stock covers it. */
export function ProductRequirementSummary({
  product,
  remainingLbPer1k,
}: ProductRequirementSummaryProps): ReactNode {
  const formatter = useFormatter()
  const property = useSelectedProperty()
  const requirement = calculateProductRequirement(useDatabase(), {
    product,
    property,
    remainingLbPer1k,
  })

  if (!requirement) {
    return <MissingDensityRow productId={product.id} message="To see how much reaches your goal" />
  }

  const { requiredAmount, shortfallAmount } = requirement
  const applicationCount = countRequiredApplications(remainingLbPer1k)
  return (
    <Column accessible gap="xs">
      <Row justify="space-between" isWrapping>
        <Text variant="figureMedium">{formatter.formatAmount(requiredAmount, product.unit)}</Text>
        {shortfallAmount > 0 ? (
          <Badge
            tone="warning"
            label={`${formatter.formatAmount(shortfallAmount, product.unit)} short`}
          />
        ) : (
          <Badge tone="fertilizer" label="In stock" />
        )}
      </Row>
      <Text variant="caption" color="textSecondary">
        reaches your goal on {formatter.formatMeasure(property.areaSqFt, 'area')}
        {applicationCount > 1 && `, best split over ${applicationCount} or more feedings`}
      </Text>
    </Column>
  )
}
