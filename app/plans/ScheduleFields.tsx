import Bell from 'lucide-react-native/icons/bell'
import Repeat from 'lucide-react-native/icons/repeat'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import { DecimalField } from '@/components/form/DecimalField'
import { SwitchField } from '@/components/form/SwitchField'
import { Grid } from '@/components/ui/Grid'
import { IconTile } from '@/components/ui/IconTile'
import { Column } from '@/components/ui/Layout'
import { RowGroup } from '@/components/ui/RowGroup'
import { Text } from '@/components/ui/Text'
import { SPACING } from '@/constants/theme'
import { formatDate } from '@/domain/dateFormat'
import { listOccurrenceDates } from '@/domain/planDraft'
import { useToday } from '@/hooks/useAppStore'

import { usePlanQuantity, type PlanFormPartProps } from './usePlanForm'

function RepeatSummary({ form }: PlanFormPartProps): ReactNode {
  const today = useToday()
  const quantity = usePlanQuantity(form)
  const lastDate = quantity && listOccurrenceDates(quantity).at(-1)
  return (
    <Text variant="caption" color="textSecondary">
      {lastDate && `The last is on ${formatDate(lastDate, today)}. `}
      You can move or skip each one by itself.
    </Text>
  )
}

/** The reminder, and the repetition of a new plan. */
export function ScheduleFields(props: PlanFormPartProps): ReactNode {
  const { control } = props.form
  const isRepeating = useWatch({ control, name: 'isRepeating' })
  return (
    <RowGroup>
      <SwitchField
        control={control}
        name="reminder"
        title="Reminder"
        subtitle="Adds it to your calendar, with an alert at 6 pm the day before"
        leading={<IconTile icon={Bell} tone="warning" />}
      />
      {!props.target.original && (
        <SwitchField
          control={control}
          name="isRepeating"
          title="Repeat"
          subtitle="Plan several at once"
          leading={<IconTile icon={Repeat} tone="mow" />}
        />
      )}
      {isRepeating && (
        <Column gap="sm" style={styles.repeatFields}>
          <Grid minColumnWidth={110}>
            <DecimalField
              control={control}
              name="intervalDays"
              label="Every"
              accessibilityLabel="Days between"
              suffix="days"
              inputMode="numeric"
            />
            <DecimalField
              control={control}
              name="occurrenceCount"
              label="In all"
              accessibilityLabel="Times in all"
              suffix="times"
              inputMode="numeric"
            />
          </Grid>
          <RepeatSummary {...props} />
        </Column>
      )}
    </RowGroup>
  )
}

const styles = StyleSheet.create({ repeatFields: { padding: SPACING.lg } })
