import type { ReactNode } from 'react'

import { TabHeader } from '@/components/ui/Headers'
import { Screen } from '@/components/ui/Screen'

export function CalculatorScreen(): ReactNode {
  return <Screen header={<TabHeader title="Calculator" />}>{null}</Screen>
}
