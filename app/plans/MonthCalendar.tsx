import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { IconButton } from '@/components/ui/IconButton'
import { Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme'
import { formatMonth, WEEKDAY_NAMES } from '@/domain/dateFormat'
import type { IsoDate } from '@/domain/dates'
import { createMonthGrid, DAYS_PER_WEEK } from '@/domain/planSchedule'
import type { PlannedApplication } from '@/domain/records'
import { useServices } from '@/hooks/useAppStore'
import { useContentInsets } from '@/hooks/useContentInsets'

import { DayCell } from './DayCell'

interface MonthCalendarProps {
  /** Its month is the one shown. */
  selectedDate: IsoDate
  plansByDate: ReadonlyMap<IsoDate, readonly PlannedApplication[]>
  onSelectDate(date: IsoDate): void
  onShiftMonth(monthOffset: 1 | -1): void
}

const MIN_GRID_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_SIZE

/** On a narrow phone the card gives up its padding, then the page gutter, to keep 44 pt days. */
function useCardInsets(): { paddingHorizontal: number; marginHorizontal: number } {
  const { width } = useWindowDimensions()
  const spareWidth = (width - MIN_GRID_WIDTH) / 2 - useContentInsets().horizontal
  return {
    paddingHorizontal: Math.max(0, Math.min(SPACING.md, spareWidth)),
    marginHorizontal: Math.min(0, spareWidth),
  }
}

export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const { selectedDate, plansByDate, onSelectDate, onShiftMonth } = props
  const { firstWeekday } = useServices().locale
  const cardInsets = useCardInsets()
  const weekdayNames = [
    ...WEEKDAY_NAMES.slice(firstWeekday),
    ...WEEKDAY_NAMES.slice(0, firstWeekday),
  ]

  return (
    <Card style={[styles.card, cardInsets]}>
      <Row gap="none">
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          accessibilityLabel="Previous month"
          onPress={() => onShiftMonth(-1)}
        />
        <Text
          role="heading"
          accessibilityLiveRegion="polite"
          variant="section"
          align="center"
          style={styles.cell}
        >
          {formatMonth(selectedDate)}
        </Text>
        <IconButton
          icon={ChevronRight}
          variant="plain"
          accessibilityLabel="Next month"
          onPress={() => onShiftMonth(1)}
        />
      </Row>
      <Row aria-hidden gap="none">
        {weekdayNames.map((name) => (
          <Text
            key={name}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.cell}
          >
            {name[0]}
          </Text>
        ))}
      </Row>
      <View role="radiogroup" accessibilityLabel="Day">
        {createMonthGrid(selectedDate, firstWeekday).map((week, weekIndex) => (
          <Row key={weekIndex} gap="none">
            {week.map((date, columnIndex) => (
              <View key={columnIndex} style={styles.cell}>
                {date && (
                  <DayCell
                    date={date}
                    plans={plansByDate.get(date) ?? []}
                    isSelected={date === selectedDate}
                    onSelect={onSelectDate}
                  />
                )}
              </View>
            ))}
          </Row>
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  cell: { flex: 1 },
})
