import Gauge from 'lucide-react-native/icons/gauge'
import type { ReactNode } from 'react'

import { EmptyState } from '@/components/ui/EmptyState'
import { StackHeader } from '@/components/ui/Headers'
import { Screen } from '@/components/ui/Screen'
import { SectionHeader } from '@/components/ui/SectionHeader'

import { CapCard } from './CapCard'
import { GoalCard } from './GoalCard'
import { useCapUsages } from './useCapUsages'
import { useSeasonSubtitle } from './useSeasonSubtitle'
import type { ScreenProps } from '../navigation/routes'

export function LimitsScreen({ navigation }: ScreenProps<'Limits'>): ReactNode {
  const subtitle = useSeasonSubtitle()
  const usages = useCapUsages()
  const addAction = { label: 'Add cap', onPress: () => navigation.navigate('CapForm') }

  return (
    <Screen header={<StackHeader title="Limits" subtitle={subtitle} />}>
      <GoalCard />
      <SectionHeader title="Product caps" action={usages.length > 0 ? addAction : undefined} />
      {usages.map((usage) => (
        <CapCard
          key={usage.cap.id}
          product={usage.product}
          usage={usage}
          onPress={() => navigation.navigate('CapDetail', { capId: usage.cap.id })}
        />
      ))}
      {usages.length === 0 && (
        <EmptyState
          icon={Gauge}
          title="No caps yet"
          message="Enter the yearly maximum from a product’s label. Sward warns you before you pass it."
          action={addAction}
        />
      )}
    </Screen>
  )
}
