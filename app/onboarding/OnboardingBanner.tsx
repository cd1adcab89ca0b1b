import { useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Svg, { Path } from 'react-native-svg'

import { Grass } from '@/components/Grass'
import { Column, Row } from '@/components/ui/Layout'
import { StripedBackground } from '@/components/ui/StripedBackground'
import { Text } from '@/components/ui/Text'
import { BRAND_COLORS } from '@/constants/colors'
import { LOGO_PATH, LOGO_SIZE } from '@/constants/logo'
import { SPACING } from '@/constants/theme'
import { useContentInsets } from '@/hooks/useContentInsets'

const GRASS_HEIGHT = 76

const GRASS_LAYERS = [
  { color: BRAND_COLORS.grass[0], minHeight: 40, maxHeight: 74, spacing: 9, seed: 3 },
  { color: BRAND_COLORS.grass[1], minHeight: 28, maxHeight: 56, spacing: 8, seed: 17 },
  { color: BRAND_COLORS.lime, minHeight: 16, maxHeight: 40, spacing: 6, seed: 42 },
]

export function OnboardingBanner(): ReactNode {
  const { width } = useWindowDimensions()
  const { top } = useSafeAreaInsets()
  const { horizontal } = useContentInsets()
  const isFocused = useIsFocused()

  return (
    <View
      style={{
        marginHorizontal: -horizontal,
        paddingTop: top + SPACING.lg,
        backgroundColor: BRAND_COLORS.gradient[1],
      }}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={styles.overscroll} />
      <StripedBackground />
      <Column gap="xs" style={{ paddingHorizontal: horizontal + SPACING.xs }}>
        <Row gap="sm" style={styles.brand}>
          <Svg aria-hidden width={26} height={26} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
            <Path d={LOGO_PATH} fill={BRAND_COLORS.lime} />
          </Svg>
          <Text variant="section" color="onBrand">
            Sward
          </Text>
        </Row>
        <Text role="heading" variant="title" color="onBrand">
          Add your first lawn
        </Text>
        <Text color="onBrandSecondary" style={styles.tagline}>
          Its size turns every bag and bottle into a rate you can trust.
        </Text>
      </Column>
      <View aria-hidden style={styles.grass}>
        <Grass layers={GRASS_LAYERS} width={width} height={GRASS_HEIGHT} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  // Fills the gap that iOS opens above the content when it is pulled down.
  overscroll: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    height: 1000,
    backgroundColor: BRAND_COLORS.gradient[0],
  },
  brand: { marginBottom: SPACING.lg },
  tagline: { maxWidth: 290 },
  grass: { marginTop: SPACING.lg },
})
