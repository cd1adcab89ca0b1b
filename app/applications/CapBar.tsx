import type { ReactNode } from 'react'

import { Column, Row } from '@/components/ui/Layout'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import type { CapPreview } from '@/domain/applicationPreview'
import { formatCapBalance, formatCapNumber } from '@/domain/capText'
import { useFormatter } from '@/hooks/useFormatter'
import { useTheme } from '@/hooks/useTheme'

const STATUS_COLORS = {
  ok: { text: 'primary', earlierFill: 'borderStrong', addedFill: 'primary' },
  warning: { text: 'warning', earlierFill: 'borderStrong', addedFill: 'warningFill' },
  exceeded: { text: 'danger', earlierFill: 'warningFill', addedFill: 'danger' },
} as const

/** The season's earlier use and this application, against the cap. */
export function CapBar({ preview }: { preview: CapPreview }): ReactNode {
  const { colors } = useTheme()
  const formatter = useFormatter()
  const { cap, earlierAmount, addedAmount, status } = preview
  const { text, earlierFill, addedFill } = STATUS_COLORS[status]
  const addedText = addedAmount > 0 ? ` + ${formatCapNumber(addedAmount, cap, formatter)} now` : ''
  return (
    <Column gap="sm">
      <ProgressBar
        segments={[
          { value: earlierAmount, fill: colors[earlierFill] },
          { value: addedAmount, fill: colors[addedFill] },
        ]}
        maxValue={cap.capAmount}
      />
      <Row justify="space-between" isWrapping>
        <Text variant="caption" color="textSecondary">
          {`${formatCapNumber(earlierAmount, cap, formatter)} used${addedText}`}
        </Text>
        <Text variant="captionStrong" color={text}>
          {formatCapBalance(preview, formatter)}
        </Text>
      </Row>
    </Column>
  )
}
