import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { Pressable, useWindowDimensions, View, type AccessibilityProps } from 'react-native'

import type { ToneName } from '@/constants/colors'
import { SPACING } from '@/constants/theme'
import { joinSpokenParts } from '@/domain/labels'
import { createThemedStyles, useTheme } from '@/hooks/useTheme'

import { Badge, type BadgeProps } from './Badge'
import { Text } from './Text'

export interface ListRowProps extends AccessibilityProps {
  title: string
  subtitle?: string
  /** Follows the title. */
  badge?: BadgeProps
  value?: string
  valueTone?: ToneName
  valueCaption?: string
  leading?: ReactNode
  /** Decoration only: the whole row is one control. */
  trailing?: ReactNode
  hasChevron?: boolean
  onPress?(): void
}

/** From this text scale on, the value moves below the title. */
const STACKED_FONT_SCALE = 1.3

export function ListRow(props: ListRowProps): ReactNode {
  const {
    title,
    subtitle,
    badge,
    value,
    valueTone,
    valueCaption,
    leading,
    trailing,
    hasChevron,
    onPress,
    ...accessibilityProps
  } = props
  const styles = useStyles()
  const { colors } = useTheme()
  const isStacked = useWindowDimensions().fontScale >= STACKED_FONT_SCALE
  const valueAlign = isStacked ? 'left' : 'right'

  const content = (
    <>
      {leading}
      <View style={isStacked ? styles.stackedBody : styles.body}>
        <View style={!isStacked && styles.texts}>
          <View style={styles.titleLine}>
            <Text variant="rowTitle" style={styles.title}>
              {title}
            </Text>
            {badge && <Badge {...badge} />}
          </View>
          {!!subtitle && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <View style={isStacked ? styles.stackedValues : styles.values}>
            <Text variant="rowTitle" tone={valueTone} align={valueAlign} isTabular>
              {value}
            </Text>
            {!!valueCaption && (
              <Text variant="caption" color="textSecondary" align={valueAlign}>
                {valueCaption}
              </Text>
            )}
          </View>
        )}
      </View>
      {trailing}
      {hasChevron && <ChevronRight size={18} color={colors.textSecondary} />}
    </>
  )

  if (!onPress)
    return (
      <View accessible style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    )
  return (
    <Pressable
      role="button"
      accessibilityLabel={joinSpokenParts(title, badge?.label, subtitle, value, valueCaption)}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedBody: { flex: 1, gap: SPACING.xs },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  values: { maxWidth: '55%' },
  stackedValues: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
}))
