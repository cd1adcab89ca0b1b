import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import Package from 'lucide-react-native/icons/package'
import SearchX from 'lucide-react-native/icons/search-x'
import { useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { EmptyState } from '@/components/ui/EmptyState'
import { KeyboardSpacer } from '@/components/ui/KeyboardSpacer'
import { RowGroupItem } from '@/components/ui/RowGroup'
import { Screen, useListContentStyle } from '@/components/ui/Screen'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { SPACING } from '@/constants/theme'
import { KIND_LABELS } from '@/domain/labels'
import { getProducts } from '@/domain/queries'
import { useAppState, useServices } from '@/hooks/useAppStore'

import { InventoryHeader } from './InventoryHeader'
import { listInventoryItems, type InventoryItem } from './inventoryItems'
import { InventorySummaryCard } from './InventorySummaryCard'
import { ProductRow } from './ProductRow'

function renderItem({ item }: { item: InventoryItem }): ReactElement {
  if (item.type === 'heading') {
    return (
      <View style={styles.heading}>
        <SectionHeader variant="overline" title={KIND_LABELS[item.id]} />
      </View>
    )
  }
  return (
    <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
      <ProductRow product={item.product} />
    </RowGroupItem>
  )
}

export function InventoryScreen(): ReactNode {
  const navigation = useNavigation()
  const { createId } = useServices()
  const contentStyle = useListContentStyle()
  const products = useAppState(({ database }) => getProducts(database))
  const [query, setQuery] = useState<string | null>(null)
  const items = useMemo(() => listInventoryItems(products, query ?? ''), [products, query])
  const hasProducts = products.length > 0

  function openProductForm(): void {
    setQuery(null)
    navigation.navigate('ProductForm', { productId: createId() })
  }

  const emptyState = hasProducts ? (
    <EmptyState
      icon={SearchX}
      tone="other"
      title="No product matches"
      message="Check the spelling, or search by kind or N-P-K."
      action={{ label: 'Clear search', onPress: () => setQuery(null) }}
    />
  ) : (
    <EmptyState
      icon={Package}
      title="No products yet"
      message="Add the bags and jugs in your shed to track what’s left and what it costs."
      action={{ label: 'Add your first product', onPress: openProductForm }}
    />
  )

  return (
    <Screen
      isScrollable={false}
      header={
        <InventoryHeader
          isSearchable={hasProducts}
          query={query}
          onChangeQuery={setQuery}
          onAddProduct={openProductForm}
        />
      }
    >
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        ListHeaderComponent={hasProducts && query === null ? <InventorySummaryCard /> : null}
        ListEmptyComponent={emptyState}
        ListFooterComponent={KeyboardSpacer}
        contentContainerStyle={{ ...contentStyle, paddingTop: SPACING.xs }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
})
