import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { AlertRow } from '@/components/ui/AlertRow'
import type { ToneName } from '@/constants/colors'
import type { Formatter } from '@/domain/formatter'
import { formatCount } from '@/domain/labels'
import { isProjectionOnTrack } from '@/domain/remainingNitrogen'
import type { SeasonSummary } from '@/domain/seasonSummary'
import { useToday } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

function describeProjection(
  { projectedLbPer1k, goalLbPer1k, progress }: SeasonSummary,
  formatter: Formatter,
): { title: string; tone: ToneName } {
  if (goalLbPer1k === null) return { title: 'Still planned', tone: 'other' }
  if (progress.status === 'under' && isProjectionOnTrack(projectedLbPer1k, goalLbPer1k)) {
    return { title: 'On track for your goal', tone: 'fertilizer' }
  }
  const difference = formatter.formatNitrogen(Math.abs(projectedLbPer1k - goalLbPer1k))
  return projectedLbPer1k < goalLbPer1k
    ? { title: `Plans end ${difference} short`, tone: 'other' }
    : { title: `Plans end ${difference} over`, tone: 'warning' }
}

/** Says where the open plans take a season that has not finished. */
export function ProjectionRow({ summary }: { summary: SeasonSummary }): ReactNode {
  const navigation = useNavigation()
  const formatter = useFormatter()
  const today = useToday()
  const planCount = summary.plannedContributions.length
  if (planCount === 0 || today > summary.season.endDate) return null

  const subject = formatCount(planCount, 'planned feeding reaches', 'planned feedings reach')
  return (
    <AlertRow
      {...describeProjection(summary, formatter)}
      message={`${subject} ${formatter.formatNitrogen(summary.projectedLbPer1k)}`}
      action={{
        label: 'See plan',
        onPress: () => navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true }),
      }}
    />
  )
}
