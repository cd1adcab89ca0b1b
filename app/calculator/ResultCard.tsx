import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Column, Row } from '@/components/ui/Layout'
import { SummaryCard, SummaryFigure } from '@/components/ui/SummaryCard'
import { Text } from '@/components/ui/Text'
import { BRAND_COLORS } from '@/constants/colors'
import { SPACING } from '@/constants/theme'
import { formatSmallAmount } from '@/domain/smallAmount'
import { useFormatter } from '@/hooks/useFormatter'

import { getMainFigure, listDetailFigures } from './resultText'
import type { CalculatorForm } from './useCalculatorForm'
import { useLiveResult } from './useLiveResult'

export function ResultCard({ form }: { form: CalculatorForm }): ReactNode {
  const formatter = useFormatter()
  const liveResult = useLiveResult(form)
  const { input, result } = liveResult
  const mainFigure = getMainFigure(liveResult, formatter)
  const smallAmountText = result && formatSmallAmount(result.amount, input.unit, formatter)

  return (
    <SummaryCard
      title={input.mode === 'liquid' ? 'Mix' : 'Spread'}
      accessory={
        !!smallAmountText && (
          <Text variant="badge" color="highlight" align="right" style={styles.smallAmount}>
            {smallAmountText}
          </Text>
        )
      }
    >
      <SummaryFigure value={mainFigure.value} unit={mainFigure.caption} />
      <Row justify="space-between" isWrapping style={styles.details}>
        {listDetailFigures(liveResult, formatter).map(({ value, caption }) => (
          <Column key={caption} accessible gap="none" style={styles.detail}>
            <Text variant="control" color="onBrand" isTabular>
              {value}
            </Text>
            <Text variant="caption" color="onBrandSecondary">
              {caption}
            </Text>
          </Column>
        ))}
      </Row>
    </SummaryCard>
  )
}

const styles = StyleSheet.create({
  smallAmount: { flexShrink: 1 },
  details: { borderTopWidth: 1, borderTopColor: BRAND_COLORS.track },
  detail: { paddingTop: SPACING.md },
})
