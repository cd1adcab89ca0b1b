import { useNavigation } from '@react-navigation/native'

import type { IsoDate } from '@/domain/dates'

/** Returns a function that opens the form for a new plan, on `date` when it is given. */
export function useOpenPlanForm(): (date?: IsoDate) => void {
  const navigation = useNavigation()
  return (date) => navigation.navigate('PlanForm', { prefill: { type: 'fertilizer', date } })
}
