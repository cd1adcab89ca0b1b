import type { ReactNode } from 'react'

import { StackHeader } from '@/components/ui/Headers'
import { Screen } from '@/components/ui/Screen'

export function LimitsScreen(): ReactNode {
  return <Screen header={<StackHeader title="Limits" />}>{null}</Screen>
}
