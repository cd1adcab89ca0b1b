import {
  DARK_COLORS,
  DARK_TONES,
  LIGHT_COLORS,
  LIGHT_TONES,
  type Colors,
  type Tone,
  type ToneName,
} from './colors'
import { FONTS } from './fonts'

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const

export const RADIUS = {
  tile: 13,
  field: 16,
  button: 18,
  card: 24,
  summaryCard: 28,
  full: 999,
} as const

export const MIN_TOUCH_SIZE = 44

/** The largest factor by which the system's text size setting enlarges text. */
export const MAX_FONT_SCALE = 2
/** A header does not scroll away, so its text grows less. */
export const MAX_HEADER_FONT_SCALE = 1.4

/** Content is a centred column of this width on tablets. */
export const MAX_CONTENT_WIDTH = 600

export const TYPOGRAPHY = {
  title: { fontFamily: FONTS.heading, fontSize: 28, lineHeight: 36, letterSpacing: -0.4 },
  sheetTitle: { fontFamily: FONTS.heading, fontSize: 21, lineHeight: 28, letterSpacing: -0.2 },
  section: { fontFamily: FONTS.heading, fontSize: 18, lineHeight: 25 },
  figureLarge: { fontFamily: FONTS.bold, fontSize: 46, lineHeight: 54, letterSpacing: -1.4 },
  figureMedium: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.9 },
  figure: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  control: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
} as const

export interface Theme {
  colorScheme: 'light' | 'dark'
  colors: Colors
  tones: Record<ToneName, Tone>
  /** Values for the `boxShadow` style. */
  shadows: { card: string; control: string; floating: string }
}

export const LIGHT_THEME: Theme = {
  colorScheme: 'light',
  colors: LIGHT_COLORS,
  tones: LIGHT_TONES,
  shadows: {
    card: '0 4px 16px rgba(20, 48, 28, 0.05)',
    control: '0 1px 4px rgba(20, 48, 28, 0.12)',
    floating: '0 8px 20px rgba(12, 58, 36, 0.18)',
  },
}

export const DARK_THEME: Theme = {
  colorScheme: 'dark',
  colors: DARK_COLORS,
  tones: DARK_TONES,
  shadows: {
    card: '0 4px 16px rgba(0, 0, 0, 0.15)',
    control: '0 1px 4px rgba(0, 0, 0, 0.3)',
    floating: '0 8px 20px rgba(0, 0, 0, 0.45)',
  },
}
