import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { CATEGORY_ICONS, type Category } from '@/constants/categoryIcons'
import type { ToneName } from '@/constants/colors'
import { RADIUS } from '@/constants/theme'
import { useTheme } from '@/hooks/useTheme'

interface IconTileProps {
  icon: LucideIcon
  tone: ToneName
  size?: number
}

export function IconTile({ icon: Icon, tone, size = 40 }: IconTileProps): ReactNode {
  const { color, tint } = useTheme().tones[tone]
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor: tint }]}>
      <Icon size={size / 2} color={color} />
    </View>
  )
}

export function CategoryTile({ category, size }: { category: Category; size?: number }): ReactNode {
  return <IconTile icon={CATEGORY_ICONS[category]} tone={category} size={size} />
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.tile, alignItems: 'center', justifyContent: 'center' },
})
