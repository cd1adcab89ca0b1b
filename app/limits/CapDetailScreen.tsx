import { useIsFocused } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import { useEffect, type ReactNode } from 'react'

import { StackHeader } from '@/components/ui/Headers'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'

import { CapEntryList } from './CapEntryList'
import { useCapUsages } from './useCapUsages'
import { useSeasonSubtitle } from './useSeasonSubtitle'
import type { ScreenProps } from '../navigation/routes'

export function CapDetailScreen({ navigation, route }: ScreenProps<'CapDetail'>): ReactNode {
  const { capId } = route.params
  const subtitle = useSeasonSubtitle()
  const usage = useCapUsages().find(({ cap }) => cap.id === capId)

  // The cap can be deleted in its form, with its product, or on another device.
  const shouldClose = useIsFocused() && !usage
  useEffect(() => {
    if (shouldClose) navigation.goBack()
  }, [shouldClose, navigation])

  const editButton = (
    <IconButton
      icon={Pencil}
      accessibilityLabel="Edit cap"
      onPress={() => navigation.navigate('CapForm', { capId })}
    />
  )
  return (
    <Screen
      header={<StackHeader title="Product cap" subtitle={subtitle} actions={editButton} />}
      isScrollable={false}
    >
      {usage && <CapEntryList usage={usage} />}
    </Screen>
  )
}
