import { useNavigation } from '@react-navigation/native'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import { useMemo, useState, type ReactNode } from 'react'

import { IconTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { listOpenPlans } from '@/domain/plans'
import { useDatabase } from '@/hooks/useAppStore'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'

import { PlanRow } from './PlanRow'
import { PlanSheet } from './PlanSheet'
import { useOpenPlanForm } from './useOpenPlanForm'

const MAX_PLAN_COUNT = 3

/** The Dashboard's next open plans, overdue ones first. */
export function UpcomingPlansSection(): ReactNode {
  const navigation = useNavigation()
  const database = useDatabase()
  const property = useSelectedProperty()
  const openPlanForm = useOpenPlanForm()
  const [sheetPlanId, setSheetPlanId] = useState<string | null>(null)
  const plans = useMemo(
    () => listOpenPlans(database, property.id).slice(0, MAX_PLAN_COUNT),
    [database, property.id],
  )
  const planTabAction = {
    label: 'See plan',
    onPress: () => navigation.navigate('Tabs', { screen: 'Plan' }),
  }

  return (
    <>
      <SectionHeader title="Up next" action={plans.length > 0 ? planTabAction : undefined} />
      <RowGroup>
        {plans.map((plan) => (
          <PlanRow key={plan.id} plan={plan} onOpen={setSheetPlanId} />
        ))}
        {plans.length === 0 && (
          <ListRow
            title="Nothing planned"
            subtitle="Plan your next feeding"
            leading={<IconTile icon={CalendarPlus} tone="other" />}
            hasChevron
            onPress={() => openPlanForm()}
          />
        )}
      </RowGroup>
      {sheetPlanId && <PlanSheet planId={sheetPlanId} onClose={() => setSheetPlanId(null)} />}
    </>
  )
}
