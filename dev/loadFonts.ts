import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold'
import { loadAsync } from 'expo-font'

/** Loads the fonts that the `expo-font` plugin in app.json embeds in a phone build. */
export function loadFonts(): Promise<void> {
  // `loadAsync` registers every font as weight 400, which the browser would embolden in SVG text.
  document.documentElement.style.fontSynthesis = 'none'
  return loadAsync({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
    Poppins_600SemiBold,
  })
}
