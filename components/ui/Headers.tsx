import { useNavigation } from '@react-navigation/native'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { MIN_TOUCH_SIZE } from '@/constants/theme'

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
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  )
}

/** The centred header of a pushed screen. It has room for one action. */
export function StackHeader({
  title,
  subtitle,
  actions,
  isForm,
}: HeaderProps & { isForm?: boolean }): ReactNode {
  const navigation = useNavigation()
  return (
    <Row gap="sm">
      <IconButton
        icon={isForm ? X : ArrowLeft}
        accessibilityLabel={isForm ? 'Close' : 'Back'}
        onPress={navigation.goBack}
      />
      <Column gap="none" isFlexible>
        <Text
          role="heading"
          variant="section"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        )}
      </Column>
      <View style={{ width: MIN_TOUCH_SIZE }}>{actions}</View>
    </Row>
  )
}
