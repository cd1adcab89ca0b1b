import { FlashList } from '@shopify/flash-list'
import { useMemo, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Column } from '@/components/ui/Layout'
import { RowGroupItem } from '@/components/ui/RowGroup'
import { useListContentStyle } from '@/components/ui/Screen'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { Text } from '@/components/ui/Text'
import { SPACING } from '@/constants/theme'
import type { StockMovement } from '@/domain/inventory'
import { isUsage, listStockMovements } from '@/domain/productUsage'
import { useDatabase } from '@/hooks/useAppStore'

import { StockMovementRow } from './StockMovementRow'

type MovementFilter = 'all' | 'restocks' | 'uses'

const FILTER_OPTIONS: { value: MovementFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'restocks', label: 'Restocks' },
  { value: 'uses', label: 'Uses' },
]

const EMPTY_MESSAGES: Record<MovementFilter, string> = {
  all: 'Nothing yet. Tap Restock to add what you bought.',
  restocks: 'No restocks yet. Tap Restock to add what you bought.',
  uses: 'Not used yet. Choose it when you log an application.',
}

/** Recounts are listed with the restocks. */
function matchesFilter(movement: StockMovement, filter: MovementFilter): boolean {
  if (filter === 'all') return true
  return filter === 'uses' ? isUsage(movement) : !isUsage(movement)
}

interface StockMovementListProps {
  productId: string
  /** Scrolls with the list, above its heading. */
  header: ReactNode
}

export function StockMovementList({ productId, header }: StockMovementListProps): ReactNode {
  const database = useDatabase()
  const contentStyle = useListContentStyle()
  const [filter, setFilter] = useState<MovementFilter>('all')
  const allMovements = useMemo(() => listStockMovements(database, productId), [database, productId])
  const movements = useMemo(
    () => allMovements.filter((movement) => matchesFilter(movement, filter)),
    [allMovements, filter],
  )

  return (
    <FlashList
      data={movements}
      keyExtractor={({ id }) => id}
      getItemType={({ recordType }) => recordType}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === movements.length - 1}>
          <StockMovementRow movement={item} />
        </RowGroupItem>
      )}
      ListHeaderComponent={
        <Column style={styles.header}>
          {header}
          <SectionHeader title="Restocks and uses" />
          {allMovements.length > 0 && (
            <SegmentedControl
              accessibilityLabel="Show"
              options={FILTER_OPTIONS}
              value={filter}
              onChange={setFilter}
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        <Card>
          <Text color="textSecondary" align="center">
            {EMPTY_MESSAGES[filter]}
          </Text>
        </Card>
      }
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  )
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
})
