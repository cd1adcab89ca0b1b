import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'

import { useRequestConfirmation } from '@/hooks/useOverlay'

/** Asks before a form with edits closes. Returns a function that closes it without asking. */
export function useDiscardGuard(hasEdits: boolean): () => void {
  const navigation = useNavigation()
  const requestConfirmation = useRequestConfirmation()
  const isCloseApproved = useRef(false)

  usePreventRemove(hasEdits, async ({ data }) => {
    if (!isCloseApproved.current) {
      const result = await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      })
      if (result !== 'confirmed') return
    }
    navigation.dispatch(data.action)
  })

  return function closeForm() {
    isCloseApproved.current = true
    // The screen is already gone when the save or delete changed the selected property.
    if (navigation.isFocused()) navigation.goBack()
  }
}
