import { useNavigation } from '@react-navigation/native'
import Sprout from 'lucide-react-native/icons/sprout'
import type { ReactNode } from 'react'

import { EmptyState } from '@/components/ui/EmptyState'
import { isInRange, type DateRange } from '@/domain/dates'
import { getSeasonLabel } from '@/domain/season'
import { useToday } from '@/hooks/useAppStore'

export function EmptySeason({ season }: { season: DateRange }): ReactNode {
  const navigation = useNavigation()
  const isCurrent = isInRange(useToday(), season)

  function openApplicationForm(): void {
    const date = isCurrent ? undefined : season.startDate
    navigation.navigate('ApplicationForm', { prefill: { type: 'fertilizer', date } })
  }

  return (
    <EmptyState
      icon={Sprout}
      title={isCurrent ? 'No feedings yet this season' : `No feedings in ${getSeasonLabel(season)}`}
      message="Each feeding you log adds a step to the chart."
      action={{ label: 'Log a feeding', onPress: openApplicationForm }}
    />
  )
}
