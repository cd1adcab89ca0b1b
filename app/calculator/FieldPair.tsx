import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { SPACING } from '@/constants/theme'

/** Widths in points: a short figure, and a long figure or unit. They stack when they do not fit. */
const FIELD_WIDTHS = { narrow: 110, wide: 180 }

export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  return <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md }}>{children}</View>
}

export function FieldCell({
  size,
  children,
}: {
  size: keyof typeof FIELD_WIDTHS
  children: ReactNode
}): ReactNode {
  const flexBasis = FIELD_WIDTHS[size] * useWindowDimensions().fontScale
  return <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{children}</View>
}
