import { useNavigation } from '@react-navigation/native'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Droplet from 'lucide-react-native/icons/droplet'
import type { ReactNode } from 'react'

import { AlertRow } from '@/components/ui/AlertRow'
import { formatDate } from '@/domain/dateFormat'
import { isDensityMissing } from '@/domain/products'
import {
  findConflictingDate,
  MIN_INTERVAL_DAYS,
  type ExistingFeedings,
} from '@/domain/seasonPlanner'
import type { PlannerValues } from '@/domain/seasonPlannerInput'
import { useToday } from '@/hooks/useAppStore'

interface ProposalWarningsProps {
  proposal: PlannerValues
  existingFeedings: ExistingFeedings
}

/** Neither warning blocks the save. */
export function ProposalWarnings({ proposal, existingFeedings }: ProposalWarningsProps): ReactNode {
  const navigation = useNavigation()
  const today = useToday()
  const { product, dates } = proposal
  const conflictingDate = findConflictingDate(dates, existingFeedings)

  return (
    <>
      {conflictingDate && (
        <AlertRow
          tone="warning"
          icon={CalendarClock}
          title={`Close to your ${formatDate(conflictingDate, today)} feeding`}
          message={`One of these is under ${MIN_INTERVAL_DAYS} days from it.`}
        />
      )}
      {isDensityMissing(product) && (
        <AlertRow
          tone="warning"
          icon={Droplet}
          title="Amounts need the density"
          message="Add it now, or save without it."
          onPress={() => navigation.navigate('ProductForm', { productId: product.id })}
        />
      )}
    </>
  )
}
