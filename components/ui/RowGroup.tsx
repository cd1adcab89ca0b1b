import { Children, isValidElement, type ReactNode } from 'react'
import { View } from 'react-native'

import { RADIUS, SPACING } from '@/constants/theme'
import { createThemedStyles } from '@/hooks/useTheme'

interface RowGroupItemProps {
  isFirst: boolean
  isLast: boolean
  children: ReactNode
}

/** One slice of a card of rows. A virtualized list renders these directly. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactNode {
  const styles = useStyles()
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  )
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles()
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View style={styles.group}>
      {rows.map((row, rowIndex) => (
        <RowGroupItem key={row.key} isFirst={rowIndex === 0} isLast={rowIndex === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  group: { borderRadius: RADIUS.card, boxShadow: shadows.card },
  item: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border },
}))
