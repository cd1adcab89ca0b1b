import type { ReactNode } from 'react'

import { StackHeader } from '@/components/ui/Headers'
import { Screen } from '@/components/ui/Screen'

export function ProductFormScreen(): ReactNode {
  return <Screen header={<StackHeader title="ProductForm" />}>{null}</Screen>
}
