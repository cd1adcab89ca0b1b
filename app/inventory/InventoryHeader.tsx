import Plus from 'lucide-react-native/icons/plus'
import Search from 'lucide-react-native/icons/search'
import type { ReactNode } from 'react'

import { SearchInput } from '@/components/form/SearchInput'
import { TabHeader } from '@/components/ui/Headers'
import { IconButton } from '@/components/ui/IconButton'

interface InventoryHeaderProps {
  isSearchable: boolean
  /** Null while the search field is closed. */
  query: string | null
  onChangeQuery(query: string | null): void
  onAddProduct(): void
}

export function InventoryHeader(props: InventoryHeaderProps): ReactNode {
  const { isSearchable, query, onChangeQuery, onAddProduct } = props
  const isSearchOpen = query !== null
  return (
    <>
      <TabHeader
        title="Inventory"
        subtitle="Shared by all your lawns"
        actions={
          <>
            {isSearchable && !isSearchOpen && (
              <IconButton
                icon={Search}
                accessibilityLabel="Search"
                onPress={() => onChangeQuery('')}
              />
            )}
            <IconButton icon={Plus} accessibilityLabel="Add product" onPress={onAddProduct} />
          </>
        }
      />
      {isSearchable && isSearchOpen && (
        <SearchInput
          label="Search products"
          placeholder="Name, kind or N-P-K"
          value={query}
          onChangeText={onChangeQuery}
          onClose={() => onChangeQuery(null)}
        />
      )}
    </>
  )
}
