import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { BarRow } from '@/components/charts/BarRow'
import { ColumnChart } from '@/components/charts/ColumnChart'
import { Card } from '@/components/ui/Card'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { SPACING } from '@/constants/theme'
import { formatShortMonth } from '@/domain/dateFormat'
import { formatCount } from '@/domain/labels'
import { listNitrogenByMonth, listNitrogenByProduct } from '@/domain/seasonBreakdown'
import type { SeasonSummary } from '@/domain/seasonSummary'
import { useFormatter } from '@/hooks/useFormatter'
import { useTheme } from '@/hooks/useTheme'

export function MonthSection({ summary }: { summary: SeasonSummary }): ReactNode {
  const { formatNitrogen, measures } = useFormatter()
  const columns = listNitrogenByMonth(summary).map(({ startDate, addedLbPer1k }) => ({
    label: formatShortMonth(startDate),
    value: addedLbPer1k,
    valueText: formatNitrogen(addedLbPer1k),
  }))
  const spokenColumns = columns
    .filter(({ value }) => value > 0)
    .map(({ label, valueText }) => `${label} ${valueText}`)

  return (
    <>
      <SectionHeader title="By month" detail={measures.nitrogenRate.shortLabel} />
      <Card>
        <ColumnChart
          columns={columns}
          accessibilityLabel={`Nitrogen by month: ${spokenColumns.join(', ')}`}
        />
      </Card>
    </>
  )
}

export function ProductSection({ summary }: { summary: SeasonSummary }): ReactNode {
  const { colors } = useTheme()
  const { formatNitrogen, formatPercent, measures } = useFormatter()
  const products = listNitrogenByProduct(summary)

  return (
    <>
      <SectionHeader title="By product" detail={measures.nitrogenRate.shortLabel} />
      <Card style={styles.bars}>
        {products.map(({ productKey, name, applicationCount, addedLbPer1k }) => (
          <BarRow
            key={productKey}
            title={name}
            valueText={formatNitrogen(addedLbPer1k)}
            caption={formatCount(applicationCount, 'feeding')}
            valueCaption={`${formatPercent(addedLbPer1k / summary.totalLbPer1k)} of the season`}
            segments={[{ value: addedLbPer1k, fill: colors.primary }]}
            maxValue={summary.totalLbPer1k}
          />
        ))}
      </Card>
    </>
  )
}

const styles = StyleSheet.create({ bars: { gap: SPACING.lg } })
