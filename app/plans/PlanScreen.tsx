import Plus from 'lucide-react-native/icons/plus'
import { useMemo, useState, type ReactNode } from 'react'

import { TabHeader } from '@/components/ui/Headers'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import type { IsoDate } from '@/domain/dates'
import { joinDetails } from '@/domain/labels'
import { groupPlans } from '@/domain/planSchedule'
import { useDatabase, useToday } from '@/hooks/useAppStore'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'

import { PlanList } from './PlanList'
import { PlanMonth } from './PlanMonth'
import { PlanSheet } from './PlanSheet'
import { useOpenPlanForm } from './useOpenPlanForm'

const VIEW_OPTIONS = [
  { value: 'list', label: 'List' },
  { value: 'month', label: 'Month' },
] as const

export function PlanScreen(): ReactNode {
  const database = useDatabase()
  const property = useSelectedProperty()
  const today = useToday()
  const openPlanForm = useOpenPlanForm()
  const [view, setView] = useState<'list' | 'month'>('list')
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null)
  const [sheetPlanId, setSheetPlanId] = useState<string | null>(null)
  const groups = useMemo(
    () => groupPlans(database, property.id, today),
    [database, property.id, today],
  )
  const selectedDate = chosenDate ?? today

  const header = (
    <>
      <TabHeader
        title="Plan"
        subtitle={joinDetails(
          property.name,
          groups.overdue.length > 0 && `${groups.overdue.length} overdue`,
          groups.upcoming.length > 0 && `${groups.upcoming.length} upcoming`,
        )}
        actions={
          <IconButton
            icon={Plus}
            accessibilityLabel="Add plan"
            onPress={() => openPlanForm(view === 'month' ? selectedDate : undefined)}
          />
        }
      />
      <SegmentedControl
        accessibilityLabel="View"
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
      />
    </>
  )

  return (
    <>
      <Screen header={header} isScrollable={view === 'month'}>
        {view === 'list' ? (
          <PlanList key={property.id} groups={groups} onOpen={setSheetPlanId} />
        ) : (
          <PlanMonth
            selectedDate={selectedDate}
            onSelectDate={setChosenDate}
            onOpen={setSheetPlanId}
          />
        )}
      </Screen>
      {sheetPlanId && <PlanSheet planId={sheetPlanId} onClose={() => setSheetPlanId(null)} />}
    </>
  )
}
