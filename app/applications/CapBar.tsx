import type { ReactNode } from 'react'

import { Column, Row } from '@/components/ui/Layout'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import type { CapPreview } from '@/domain/applicationPreview'
import { useFormatter } from '@/hooks/useFormatter'
import { useTheme } from '@/hooks/useTheme'

import { describeCapRemainder, formatCapFigure } from './previewText'

const STATUS_COLORS = {
  ok: { text: 'primary', usedFill: 'borderStrong', addedFill: 'primary' },
  warning: { text: 'warning', usedFill: 'borderStrong', addedFill: 'warningFill' },
  exceeded: { text: 'danger', usedFill: 'warningFill', addedFill: 'danger' },
} as const

/** The season's earlier use and this application, against the cap. */
export function CapBar({ preview }: { preview: CapPreview }): ReactNode {
  const { colors } = useTheme()
  const formatter = useFormatter()
  const { cap, usedAmount, addedAmount, status } = preview
  const { text, usedFill, addedFill } = STATUS_COLORS[status]
  const addedText = addedAmount > 0 ? ` + ${formatCapFigure(addedAmount, cap, formatter)} now` : ''
  return (
    <Column gap="sm">
      <ProgressBar
        segments={[
          { value: usedAmount, fill: colors[usedFill] },
          { value: addedAmount, fill: colors[addedFill] },
        ]}
        maxValue={cap.capAmount}
      />
      <Row justify="space-between" isWrapping>
        <Text variant="caption" color="textSecondary">
          {`${formatCapFigure(usedAmount, cap, formatter)} used${addedText}`}
        </Text>
        <Text variant="captionStrong" color={text}>
          {describeCapRemainder(preview, formatter)}
        </Text>
      </Row>
    </Column>
  )
}
