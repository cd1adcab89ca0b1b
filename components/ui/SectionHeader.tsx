import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { SPACING } from '@/constants/theme'

import { Row } from './Layout'
import { Text } from './Text'
import { TextButton } from './TextButton'

interface SectionHeaderProps {
  title: string
  /** `overline` heads a group inside a list. */
  variant?: 'section' | 'overline'
  detail?: string
  action?: { label: string; accessibilityLabel?: string; onPress(): void }
}

export function SectionHeader({
  title,
  variant = 'section',
  detail,
  action,
}: SectionHeaderProps): ReactNode {
  return (
    <Row justify="space-between" isWrapping style={styles.header}>
      <Text
        role="heading"
        variant={variant}
        color={variant === 'section' ? 'text' : 'textSecondary'}
      >
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
      {action && <TextButton {...action} />}
    </Row>
  )
}

const styles = StyleSheet.create({ header: { marginTop: SPACING.sm } })
