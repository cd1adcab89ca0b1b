import type { ReactNode } from 'react'

import { StackHeader } from '@/components/ui/Headers'
import { Screen } from '@/components/ui/Screen'

export function RestockFormScreen(): ReactNode {
  return <Screen header={<StackHeader title="RestockForm" />}>{null}</Screen>
}
