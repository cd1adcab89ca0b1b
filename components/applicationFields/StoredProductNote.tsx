import Info from 'lucide-react-native/icons/info'
import type { ReactNode } from 'react'

import { formatAnalysis } from '@/domain/labels'
import { isAnalysisChanged } from '@/domain/products'
import { findRecord } from '@/domain/queries'
import type { Application } from '@/domain/records'
import { useDatabase } from '@/hooks/useAppStore'

import { AlertRow } from '../ui/AlertRow'

/** Explains the figures of an application whose product was deleted or changed since. */
export function StoredProductNote({ application }: { application: Application }): ReactNode {
  const product = findRecord(useDatabase(), 'product', application.productId)
  if (product && !isAnalysisChanged(application, product)) return null
  return (
    <AlertRow
      tone="other"
      icon={Info}
      message={
        product
          ? `This entry keeps the ${formatAnalysis(application)} it was logged with. The product’s figures have changed since.`
          : 'No longer in your inventory. This entry keeps the figures it was logged with.'
      }
    />
  )
}
