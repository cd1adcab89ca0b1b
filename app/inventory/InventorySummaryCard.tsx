import { useMemo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Column, Row } from '@/components/ui/Layout'
import { SummaryCard } from '@/components/ui/SummaryCard'
import { Text } from '@/components/ui/Text'
import { getInventorySummary, type InventorySummary } from '@/domain/inventorySummary'
import { formatCount, formatEntryCount } from '@/domain/labels'
import { formatKnownCost } from '@/domain/seasonCost'
import { useDatabase, useToday } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

function describeOmissions({ unpricedProductCount, usedCost }: InventorySummary): string | null {
  const omissions = [
    unpricedProductCount > 0 && formatCount(unpricedProductCount, 'product'),
    usedCost.unknownCostCount > 0 && formatEntryCount(usedCost.unknownCostCount),
  ].filter(Boolean)
  return omissions.length > 0 ? `Leaves out ${omissions.join(' and ')} with no price` : null
}

export function InventorySummaryCard(): ReactNode {
  const database = useDatabase()
  const today = useToday()
  const formatter = useFormatter()
  const summary = useMemo(() => getInventorySummary(database, today), [database, today])
  const { stockValue, usedCost } = summary
  const omissions = describeOmissions(summary)

  return (
    <SummaryCard title="Stock value">
      <Row justify="space-between" isWrapping>
        <Text variant="figureMedium" color="onBrand">
          {formatKnownCost(stockValue, formatter)}
        </Text>
        <Column accessible gap="none" align="flex-end" style={styles.usedCost}>
          <Text variant="figure" color="onBrand">
            {formatKnownCost(usedCost.knownCost, formatter)}
          </Text>
          <Text variant="caption" color="onBrandSecondary">
            used this season
          </Text>
        </Column>
      </Row>
      {omissions && (
        <Text variant="caption" color="onBrandSecondary">
          {omissions}
        </Text>
      )}
    </SummaryCard>
  )
}

const styles = StyleSheet.create({ usedCost: { flexGrow: 1 } })
