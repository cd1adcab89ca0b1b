import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme'
import { formatWeekdayDate } from '@/domain/dateFormat'
import type { IsoDate } from '@/domain/dates'
import { formatCount, joinSpokenParts } from '@/domain/labels'
import { APPLICATION_TYPES, type PlannedApplication } from '@/domain/records'
import { useToday } from '@/hooks/useAppStore'
import { createThemedStyles, useTheme } from '@/hooks/useTheme'

interface DayCellProps {
  date: IsoDate
  plans: readonly PlannedApplication[]
  isSelected: boolean
  onSelect(date: IsoDate): void
}

/** One day of the month grid, with a dot for each type of plan on it. */
export function DayCell({ date, plans, isSelected, onSelect }: DayCellProps): ReactNode {
  const styles = useStyles()
  const { colors, tones } = useTheme()
  const today = useToday()
  const types = APPLICATION_TYPES.filter((type) => plans.some((plan) => plan.type === type))
  const accessibilityLabel = joinSpokenParts(
    formatWeekdayDate(date, today),
    date === today && 'today',
    plans.length > 0 && formatCount(plans.length, 'plan'),
  )

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.shape,
            pressed && styles.pressed,
            date === today && styles.today,
            isSelected && styles.selected,
          ]}
        >
          <Text
            variant="rowTitle"
            color={isSelected ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={1.5}
          >
            {Number(date.slice(8))}
          </Text>
          <View style={styles.dots}>
            {types.map((type) => (
              <View
                key={type}
                style={[
                  styles.dot,
                  { backgroundColor: isSelected ? colors.onPrimary : tones[type].color },
                ]}
              />
            ))}
          </View>
        </View>
      )}
    </Pressable>
  )
}

const DOT_SIZE = 6

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { alignItems: 'center', padding: 1 },
  shape: {
    width: '100%',
    maxWidth: 48,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.tile,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  today: { borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
  dots: { flexDirection: 'row', gap: 3, height: DOT_SIZE },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.full },
}))
