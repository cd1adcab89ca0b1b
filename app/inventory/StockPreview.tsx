import type { ReactNode } from 'react'

import { Row } from '@/components/ui/Layout'
import { SummaryCard } from '@/components/ui/SummaryCard'
import { Text } from '@/components/ui/Text'

interface StockPreviewProps {
  title: string
  /** `previousValue` is shown when it differs from `value`. */
  lines: { label: string; previousValue?: string; value: string }[]
}

/** The live result that a stock form pins above its save button. */
export function StockPreview({ title, lines }: StockPreviewProps): ReactNode {
  return (
    <SummaryCard title={title}>
      {lines.map(({ label, previousValue, value }) => (
        <Row key={label} accessible justify="space-between" align="baseline" gap="sm" isWrapping>
          <Text color="onBrandSecondary">{label}</Text>
          <Text color="onBrandSecondary" isTabular>
            {previousValue !== undefined && previousValue !== value && `${previousValue} to `}
            <Text variant="control" color="highlight" isTabular>
              {value}
            </Text>
          </Text>
        </Row>
      ))}
    </SummaryCard>
  )
}
