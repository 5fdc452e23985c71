import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular'
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium'
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold'
import Ionicons from '@expo/vector-icons/Ionicons'
import { FACES } from './measures'

// The web build cuts these down to what is in use, and leaves this module out.

export const FONT_FILES = {
  [FACES.regular]: IBMPlexSans_400Regular,
  [FACES.medium]: IBMPlexSans_500Medium,
  [FACES.bold]: IBMPlexSans_700Bold,
  ...Ionicons.font,
}

export const GLYPHS = Ionicons.glyphMap as Record<keyof typeof Ionicons.glyphMap, number>
