import { FlashList } from '@shopify/flash-list'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { useMemo, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { EmptyState } from '@/components/ui/EmptyState'
import { Column } from '@/components/ui/Layout'
import { RowGroupItem } from '@/components/ui/RowGroup'
import { useListContentStyle } from '@/components/ui/Screen'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { SPACING } from '@/constants/theme'
import type { PlanGroups } from '@/domain/planSchedule'

import { CalendarBanner } from './CalendarBanner'
import { PlanCard } from './PlanCard'
import { createPlanListItems, type PlanListItem } from './planListItems'
import { PlanRow } from './PlanRow'
import { ProjectionRow } from './ProjectionRow'
import { useOpenPlanForm } from './useOpenPlanForm'
import { usePlanWarnings } from './usePlanDetails'

interface PlanListProps {
  groups: PlanGroups
  onOpen(planId: string): void
}

/** A plan that moves to the top, such as a reopened one, must not scroll the list. */
const VISIBLE_POSITION_OPTIONS = { disabled: true }

export function PlanList({ groups, onOpen }: PlanListProps): ReactNode {
  const contentStyle = useListContentStyle()
  const openPlanForm = useOpenPlanForm()
  const warningsByPlanId = usePlanWarnings()
  const items = useMemo(() => createPlanListItems(groups), [groups])
  const hasOpenPlans = groups.overdue.length + groups.upcoming.length > 0

  function renderItem({ item }: { item: PlanListItem }): ReactElement {
    if (item.kind === 'header') {
      return (
        <View style={styles.header}>
          <SectionHeader title={item.title} />
        </View>
      )
    }
    const itemProps = { plan: item.plan, warnings: warningsByPlanId.get(item.plan.id), onOpen }
    return item.kind === 'card' ? (
      <View style={styles.spaced}>
        <PlanCard {...itemProps} isDateShown />
      </View>
    ) : (
      <View style={item.isLast && styles.spaced}>
        <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
          <PlanRow {...itemProps} />
        </RowGroupItem>
      </View>
    )
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <Column style={styles.summary}>
          <CalendarBanner />
          <ProjectionRow />
          {!hasOpenPlans && (
            <EmptyState
              icon={CalendarDays}
              title="Nothing planned"
              message="Plan a feeding or a spray to see how much you’ll need and where the season will end."
              action={{ label: 'Plan an application', onPress: openPlanForm }}
            />
          )}
        </Column>
      }
    />
  )
}

const styles = StyleSheet.create({
  summary: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  header: { paddingBottom: SPACING.sm },
  spaced: { paddingBottom: SPACING.md },
})
