import { useFocusEffect } from '@react-navigation/native'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import PackagePlus from 'lucide-react-native/icons/package-plus'
import Pencil from 'lucide-react-native/icons/pencil'
import { useCallback, type ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { Grid } from '@/components/ui/Grid'
import { StackHeader } from '@/components/ui/Headers'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { findRecord } from '@/domain/queries'
import { useAppState, useAppStore } from '@/hooks/useAppStore'

import { DeletedProductScreen } from './DeletedProductScreen'
import { ProductOverview } from './ProductOverview'
import { StockMovementList } from './StockMovementList'
import type { ScreenProps } from '../navigation/routes'

export function ProductDetailScreen({
  navigation,
  route,
}: ScreenProps<'ProductDetail'>): ReactNode {
  const { productId } = route.params
  const store = useAppStore()
  const product = useAppState(({ database }) => findRecord(database, 'product', productId))

  // Closes on the way back from the form that deleted the product. A deletion that is merged while
  // this screen has focus is explained instead.
  useFocusEffect(
    useCallback(() => {
      if (!findRecord(store.getState().database, 'product', productId)) navigation.goBack()
    }, [store, navigation, productId]),
  )

  if (!product) return <DeletedProductScreen />

  const editButton = (
    <IconButton
      icon={Pencil}
      accessibilityLabel="Edit product"
      onPress={() => navigation.navigate('ProductForm', { productId })}
    />
  )
  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title="Product" actions={editButton} />}
      footer={
        <Grid minColumnWidth={120}>
          <Button
            label="Recount"
            variant="secondary"
            icon={ClipboardCheck}
            onPress={() => navigation.navigate('RecountForm', { productId })}
          />
          <Button
            label="Restock"
            icon={PackagePlus}
            onPress={() => navigation.navigate('RestockForm', { productId })}
          />
        </Grid>
      }
    >
      <StockMovementList productId={productId} header={<ProductOverview product={product} />} />
    </Screen>
  )
}
