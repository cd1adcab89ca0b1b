import type { ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { CategoryTile } from '@/components/ui/IconTile'
import { Column, Row } from '@/components/ui/Layout'
import { PressableScale } from '@/components/ui/PressableScale'
import { Text } from '@/components/ui/Text'
import type { CapTerms, CapUsage } from '@/domain/caps'
import { formatCapBalance, formatCapUsage } from '@/domain/capText'
import type { Product } from '@/domain/records'
import { useIsCompact } from '@/hooks/useContentInsets'
import { useFormatter } from '@/hooks/useFormatter'

import { CapProgressBar, CapStatusBadge, getCapStatusLabel } from './CapProgress'

interface CapCardProps {
  product: Product
  usage: CapUsage<CapTerms>
  onPress?(): void
}

export function CapCard({ product, usage, onPress }: CapCardProps): ReactNode {
  const formatter = useFormatter()
  const isCompact = useIsCompact()
  const usageText = formatCapUsage(usage, formatter)
  const balanceText = formatCapBalance(usage, formatter)

  const card = (
    <Card accessible={!onPress}>
      <Row>
        <CategoryTile category={product.kind} />
        <Column gap="none" isFlexible>
          <Text variant="rowTitle">{product.name}</Text>
          <Text variant="caption" color="textSecondary">
            {usageText}
          </Text>
        </Column>
        {!isCompact && <CapStatusBadge usage={usage} />}
      </Row>
      <CapProgressBar usage={usage} />
      <Row justify="space-between" isWrapping>
        <Text variant="caption" color="textSecondary">
          {balanceText}
        </Text>
        {isCompact && <CapStatusBadge usage={usage} />}
      </Row>
    </Card>
  )
  if (!onPress) return card

  const spokenParts = [product.name, getCapStatusLabel(usage, formatter), usageText, balanceText]
  return (
    <PressableScale
      accessibilityLabel={spokenParts.join(', ')}
      accessibilityHint="Shows the entries behind this cap"
      onPress={onPress}
    >
      {card}
    </PressableScale>
  )
}
