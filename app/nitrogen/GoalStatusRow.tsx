import { useNavigation } from '@react-navigation/native'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Target from 'lucide-react-native/icons/target'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'

import { AlertRow } from '@/components/ui/AlertRow'
import { describeProgress } from '@/domain/nitrogenText'
import type { SeasonSummary } from '@/domain/seasonSummary'
import { useToday } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

const STATUS_APPEARANCES = {
  under: { tone: 'other', icon: Target },
  met: { tone: 'fertilizer', icon: CircleCheck },
  over: { tone: 'warning', icon: TriangleAlert },
} as const

/** States the goal's status when nothing is left to apply: no goal, met, passed or finished. */
export function GoalStatusRow({ summary }: { summary: SeasonSummary }): ReactNode {
  const navigation = useNavigation()
  const formatter = useFormatter()
  const { season, progress, totalLbPer1k, goalLbPer1k } = summary
  const isFinished = useToday() > season.endDate

  if (progress.status === 'none' || goalLbPer1k === null) {
    if (isFinished) return <AlertRow tone="other" icon={Target} title="This season had no goal" />
    return (
      <AlertRow
        tone="fertilizer"
        title="No goal yet"
        message="See what is left to apply"
        action={{ label: 'Set a goal', onPress: () => navigation.navigate('GoalForm') }}
      />
    )
  }
  if (progress.status === 'under' && !isFinished) return null

  const { formatNitrogen, measures } = formatter
  return (
    <AlertRow
      {...STATUS_APPEARANCES[progress.status]}
      title={describeProgress(progress, isFinished, formatter)}
      message={`${formatNitrogen(totalLbPer1k)} of ${formatNitrogen(goalLbPer1k)} ${measures.nitrogenRate.label}`}
    />
  )
}
