import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'

import { Input } from '@/components/form/Input'
import { IconButton } from '@/components/ui/IconButton'

interface HistorySearchProps {
  text: string
  onChangeText(text: string): void
  onClose(): void
}

export function HistorySearch({ text, onChangeText, onClose }: HistorySearchProps): ReactNode {
  return (
    <Input
      label="Search names and notes"
      value={text}
      onChangeText={onChangeText}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      suffix={
        <IconButton icon={X} variant="plain" accessibilityLabel="Close search" onPress={onClose} />
      }
    />
  )
}
