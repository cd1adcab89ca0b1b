import type { ReactNode } from 'react'

import { StackHeader } from '@/components/ui/Headers'
import { Screen } from '@/components/ui/Screen'

export function CapFormScreen(): ReactNode {
  return <Screen header={<StackHeader title="CapForm" />}>{null}</Screen>
}
