import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated'
import Svg, { Line } from 'react-native-svg'

import { Grass } from '@/components/Grass'
import { BRAND_COLORS } from '@/constants/colors'
import { RADIUS } from '@/constants/theme'
import { MAX_HEIGHT_IN } from '@/domain/limits'
import { useTheme } from '@/hooks/useTheme'

// In points. The grass is drawn once for `MAX_HEIGHT_IN` and scaled down to a lower cut.
const DRAWING_HEIGHT = 136
const MAX_CUT_HEIGHT = 100
const CUT_LINE_WIDTH = 2

const CLIPPINGS_OPACITY = 0.24
const ANIMATION_CONFIG = { duration: 220 }

const GRASS_LAYERS = [
  { color: BRAND_COLORS.grass[0], minHeight: 116, maxHeight: 136, spacing: 5, seed: 5 },
  { color: BRAND_COLORS.grass[1], minHeight: 104, maxHeight: 132, spacing: 6, seed: 23 },
  { color: BRAND_COLORS.grass[2], minHeight: 60, maxHeight: 112, spacing: 8, seed: 61 },
]

/** Grass cut at `heightIn`, with the removed tips faded above a dashed line. */
export function CutGrassDrawing({ heightIn }: { heightIn: number }): ReactNode {
  const { tones } = useTheme()
  const [width, setWidth] = useState(0)

  // The square root keeps a putting-green cut visible and a common one from looking bare.
  const targetHeight = MAX_CUT_HEIGHT * Math.sqrt(heightIn / MAX_HEIGHT_IN)
  const cutHeight = useDerivedValue(() => withTiming(targetHeight, ANIMATION_CONFIG))
  const grassStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: cutHeight.get() / MAX_CUT_HEIGHT }],
  }))
  const lineStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -cutHeight.get() }] }))

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      <Animated.View style={[styles.layer, grassStyle]}>
        <View style={styles.clippings}>
          <Grass layers={GRASS_LAYERS} width={width} height={DRAWING_HEIGHT} />
        </View>
        <View style={styles.layer}>
          <Grass layers={GRASS_LAYERS} width={width} height={MAX_CUT_HEIGHT} />
        </View>
      </Animated.View>
      <Animated.View style={[styles.layer, lineStyle]}>
        <Svg width={width} height={CUT_LINE_WIDTH}>
          <Line
            x2={width}
            y1={CUT_LINE_WIDTH / 2}
            y2={CUT_LINE_WIDTH / 2}
            stroke={tones.mow.color}
            strokeWidth={CUT_LINE_WIDTH}
            strokeDasharray="7 5"
          />
        </Svg>
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    height: DRAWING_HEIGHT,
    overflow: 'hidden',
    borderBottomLeftRadius: RADIUS.tile,
    borderBottomRightRadius: RADIUS.tile,
  },
  layer: { position: 'absolute', left: 0, bottom: 0, transformOrigin: 'bottom' },
  clippings: { opacity: CLIPPINGS_OPACITY },
})
