import type { ReactNode, Ref } from 'react'
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)

const PRESSED_SCALE = 0.97
const SPRING_CONFIG = { damping: 18, stiffness: 320, mass: 0.6 }

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'children'> {
  accessibilityLabel: string
  style?: StyleProp<ViewStyle>
  children: ReactNode
  ref?: Ref<View>
}

/** A button that shrinks while pressed. Reanimated skips the spring under Reduce Motion. */
export function PressableScale({ style, ...props }: PressableScaleProps): ReactNode {
  const scale = useSharedValue(1)
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      style={[style, animatedStyle]}
      {...props}
    />
  )
}
