import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ToneName } from '@/constants/colors'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme'
import { joinSpokenParts } from '@/domain/labels'
import { useIsCompact } from '@/hooks/useContentInsets'
import { useTheme } from '@/hooks/useTheme'

import { Button } from './Button'
import { Column, Row } from './Layout'
import { PressableScale } from './PressableScale'
import { Text } from './Text'

interface AlertRowProps {
  tone: ToneName
  icon?: LucideIcon
  title?: string
  message?: string
  /** Makes the whole row a button. Use either this or `action`. */
  onPress?(): void
  action?: { label: string; onPress(): void }
}

export function AlertRow({
  tone,
  icon: Icon,
  title,
  message,
  onPress,
  action,
}: AlertRowProps): ReactNode {
  const { color, tint } = useTheme().tones[tone]
  const isCompact = useIsCompact()
  const style = [styles.container, { backgroundColor: tint }]
  const actionButton = action && <Button size="small" {...action} />
  const content = (
    <Row>
      {Icon && <Icon size={20} color={color} />}
      <Column gap="none" isFlexible>
        {!!title && (
          <Text variant="rowTitle" tone={tone}>
            {title}
          </Text>
        )}
        {!!message && (
          <Text variant="caption" tone={tone}>
            {message}
          </Text>
        )}
      </Column>
      {onPress && <ChevronRight size={18} color={color} />}
      {!isCompact && actionButton}
    </Row>
  )

  if (!onPress)
    return (
      <View style={style}>
        {content}
        {isCompact && actionButton}
      </View>
    )
  return (
    <PressableScale
      accessibilityLabel={joinSpokenParts(title, message)}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  container: {
    gap: SPACING.sm,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
})
