import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { TabHeader } from '@/components/ui/Headers'
import { Screen } from '@/components/ui/Screen'
import { useAppStore } from '@/hooks/useAppStore'
import { loadStore } from '@/store/loadStore'

export function RecoveryScreen(): ReactNode {
  const store = useAppStore()
  return (
    <Screen header={<TabHeader title="Your records didn’t open" />}>
      <Button label="Try again" onPress={() => loadStore(store)} />
    </Screen>
  )
}
