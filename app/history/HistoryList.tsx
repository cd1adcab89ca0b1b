import { useScrollToTop } from '@react-navigation/native'
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list'
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { KeyboardSpacer } from '@/components/ui/KeyboardSpacer'
import { RowGroupItem } from '@/components/ui/RowGroup'
import { useListContentStyle } from '@/components/ui/Screen'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { SPACING } from '@/constants/theme'
import { formatMonth } from '@/domain/dateFormat'
import {
  calculateEntryTotals,
  formatEntryTotals,
  groupByMonth,
  type HistoryEntry,
  type MonthGroup,
} from '@/domain/history'
import type { HistoryFilter } from '@/domain/historyFilter'
import { useFormatter } from '@/hooks/useFormatter'

import { EntryRow } from './EntryRow'

type ListItem = MonthGroup | HistoryEntry

function isMonthGroup(item: ListItem | undefined): item is MonthGroup {
  return item !== undefined && 'entries' in item
}

function getItemKey(item: ListItem): string {
  return isMonthGroup(item) ? item.startDate : item.id
}

function getItemType(item: ListItem): string {
  return isMonthGroup(item) ? 'month' : item.recordType
}

/** Totals are calculated here, so only for the months on screen. */
function MonthHeader({ month }: { month: MonthGroup }): ReactNode {
  const formatter = useFormatter()
  return (
    <View style={styles.monthHeader}>
      <SectionHeader
        variant="overline"
        title={formatMonth(month.startDate)}
        detail={formatEntryTotals(calculateEntryTotals(month.entries), formatter)}
      />
    </View>
  )
}

interface HistoryListProps {
  /** Newest first. */
  entries: readonly HistoryEntry[]
  /** A change scrolls the list to the top. */
  filter: HistoryFilter
  emptyState: ReactElement
}

export function HistoryList({ entries, filter, emptyState }: HistoryListProps): ReactNode {
  const listRef = useRef<FlashListRef<ListItem>>(null)
  const contentStyle = useListContentStyle()
  const items = useMemo(
    () => groupByMonth(entries).flatMap((month): ListItem[] => [month, ...month.entries]),
    [entries],
  )

  useScrollToTop(listRef)
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [filter])

  function renderItem({ item, index }: ListRenderItemInfo<ListItem>): ReactElement {
    if (isMonthGroup(item)) return <MonthHeader month={item} />
    return (
      <RowGroupItem
        isFirst={isMonthGroup(items[index - 1])}
        isLast={index === items.length - 1 || isMonthGroup(items[index + 1])}
      >
        <EntryRow entry={item} />
      </RowGroupItem>
    )
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
      ListFooterComponent={KeyboardSpacer}
      // When enabled, a row that is added or restored at the top lands out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  )
}

const styles = StyleSheet.create({
  monthHeader: { paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
  emptyState: { paddingTop: SPACING.sm },
})
