import type { ReactNode, Ref } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import type { Colors, ToneName } from '@/constants/colors'
import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/constants/theme'
import { useTheme } from '@/hooks/useTheme'

export type TextVariant = keyof typeof TYPOGRAPHY

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: keyof Colors
  /** Overrides `color` with the tone's foreground. */
  tone?: ToneName
  align?: 'left' | 'center' | 'right'
  /** Equal-width digits, for columns and live figures. */
  isTabular?: boolean
  ref?: Ref<NativeText>
}

/** Text that is already large grows less, so that a figure stays on one line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.4,
  sheetTitle: 1.6,
  section: 1.75,
  figureLarge: 1.25,
  figureMedium: 1.4,
  figure: 1.6,
  tabLabel: 1.15,
}

export function Text({
  variant = 'body',
  color = 'text',
  tone,
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, tones } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: tone ? tones[tone].color : colors[color], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  )
}
