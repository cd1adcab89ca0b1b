import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import { useMemo, type ReactNode } from 'react'

import { IconTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { formatWeekdayDate } from '@/domain/dateFormat'
import { addToDate, getMonthStart, type IsoDate } from '@/domain/dates'
import { getPlanStatus } from '@/domain/plans'
import { groupMonthPlans } from '@/domain/planSchedule'
import { getOwnedRecords } from '@/domain/queries'
import { useDatabase, useToday } from '@/hooks/useAppStore'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'

import { CalendarBanner } from './CalendarBanner'
import { MonthCalendar } from './MonthCalendar'
import { PlanCard } from './PlanCard'
import { PlanRow } from './PlanRow'
import { useOpenPlanForm } from './useOpenPlanForm'
import { usePlanWarnings } from './usePlanDetails'

interface PlanMonthProps {
  selectedDate: IsoDate
  onSelectDate(date: IsoDate): void
  onOpen(planId: string): void
}

export function PlanMonth({ selectedDate, onSelectDate, onOpen }: PlanMonthProps): ReactNode {
  const database = useDatabase()
  const today = useToday()
  const openPlanForm = useOpenPlanForm()
  const warningsByPlanId = usePlanWarnings()
  const plans = getOwnedRecords(database, 'plan', useSelectedProperty().id)
  const monthStart = getMonthStart(selectedDate)
  const plansByDate = useMemo(() => groupMonthPlans(plans, monthStart), [plans, monthStart])
  const dayPlans = plansByDate.get(selectedDate) ?? []

  /** Selects the first date with a plan in that month, else its first day. */
  function shiftMonth(monthOffset: number): void {
    const nextMonthStart = addToDate(monthStart, monthOffset, 'month')
    const [date = nextMonthStart] = groupMonthPlans(plans, nextMonthStart).keys()
    onSelectDate(date)
  }

  const todayAction = { label: 'Today', onPress: () => onSelectDate(today) }
  return (
    <>
      <CalendarBanner />
      <MonthCalendar
        selectedDate={selectedDate}
        plansByDate={plansByDate}
        onSelectDate={onSelectDate}
        onShiftMonth={shiftMonth}
      />
      <SectionHeader
        title={formatWeekdayDate(selectedDate, today)}
        action={monthStart === getMonthStart(today) ? undefined : todayAction}
      />
      {dayPlans.map((plan) =>
        getPlanStatus(database, plan) === 'planned' ? (
          <PlanCard
            key={plan.id}
            plan={plan}
            warnings={warningsByPlanId.get(plan.id)}
            isDateShown={plan.date < today}
            onOpen={onOpen}
          />
        ) : (
          <RowGroup key={plan.id}>
            <PlanRow plan={plan} onOpen={onOpen} />
          </RowGroup>
        ),
      )}
      {dayPlans.length === 0 && (
        <RowGroup>
          <ListRow
            title="Nothing planned"
            subtitle="Add a plan for this day"
            leading={<IconTile icon={CalendarPlus} tone="other" />}
            hasChevron
            onPress={() => openPlanForm(selectedDate)}
          />
        </RowGroup>
      )}
    </>
  )
}
