import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import type { ReactNode } from 'react'

import { MissingDensityRow } from '@/components/MissingDensityRow'
import { AlertRow } from '@/components/ui/AlertRow'
import { formatDate } from '@/domain/dateFormat'
import { isDensityMissing } from '@/domain/products'
import { findConflictingDate, MIN_INTERVAL_DAYS, type ExistingDates } from '@/domain/seasonPlanner'
import type { PlannerValues } from '@/domain/seasonPlannerInput'
import { useToday } from '@/hooks/useAppStore'

interface ProposalWarningsProps {
  proposal: PlannerValues
  existingDates: ExistingDates
}

/** Neither warning blocks the save. */
export function ProposalWarnings({ proposal, existingDates }: ProposalWarningsProps): ReactNode {
  const today = useToday()
  const { product, dates } = proposal
  const conflictingDate = findConflictingDate(dates, existingDates)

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
        <MissingDensityRow productId={product.id} message="Or save without the amounts" />
      )}
    </>
  )
}
