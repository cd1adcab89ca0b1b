import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Column, Row } from '@/components/ui/Layout'
import { StripedBackground } from '@/components/ui/StripedBackground'
import { Text } from '@/components/ui/Text'
import { BRAND_COLORS } from '@/constants/colors'
import { RADIUS, SPACING } from '@/constants/theme'

interface PreviewFigure {
  label: string
  value: string
  /** Shown when it differs from `value`. */
  previousValue?: string
}

/** The live result of a stock form, short enough to stay pinned above the keyboard. */
export function StockPreview({ figures }: { figures: PreviewFigure[] }): ReactNode {
  return (
    <Row align="flex-start" isWrapping style={styles.container}>
      <StripedBackground borderRadius={RADIUS.button} />
      {figures.map(({ label, value, previousValue = value }) => (
        <Column key={label} accessible gap="none" style={styles.figure}>
          <Text variant="caption" color="onBrandSecondary">
            {label}
          </Text>
          <Text variant="figure" color="highlight" isTabular>
            {value}
          </Text>
          {previousValue !== value && (
            <Text variant="caption" color="onBrandSecondary">
              {`was ${previousValue}`}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  container: {
    borderRadius: RADIUS.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: BRAND_COLORS.gradient[1],
  },
  figure: { flexGrow: 1, minWidth: '40%' },
})
