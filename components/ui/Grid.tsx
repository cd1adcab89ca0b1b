import { Children, isValidElement, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { SPACING } from '@/constants/theme'

interface GridProps {
  /** Children wrap to the next line below this width, which grows with the text size. */
  minColumnWidth?: number
  children: ReactNode
}

/** Equal columns for fields, buttons and tiles. */
export function Grid({ minColumnWidth = 140, children }: GridProps): ReactNode {
  const { fontScale } = useWindowDimensions()
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minColumnWidth * fontScale }
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={cellStyle}>
            {child}
          </View>
        ))}
    </View>
  )
}
