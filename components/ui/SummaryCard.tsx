import type { ReactNode } from 'react'
import { View } from 'react-native'

import { BRAND_COLORS } from '@/constants/colors'
import { RADIUS, SPACING } from '@/constants/theme'
import { createThemedStyles } from '@/hooks/useTheme'

import { Row } from './Layout'
import { StripedBackground } from './StripedBackground'
import { Text } from './Text'

interface SummaryCardProps {
  title: string
  /** Sits opposite the title. */
  accessory?: ReactNode
  children: ReactNode
}

/** The dark green card. Text on it uses the colours `onBrand`, `onBrandSecondary` and `highlight`. */
export function SummaryCard({ title, accessory, children }: SummaryCardProps): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.card}>
      <StripedBackground borderRadius={RADIUS.summaryCard} />
      <Row justify="space-between">
        <Text variant="overline" color="onBrandSecondary" style={styles.shrink}>
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </View>
  )
}

/** Longer figures use the smaller size, so that they fit a 320 pt screen. */
const MAX_LARGE_FIGURE_LENGTH = 8

export function SummaryFigure({ value, unit }: { value: string; unit?: string }): ReactNode {
  const styles = useStyles()
  return (
    <Row accessible align="baseline" gap="sm" isWrapping>
      <Text
        variant={value.length > MAX_LARGE_FIGURE_LENGTH ? 'figureMedium' : 'figureLarge'}
        color="onBrand"
        style={styles.shrink}
      >
        {value}
      </Text>
      {!!unit && (
        <Text color="onBrandSecondary" style={styles.shrink}>
          {unit}
        </Text>
      )}
    </Row>
  )
}

const useStyles = createThemedStyles(({ shadows }) => ({
  card: {
    backgroundColor: BRAND_COLORS.gradient[1],
    borderRadius: RADIUS.summaryCard,
    boxShadow: shadows.floating,
    padding: SPACING.gutter,
    gap: SPACING.sm,
  },
  shrink: { flexShrink: 1 },
}))
