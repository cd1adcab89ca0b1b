import { useNavigation } from '@react-navigation/native'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { MAX_HEADER_FONT_SCALE, MIN_TOUCH_SIZE } from '@/constants/theme'

import { IconButton } from './IconButton'
import { Column, Row } from './Layout'
import { Text } from './Text'

interface HeaderProps {
  title: string
  subtitle?: string
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode
}

/** The large header of a tab. */
export function TabHeader({ title, subtitle, actions }: HeaderProps): ReactNode {
  return (
    <Row gap="sm">
      <Column gap="none" isFlexible>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  )
}

/** A longer title, such as a product's name, uses the smaller size. */
const MAX_LARGE_TITLE_LENGTH = 32

/** The centred header of a pushed screen. It has room for one action. */
export function StackHeader({
  title,
  subtitle,
  actions,
  isForm,
}: HeaderProps & { isForm?: boolean }): ReactNode {
  const navigation = useNavigation()

  function closeScreen(): void {
    // A second tap during the transition would also close the screen below.
    if (navigation.isFocused()) navigation.goBack()
  }

  return (
    <Row gap="sm">
      <IconButton
        icon={isForm ? X : ArrowLeft}
        accessibilityLabel={isForm ? 'Close' : 'Back'}
        onPress={closeScreen}
      />
      <Column gap="none" isFlexible>
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'rowTitle' : 'section'}
          align="center"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </Column>
      <View style={{ width: MIN_TOUCH_SIZE }}>{actions}</View>
    </Row>
  )
}
