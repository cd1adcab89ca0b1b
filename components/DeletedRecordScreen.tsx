import { useNavigation } from '@react-navigation/native'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'

import { EmptyState } from './ui/EmptyState'
import { StackHeader } from './ui/Headers'
import { Screen } from './ui/Screen'

interface DeletedRecordScreenProps {
  /** The title of the form that it replaces. */
  title: string
  recordLabel: 'entry' | 'plan'
}

/** Replaces an edit form whose record was deleted before the form opened. */
export function DeletedRecordScreen({ title, recordLabel }: DeletedRecordScreenProps): ReactNode {
  const navigation = useNavigation()
  return (
    <Screen header={<StackHeader title={title} isForm />}>
      <EmptyState
        icon={SearchX}
        tone="other"
        title={`This ${recordLabel} was deleted`}
        message="It, or its lawn, was removed on this or another device."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  )
}
