import type { ReactNode } from 'react'
import { Circle } from 'react-native-svg'

import type { Point } from '@/domain/seasonChart'
import { useTheme } from '@/hooks/useTheme'

export const TODAY_MARKER_RADIUS = 8

/** The outer ring tells it apart from the point of a step. */
export function TodayMarker({ x, y }: Point): ReactNode {
  const { colors } = useTheme()
  return (
    <>
      <Circle cx={x} cy={y} r={TODAY_MARKER_RADIUS} fill={colors.primary} opacity={0.28} />
      <Circle
        cx={x}
        cy={y}
        r={4.5}
        fill={colors.primary}
        stroke={colors.surface}
        strokeWidth={1.5}
      />
    </>
  )
}
