import { Platform } from 'react-native'

const FILE_NAMES = {
  heading: 'Poppins_600SemiBold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
}

const POSTSCRIPT_NAMES: typeof FILE_NAMES = {
  heading: 'Poppins-SemiBold',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
}

/** app.json embeds these fonts. iOS finds one by its PostScript name, Android by its file name. */
export const FONTS = Platform.OS === 'ios' ? POSTSCRIPT_NAMES : FILE_NAMES

/** SVG text on iOS replaces `fontFamily` with the font of its family that matches `fontWeight`. */
export const SVG_FONTS = {
  medium: { fontFamily: FONTS.medium, fontWeight: '500' },
  semiBold: { fontFamily: FONTS.semiBold, fontWeight: '600' },
} as const
