import { useMemo, type ReactNode } from 'react'

import { ChartLegend, LegendItem } from '@/components/charts/ChartLegend'
import { InteractiveSeasonChart } from '@/components/charts/InteractiveSeasonChart'
import { useChartWidth } from '@/components/charts/useChartWidth'
import { Badge } from '@/components/ui/Badge'
import { Card } from '@/components/ui/Card'
import { Column, Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { getPreviousSeason, getSeasonLabel } from '@/domain/season'
import { createSeasonChart } from '@/domain/seasonChart'
import type { SeasonSummary } from '@/domain/seasonSummary'
import { useToday } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useSeasonSummary } from '@/hooks/useSeasonSummary'

import { describeChart, describeStep, describeTotal, describeYearOverYear } from './seasonText'

const MIN_CHART_HEIGHT = 184
const CHART_ASPECT_RATIO = 2.2

export function SeasonChartCard({ summary }: { summary: SeasonSummary }): ReactNode {
  const formatter = useFormatter()
  const today = useToday()
  const previousSummary = useSeasonSummary(getPreviousSeason(summary.season))
  const width = useChartWidth()
  const height = Math.max(MIN_CHART_HEIGHT, width / CHART_ASPECT_RATIO)
  const unitScale = formatter.measures.nitrogenRate.scale
  const chart = useMemo(
    () => createSeasonChart({ summary, previousSummary, today, width, height, unitScale }),
    [summary, previousSummary, today, width, height, unitScale],
  )

  const textInput = { summary, previousSummary, today, formatter }
  const total = describeTotal(textInput)
  const comparison = describeYearOverYear(textInput)

  return (
    <Card>
      <Column accessible gap="none">
        <Row justify="space-between" isWrapping>
          <Text variant="figureMedium">{total.figure}</Text>
          {comparison && <Badge {...comparison} />}
        </Row>
        <Text variant="caption" color="textSecondary">
          {total.caption}
        </Text>
      </Column>
      <InteractiveSeasonChart
        key={summary.season.startDate}
        chart={chart}
        width={width}
        height={height}
        goalLabel={`Goal ${formatter.formatNitrogen(summary.goalLbPer1k ?? 0)}`}
        isOverGoal={summary.progress.status === 'over'}
        accessibilityLabel={describeChart(textInput)}
        describeStep={(step) => describeStep(step, formatter)}
      />
      <ChartLegend>
        <LegendItem symbol="applied" label="Applied" />
        {chart.projectedPath && <LegendItem symbol="projected" label="Planned" />}
        {chart.previousPath && (
          <LegendItem symbol="previous" label={getSeasonLabel(previousSummary.season)} />
        )}
        {chart.todayPoint && <LegendItem symbol="today" label="Today" />}
      </ChartLegend>
    </Card>
  )
}
