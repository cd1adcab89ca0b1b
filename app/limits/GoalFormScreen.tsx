import type { ReactNode } from 'react'

import { StackHeader } from '@/components/ui/Headers'
import { Screen } from '@/components/ui/Screen'

export function GoalFormScreen(): ReactNode {
  return <Screen header={<StackHeader title="GoalForm" />}>{null}</Screen>
}
