import type { ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { CategoryTile } from '@/components/ui/IconTile'
import { Column, Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import type { ProductCapUsage } from '@/domain/caps'
import { formatCapLimit, formatCapNumber, formatSeasonBalance } from '@/domain/capText'
import { useFormatter } from '@/hooks/useFormatter'

import { CapProgressBar, CapStatusBadge } from './CapProgress'

export function CapUsageSummary({ usage }: { usage: ProductCapUsage }): ReactNode {
  const formatter = useFormatter()
  const { cap, product, usedAmount, status } = usage
  return (
    <Card accessible>
      <Row>
        <CategoryTile category={product.kind} />
        <Column isFlexible>
          <Text variant="rowTitle">{product.name}</Text>
        </Column>
        <CapStatusBadge usage={usage} />
      </Row>
      <Row align="baseline" gap="sm" isWrapping>
        <Text variant="figureMedium">{formatCapNumber(usedAmount, cap, formatter)}</Text>
        <Text color="textSecondary">of {formatCapLimit(cap, formatter)}</Text>
      </Row>
      <CapProgressBar usage={usage} />
      <Text variant="captionStrong" color={status === 'exceeded' ? 'danger' : 'text'}>
        {formatSeasonBalance(usage, formatter)}
      </Text>
    </Card>
  )
}
