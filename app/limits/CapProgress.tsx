import type { ReactNode } from 'react'

import { Badge } from '@/components/ui/Badge'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import type { Colors } from '@/constants/colors'
import { calculateCapAmount, type CapStatus, type CapTerms, type CapUsage } from '@/domain/caps'
import { formatCapPercent } from '@/domain/capText'
import type { Formatter } from '@/domain/formatter'
import { compareByDate } from '@/domain/sorting'
import { useFormatter } from '@/hooks/useFormatter'
import { useTheme } from '@/hooks/useTheme'

const FILL_COLORS: Record<CapStatus, keyof Colors> = {
  ok: 'primary',
  warning: 'warningFill',
  exceeded: 'danger',
}

export function getCapStatusLabel(usage: CapUsage<CapTerms>, formatter: Formatter): string {
  return usage.status === 'exceeded' ? 'Over cap' : formatCapPercent(usage, formatter)
}

export function CapStatusBadge({ usage }: { usage: CapUsage<CapTerms> }): ReactNode {
  const label = getCapStatusLabel(usage, useFormatter())
  if (usage.status === 'ok') return <Text variant="rowTitle">{label}</Text>
  return <Badge label={label} tone={usage.status === 'exceeded' ? 'danger' : 'warning'} />
}

/** One segment per application. */
export function CapProgressBar({ usage }: { usage: CapUsage<CapTerms> }): ReactNode {
  const { cap, applications, status } = usage
  const fill = useTheme().colors[FILL_COLORS[status]]
  const segments = [...applications]
    .sort(compareByDate)
    .map((application) => ({ value: calculateCapAmount(cap, application), fill }))
  return <ProgressBar segments={segments} maxValue={cap.capAmount} />
}
