/** A foreground colour with the tint that it is legible on. */
export interface Tone {
  color: string
  tint: string
}

export type ToneName = 'fertilizer' | 'mow' | 'herbicide' | 'pgr' | 'other' | 'warning' | 'danger'

/** The summary card and the FAB look the same in both themes. */
export const BRAND_COLORS = {
  gradient: ['#0C3A24', '#17663A', '#1D6E36'],
  stripe: 'rgba(255, 255, 255, 0.04)',
  track: 'rgba(255, 255, 255, 0.18)',
  lime: '#AEEA00',
  onLime: '#0C3A24',
  overGoal: '#FFC857',
  grass: ['#2A8A3E', '#4FAE3C', '#8FD132'],
} as const

const ON_BRAND_COLORS = { onBrand: '#FFFFFF', onBrandSecondary: '#E6F3E6', highlight: '#D4FF4D' }

export const LIGHT_COLORS = {
  ...ON_BRAND_COLORS,
  background: '#F6F9F4',
  surface: '#FFFFFF',
  surfaceMuted: '#ECF2EA',
  /** The selected segment, which sits on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  text: '#14201A',
  textSecondary: '#55655C',
  border: '#E1E9DF',
  /** Outlines and chart lines that need 3:1 contrast. */
  borderStrong: '#85948A',
  primary: '#2E7D32',
  onPrimary: '#FFFFFF',
  warning: '#8A5A00',
  warningFill: '#E59400',
  danger: '#C12626',
  inverseSurface: '#14201A',
  onInverseSurface: '#FFFFFF',
  inverseAction: '#AEEA00',
  backdrop: '#08100B',
}

export type Colors = typeof LIGHT_COLORS

export const DARK_COLORS: Colors = {
  ...ON_BRAND_COLORS,
  background: '#0C130F',
  surface: '#17211B',
  surfaceMuted: '#222E26',
  surfaceRaised: '#36463B',
  text: '#EDF3EE',
  textSecondary: '#A3B3A8',
  border: '#2A382F',
  borderStrong: '#76877B',
  primary: '#86D673',
  onPrimary: '#0C2410',
  warning: '#F7C65C',
  warningFill: '#F2B233',
  danger: '#FF918A',
  inverseSurface: '#EDF3EE',
  onInverseSurface: '#14201A',
  inverseAction: '#25702A',
  backdrop: '#000000',
}

export const LIGHT_TONES: Record<ToneName, Tone> = {
  fertilizer: { color: '#25702A', tint: '#E4F4E3' },
  mow: { color: '#0F766E', tint: '#DFF3F0' },
  herbicide: { color: '#A8481A', tint: '#FCEBDF' },
  pgr: { color: '#6544BD', tint: '#EEE9FB' },
  other: { color: LIGHT_COLORS.textSecondary, tint: LIGHT_COLORS.surfaceMuted },
  warning: { color: LIGHT_COLORS.warning, tint: '#FFF3D6' },
  danger: { color: LIGHT_COLORS.danger, tint: '#FDEAEA' },
}

export const DARK_TONES: Record<ToneName, Tone> = {
  fertilizer: { color: '#86D673', tint: '#1D3520' },
  mow: { color: '#5ED6C6', tint: '#14332F' },
  herbicide: { color: '#F5A673', tint: '#3B2617' },
  pgr: { color: '#BBA6F7', tint: '#2B2444' },
  other: { color: DARK_COLORS.textSecondary, tint: DARK_COLORS.surfaceMuted },
  warning: { color: DARK_COLORS.warning, tint: '#372C10' },
  danger: { color: DARK_COLORS.danger, tint: '#3E1C1B' },
}
