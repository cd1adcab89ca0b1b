import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { BRAND_COLORS } from '@/constants/colors'

const STRIPE_WIDTH = 34
const STRIPE_HEIGHT = 600
const STRIPE_SLANT = 240
const STRIPE_COUNT = 24

const STRIPES_PATH = Array.from(
  { length: STRIPE_COUNT },
  (_, stripeIndex) =>
    `M${(stripeIndex * 2 + 1) * STRIPE_WIDTH} 0h${STRIPE_WIDTH}l${-STRIPE_SLANT} ${STRIPE_HEIGHT}h${-STRIPE_WIDTH}z`,
).join('')

/** The brand gradient with mowing stripes. It fills its parent. */
export function StripedBackground({ borderRadius = 0 }: { borderRadius?: number }): ReactNode {
  return (
    <LinearGradient
      aria-hidden
      colors={BRAND_COLORS.gradient}
      locations={[0, 0.6, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius, overflow: 'hidden' }]}
    >
      <Svg width="100%" height="100%">
        <Path d={STRIPES_PATH} fill={BRAND_COLORS.stripe} />
      </Svg>
    </LinearGradient>
  )
}
