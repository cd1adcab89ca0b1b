import type { ReactNode } from 'react'

import { StackHeader } from '@/components/ui/Headers'
import { Screen } from '@/components/ui/Screen'

export function SettingsScreen(): ReactNode {
  return <Screen header={<StackHeader title="Settings" />}>{null}</Screen>
}
