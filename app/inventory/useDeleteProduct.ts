import type { Database } from '@/domain/database'
import { formatCount, formatEntryCount } from '@/domain/labels'
import { listProductCaps, listProductPlans } from '@/domain/products'
import { getProductApplications } from '@/domain/queries'
import type { Product } from '@/domain/records'
import { useAppStore } from '@/hooks/useAppStore'
import { useRequestConfirmation, useShowToast } from '@/hooks/useOverlay'
import { useRunWrite } from '@/hooks/useRunWrite'
import { deleteProduct } from '@/store/productActions'

function describeDeletion(database: Database, { id: productId, name }: Product): string {
  const entryCount = getProductApplications(database, productId).length
  const capCount = listProductCaps(database, productId).length
  return [
    `${name} will leave your inventory, and this can’t be undone.`,
    capCount > 0 && `${formatCount(capCount, 'cap')} will be removed.`,
    entryCount > 0 && `History keeps ${formatEntryCount(entryCount)} under its name.`,
    listProductPlans(database, productId).length > 0 && 'Your plans for it stay.',
  ]
    .filter(Boolean)
    .join(' ')
}

/** The returned function asks for confirmation, and resolves with whether `product` was deleted. */
export function useDeleteProduct(product: Product): () => Promise<boolean> {
  const store = useAppStore()
  const requestConfirmation = useRequestConfirmation()
  const runWrite = useRunWrite()
  const showToast = useShowToast()

  return async function confirmAndDelete() {
    const choice = await requestConfirmation({
      title: 'Delete this product?',
      message: describeDeletion(store.getState().database, product),
      confirmLabel: 'Delete product',
      cancelLabel: 'Keep product',
      isDestructive: true,
    })
    const isDeleted = choice === 'confirmed' && (await runWrite(deleteProduct(store, product.id)))
    if (isDeleted) showToast({ message: 'Product deleted' })
    return isDeleted
  }
}
