import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { ToneName } from '@/constants/colors'
import { SPACING } from '@/constants/theme'

import { Button } from './Button'
import { Card } from './Card'
import { IconTile } from './IconTile'
import { Column } from './Layout'
import { Text } from './Text'

interface EmptyStateProps {
  icon: LucideIcon
  tone?: ToneName
  title: string
  message: string
  action?: { label: string; onPress(): void }
}

export function EmptyState({
  icon,
  tone = 'fertilizer',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={52} />
      <Column gap="xs">
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button size="small" {...action} />}
    </Card>
  )
}

const styles = StyleSheet.create({ card: { alignItems: 'center', padding: SPACING.xl } })
