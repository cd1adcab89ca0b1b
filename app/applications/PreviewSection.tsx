import type { ReactNode } from 'react'

import { useIsNitrogenSource } from '@/components/applicationFields/useIsNitrogenSource'
import { Badge } from '@/components/ui/Badge'
import { Card } from '@/components/ui/Card'
import { Column, Row } from '@/components/ui/Layout'
import { SummaryCard, SummaryFigure } from '@/components/ui/SummaryCard'
import { Text } from '@/components/ui/Text'
import { previewCap, type SeasonBaseline } from '@/domain/applicationPreview'
import type { Usage } from '@/domain/applicationUsage'
import { formatCapUsage } from '@/domain/capText'
import { useToday } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

import { CapBar } from './CapBar'
import { NitrogenPreviewCard } from './NitrogenPreviewCard'
import { describeSeason, formatUsageRate } from './previewText'
import type { FormPartProps } from './useApplicationForm'
import { useSeasonBaseline, useUsage } from './useLiveValues'

function ProductRateCard({ usage }: { usage: Usage | null }): ReactNode {
  const formatter = useFormatter()
  return (
    <SummaryCard title="This application">
      <SummaryFigure
        value={formatUsageRate(usage, formatter)}
        unit={`per ${formatter.measures.productRate.label}`}
      />
    </SummaryCard>
  )
}

function CapCard({
  baseline,
  usage,
}: {
  baseline: SeasonBaseline
  usage: Usage | null
}): ReactNode {
  const formatter = useFormatter()
  const today = useToday()
  const preview = previewCap(baseline, usage)
  if (!preview) return null
  return (
    <Card>
      <Column gap="none">
        <Row justify="space-between" isWrapping>
          <Text variant="rowTitle">{`Your cap ${describeSeason(baseline, today)}`}</Text>
          {preview.status === 'warning' && <Badge label="Near cap" tone="warning" />}
          {preview.status === 'exceeded' && <Badge label="Over cap" tone="danger" />}
        </Row>
        <Text variant="caption" color="textSecondary">
          {formatCapUsage(preview, formatter)}
        </Text>
      </Column>
      <CapBar preview={preview} />
    </Card>
  )
}

/** The live result: the nitrogen or product rate, and the product's cap. */
export function PreviewSection(props: FormPartProps): ReactNode {
  const baseline = useSeasonBaseline(props)
  const usage = useUsage(props.form)
  const isNitrogenSource = useIsNitrogenSource()
  return (
    <>
      {isNitrogenSource ? (
        <NitrogenPreviewCard baseline={baseline} usage={usage} />
      ) : (
        <ProductRateCard usage={usage} />
      )}
      <CapCard baseline={baseline} usage={usage} />
    </>
  )
}
