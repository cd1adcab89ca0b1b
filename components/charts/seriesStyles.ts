import type { PathProps } from 'react-native-svg'

import type { Colors } from '@/constants/colors'

export type SeriesName = 'applied' | 'projected' | 'previous' | 'goal'

/** Each series differs in width or dash pattern as well as in colour. */
export function getSeriesStyle(seriesName: SeriesName, colors: Colors): PathProps {
  const seriesStyle = {
    applied: { stroke: colors.primary, strokeWidth: 3 },
    projected: { stroke: colors.primary, strokeWidth: 2, strokeDasharray: [4, 5] },
    previous: { stroke: colors.borderStrong, strokeWidth: 1.5 },
    goal: { stroke: colors.textSecondary, strokeWidth: 1.5, strokeDasharray: [1, 5] },
  }[seriesName]
  return { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round', ...seriesStyle }
}
