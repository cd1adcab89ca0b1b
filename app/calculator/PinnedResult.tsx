import type { ReactNode } from 'react'

import { SummaryBar } from '@/components/ui/SummaryBar'
import { Text } from '@/components/ui/Text'
import { useFormatter } from '@/hooks/useFormatter'

import { getMainFigure, listDetailFigures } from './resultText'
import type { CalculatorForm } from './useCalculatorForm'
import { useLiveResult } from './useLiveResult'

/** Repeats the key figures above the keyboard, which scrolls the result card out of view. */
export function PinnedResult({ form }: { form: CalculatorForm }): ReactNode {
  const formatter = useFormatter()
  const liveResult = useLiveResult(form)
  const mainFigure = getMainFigure(liveResult, formatter)
  const [detailFigure] = listDetailFigures(liveResult, formatter)

  return (
    <SummaryBar>
      <Text variant="caption" color="onBrandSecondary" numberOfLines={1}>
        <Text variant="control" color="onBrand" isTabular>
          {mainFigure.value}
        </Text>
        {` ${mainFigure.caption}`}
      </Text>
      {liveResult.result && detailFigure && (
        <Text variant="captionStrong" color="highlight">
          {`${detailFigure.value} ${detailFigure.caption}`}
        </Text>
      )}
    </SummaryBar>
  )
}
