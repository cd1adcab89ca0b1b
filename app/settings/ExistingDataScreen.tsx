import type { ReactNode } from 'react'

import { StackHeader } from '@/components/ui/Headers'
import { Screen } from '@/components/ui/Screen'

export function ExistingDataScreen(): ReactNode {
  return <Screen header={<StackHeader title="ExistingData" />}>{null}</Screen>
}
