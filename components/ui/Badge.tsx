import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ToneName } from '@/constants/colors'
import { RADIUS, SPACING } from '@/constants/theme'
import { useTheme } from '@/hooks/useTheme'

import { Text } from './Text'

export interface BadgeProps {
  label: string
  tone: ToneName
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  const { tones } = useTheme()
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.full, paddingHorizontal: SPACING.sm, paddingVertical: 3 },
})
