import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useEffect, type ReactNode } from 'react'
import { AccessibilityInfo } from 'react-native'

import type { SaveStatus } from './useFormSave'
import { AlertRow } from '../ui/AlertRow'
import { Button } from '../ui/Button'

const FAILURE_MESSAGE = 'What you typed is still here. Free up some storage and try again.'

export function SaveButton({
  label,
  status,
  onPress,
}: {
  label: string
  status: SaveStatus
  onPress(): void
}): ReactNode {
  useEffect(() => {
    if (status === 'failed')
      AccessibilityInfo.announceForAccessibility(`Not saved. ${FAILURE_MESSAGE}`)
    if (status === 'invalid')
      AccessibilityInfo.announceForAccessibility('Not saved. Check the marked fields.')
  }, [status])

  return (
    <>
      {status === 'failed' && (
        <AlertRow tone="danger" icon={TriangleAlert} title="Not saved" message={FAILURE_MESSAGE} />
      )}
      <Button label={label} isBusy={status === 'saving'} onPress={onPress} />
    </>
  )
}
