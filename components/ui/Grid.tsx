import { Children, isValidElement, type ReactNode } from 'react'
import { useWindowDimensions, View, type ViewStyle } from 'react-native'

import { SPACING } from '@/constants/theme'

interface GridProps {
  /**
   * Children wrap to the next line below this width, which grows with the text size. An
   * array gives each child its own width.
   */
  minColumnWidth?: number | readonly number[]
  children: ReactNode
}

/** Columns for fields, buttons and tiles. */
export function Grid({ minColumnWidth = 140, children }: GridProps): ReactNode {
  const { fontScale } = useWindowDimensions()

  function getCellStyle(columnIndex: number): ViewStyle {
    const minWidth =
      typeof minColumnWidth === 'number' ? minColumnWidth : (minColumnWidth[columnIndex] ?? 0)
    return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale }
  }

  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, columnIndex) => (
          <View key={child.key} style={getCellStyle(columnIndex)}>
            {child}
          </View>
        ))}
    </View>
  )
}
