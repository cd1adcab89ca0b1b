import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'

import { Input, type InputProps } from './Input'
import { IconButton } from '../ui/IconButton'

/** The search field that opens under a tab's header. It takes the focus when it mounts. */
export function SearchInput({
  onClose,
  ...inputProps
}: InputProps & { onClose(): void }): ReactNode {
  return (
    <Input
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      suffix={
        <IconButton icon={X} variant="plain" accessibilityLabel="Close search" onPress={onClose} />
      }
      {...inputProps}
    />
  )
}
