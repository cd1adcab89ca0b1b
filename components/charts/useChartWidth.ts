import { useWindowDimensions } from 'react-native'

import { SPACING } from '@/constants/theme'
import { useContentInsets } from '@/hooks/useContentInsets'

/** The inner width of a full-width `Card`. It needs no layout pass, so a chart draws at once. */
export function useChartWidth(): number {
  const { width } = useWindowDimensions()
  return width - 2 * (useContentInsets().horizontal + SPACING.lg)
}
