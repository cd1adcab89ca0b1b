import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'

import { useOverlayState, useOverlayStore } from '@/hooks/useOverlay'
import type { ConfirmationResult } from '@/store/overlayStore'

import { Button } from './Button'
import { IconTile } from './IconTile'
import { Sheet } from './Sheet'
import { Text } from './Text'

/** Draws the confirmation that `useRequestConfirmation` asks for. */
export function ConfirmationHost(): ReactNode {
  const store = useOverlayStore()
  const confirmation = useOverlayState((state) => state.confirmation)
  if (!confirmation) return null

  const { title, message, detail, confirmLabel, cancelLabel, isDestructive, resolve } = confirmation
  function closeWithResult(result: ConfirmationResult): void {
    store.setState({ confirmation: null })
    resolve(result)
  }
  const confirmProps = { label: confirmLabel, onPress: () => closeWithResult('confirmed') }
  const cancelProps = {
    label: cancelLabel ?? 'Cancel',
    onPress: () => closeWithResult('cancelled'),
  }

  return (
    <Sheet
      key={title}
      title={title}
      leading={isDestructive && <IconTile icon={TriangleAlert} tone="danger" size={44} />}
      onClose={() => closeWithResult('dismissed')}
    >
      <Text color="textSecondary">{message}</Text>
      {detail}
      <Button {...(isDestructive ? cancelProps : confirmProps)} />
      {isDestructive ? (
        <Button variant="danger" {...confirmProps} />
      ) : (
        !!cancelLabel && <Button variant="secondary" {...cancelProps} />
      )}
    </Sheet>
  )
}
