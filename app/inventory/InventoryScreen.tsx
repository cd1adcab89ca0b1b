import type { ReactNode } from 'react'

import { TabHeader } from '@/components/ui/Headers'
import { Screen } from '@/components/ui/Screen'

export function InventoryScreen(): ReactNode {
  return <Screen header={<TabHeader title="Inventory" />}>{null}</Screen>
}
