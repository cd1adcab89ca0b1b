import type { ReactNode } from 'react'

import { Column, Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { RADIUS, SPACING } from '@/constants/theme'
import { calculateTotalForArea } from '@/domain/calculator'
import { formatPlanRate } from '@/domain/planFormat'
import type { PlannedApplication } from '@/domain/records'
import { useFormatter } from '@/hooks/useFormatter'
import { createThemedStyles } from '@/hooks/useTheme'

import { useHasCalendarEvent } from './useCalendarStore'
import { usePlanDetails } from './usePlanDetails'

function Fact({ label, value }: { label: string; value: string }): ReactNode {
  const styles = useStyles()
  return (
    <Row accessible justify="space-between" isWrapping>
      <Text color="textSecondary">{label}</Text>
      <Text variant="rowTitle" style={styles.value}>
        {value}
      </Text>
    </Row>
  )
}

function getReminderText(plan: PlannedApplication, hasEvent: boolean): string {
  if (!plan.reminder) return 'Off'
  return hasEvent ? '6 pm the day before' : 'Add to Calendar to get it'
}

export function PlanFacts({ plan }: { plan: PlannedApplication }): ReactNode {
  const styles = useStyles()
  const formatter = useFormatter()
  const hasEvent = useHasCalendarEvent(plan.id)
  const { status, estimate } = usePlanDetails(plan)
  const { amount, unit, areaSqFt } = estimate
  const { value, valueCaption } = formatPlanRate(plan, formatter)
  return (
    <Column gap="sm" style={styles.panel}>
      <Fact label="Rate" value={`${value} ${valueCaption}`} />
      <Fact label="Area" value={formatter.formatMeasure(areaSqFt, 'area')} />
      {amount !== null && <Fact label="Amount" value={formatter.formatAmount(amount, unit)} />}
      {plan.carrierGalPer1k !== null && (
        <Fact
          label="Water"
          value={formatter.formatMeasure(
            calculateTotalForArea(plan.carrierGalPer1k, areaSqFt),
            'water',
          )}
        />
      )}
      {status === 'planned' && <Fact label="Reminder" value={getReminderText(plan, hasEvent)} />}
      {!!plan.note && <Text>{plan.note}</Text>}
    </Column>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { padding: SPACING.lg, borderRadius: RADIUS.button, backgroundColor: colors.background },
  value: { flexShrink: 1 },
}))
