import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Column } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { SPACING } from '@/constants/theme'
import type { Formatter } from '@/domain/formatter'
import { getProductStock } from '@/domain/inventory'
import { calculateCostPerLbN } from '@/domain/productUsage'
import type { Product } from '@/domain/records'
import { useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

interface Fact {
  value: string
  caption: string
}

/** Returns only the facts that are known. */
function listFacts(product: Product, costPerUnit: number | null, formatter: Formatter): Fact[] {
  const { nPct, pPct, kPct, slowReleasePct, densityLbPerGal, packageSize, packageCost } = product
  const { formatNumber, formatMoney, measures } = formatter
  const costPerLbN = calculateCostPerLbN(product, costPerUnit)
  return [
    nPct + pPct + kPct > 0 && {
      value: [nPct, pPct, kPct].map(formatNumber).join('-'),
      caption: 'N-P-K',
    },
    costPerLbN !== null && {
      value: formatMoney(costPerLbN / measures.mass.scale),
      caption: `per ${measures.mass.label} of N`,
    },
    slowReleasePct !== null && {
      value: `${formatNumber(slowReleasePct)}%`,
      caption: 'slow-release N',
    },
    densityLbPerGal !== null && {
      value: formatter.formatMeasure(densityLbPerGal, 'density'),
      caption: 'density',
    },
    packageSize !== null && {
      value: formatter.formatAmount(packageSize, product.unit),
      caption: packageCost === null ? 'package' : `package at ${formatMoney(packageCost)}`,
    },
  ].filter((fact) => fact !== false)
}

export function ProductFacts({ product }: { product: Product }): ReactNode {
  const formatter = useFormatter()
  const { costPerUnit } = getProductStock(useDatabase(), product)
  const facts = listFacts(product, costPerUnit, formatter)
  if (facts.length === 0) return null
  return (
    <Card style={styles.card}>
      {facts.map(({ value, caption }) => (
        <Column key={caption} accessible gap="none" style={styles.fact}>
          <Text variant="figure">{value}</Text>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </Column>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.gutter },
  fact: { minWidth: '47%' },
})
