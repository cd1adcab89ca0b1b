import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { BRAND_COLORS } from '@/constants/colors'
import { RADIUS, SPACING } from '@/constants/theme'

import { Row } from './Layout'
import { StripedBackground } from './StripedBackground'

/** A one-line `SummaryCard` for a live result above the keyboard. */
export function SummaryBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row accessible justify="space-between" isWrapping style={styles.bar}>
      <StripedBackground borderRadius={RADIUS.field} />
      {children}
    </Row>
  )
}

const styles = StyleSheet.create({
  bar: {
    borderRadius: RADIUS.field,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: BRAND_COLORS.gradient[1],
  },
})
