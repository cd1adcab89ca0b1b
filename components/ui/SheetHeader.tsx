import X from 'lucide-react-native/icons/x'
import type { ReactNode, Ref } from 'react'
import type { Text as NativeText } from 'react-native'

import { IconButton } from './IconButton'
import { Column, Row } from './Layout'
import { Text } from './Text'

export interface SheetHeaderProps {
  title: string
  subtitle?: string
  /** An icon tile, which sits above the title. */
  leading?: ReactNode
  /** Called when the user dismisses the sheet; the parent must then stop rendering it. */
  onClose(): void
}

export function SheetHeader({
  title,
  subtitle,
  leading,
  titleRef,
  onClose,
}: SheetHeaderProps & { titleRef: Ref<NativeText> }): ReactNode {
  const titles = (
    <Column gap="none" isFlexible={!leading}>
      <Text ref={titleRef} accessible role="heading" variant="sheetTitle">
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </Column>
  )
  return (
    <>
      <Row justify="space-between">
        {leading || titles}
        <IconButton icon={X} variant="muted" accessibilityLabel="Dismiss" onPress={onClose} />
      </Row>
      {!!leading && titles}
    </>
  )
}
