import type { ReactNode } from 'react'
import { View, type ViewProps, type ViewStyle } from 'react-native'

import { SPACING } from '@/constants/theme'

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none'
  align?: ViewStyle['alignItems']
  justify?: ViewStyle['justifyContent']
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean
}

export function Column({
  gap = 'md',
  align,
  justify,
  isFlexible,
  style,
  ...props
}: LayoutProps): ReactNode {
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  }
  return <View style={[layout, style]} {...props} />
}

/** A wrapping row keeps `gap` between items and no gap between lines. */
export function Row({
  align = 'center',
  isWrapping,
  style,
  ...props
}: LayoutProps & { isWrapping?: boolean }): ReactNode {
  const layout: ViewStyle = isWrapping
    ? { flexDirection: 'row', flexWrap: 'wrap', rowGap: 0 }
    : { flexDirection: 'row' }
  return <Column align={align} style={[layout, style]} {...props} />
}
