import { useNavigation } from '@react-navigation/native'
import PackageX from 'lucide-react-native/icons/package-x'
import type { ReactNode } from 'react'

import { EmptyState } from '@/components/ui/EmptyState'
import { StackHeader } from '@/components/ui/Headers'
import { Screen } from '@/components/ui/Screen'

export function DeletedProductScreen(): ReactNode {
  const navigation = useNavigation()
  return (
    <Screen header={<StackHeader title="Product" />}>
      <EmptyState
        icon={PackageX}
        tone="other"
        title="This product was deleted"
        message="Its entries are still in History, under its name."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  )
}
