import Bell from 'lucide-react-native/icons/bell'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Grid } from '@/components/ui/Grid'
import { CategoryTile } from '@/components/ui/IconTile'
import { Column } from '@/components/ui/Layout'
import { ListRow } from '@/components/ui/ListRow'
import { SPACING } from '@/constants/theme'
import { formatDate } from '@/domain/dateFormat'
import { joinDetails, joinSpokenParts } from '@/domain/labels'
import { formatPlanQuantity } from '@/domain/planFormat'
import { useToday } from '@/hooks/useAppStore'
import { useIsCompact } from '@/hooks/useContentInsets'
import { useFormatter } from '@/hooks/useFormatter'
import { useTheme } from '@/hooks/useTheme'

import type { PlanItemProps } from './PlanRow'
import { PlanWarningRows } from './PlanWarningRows'
import { useCalendarActions } from './useCalendarActions'
import { useHasCalendarEvent } from './useCalendarStore'
import { usePlanActions } from './usePlanActions'
import { usePlanDetails } from './usePlanDetails'

/** An open plan with its two most likely actions. */
export function PlanCard({
  plan,
  warnings,
  onOpen,
  isDateShown,
}: PlanItemProps & { isDateShown: boolean }): ReactNode {
  const { colors } = useTheme()
  const formatter = useFormatter()
  const isCompact = useIsCompact()
  const today = useToday()
  const { name, isOverdue, timingText, estimate } = usePlanDetails(plan)
  const { markDone, editPlan, skipPlan } = usePlanActions(plan)
  const { addToCalendar } = useCalendarActions()
  const hasEvent = useHasCalendarEvent(plan.id)

  const details = [
    isDateShown && joinDetails(formatDate(plan.date, today), timingText),
    formatPlanQuantity(plan, estimate, formatter),
    hasEvent && 'In your calendar',
  ].filter(Boolean)
  const hasAlarm = hasEvent && plan.reminder
  let secondaryAction: { label: string; onPress(): void } = { label: 'Edit', onPress: editPlan }
  if (isOverdue) secondaryAction = { label: 'Skip', onPress: skipPlan }
  else if (!hasEvent)
    secondaryAction = { label: 'Add to Calendar', onPress: () => addToCalendar([plan.id]) }

  return (
    <Card style={styles.card}>
      <ListRow
        title={name}
        subtitle={details.join('\n')}
        accessibilityLabel={joinSpokenParts(name, ...details, hasAlarm && 'reminder on')}
        leading={<CategoryTile category={plan.type} />}
        trailing={hasAlarm && <Bell size={18} color={colors.textSecondary} />}
        hasChevron={!isCompact}
        onPress={() => onOpen(plan.id)}
      />
      <Column style={styles.footer}>
        <PlanWarningRows warnings={warnings} />
        <Grid minColumnWidth={138}>
          <Button
            size="small"
            variant="secondary"
            accessibilityLabel={`${secondaryAction.label}, ${name}`}
            {...secondaryAction}
          />
          <Button
            size="small"
            label="Mark done"
            accessibilityLabel={`Mark done, ${name}`}
            onPress={markDone}
          />
        </Grid>
      </Column>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: SPACING.xs, gap: 0, overflow: 'hidden' },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
})
