import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular'
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium'
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold'
import Ionicons from '@expo/vector-icons/Ionicons'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect, useState, type ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { restoreSession, type Session } from './src/api/session'
import { SessionProvider } from './src/api/SessionProvider'
import { AppNavigator } from './src/navigation/AppNavigator'
import { LookProvider } from './src/theme/LookProvider'
import { CrashBoundary } from './src/ui/CrashBoundary'

void SplashScreen.preventAutoHideAsync()

export default function App(): ReactNode {
  const [fontsLoaded, fontFailure] = useFonts({
    IBMPlexSans_400Regular,
    IBMPlexSans_500Medium,
    IBMPlexSans_700Bold,
    ...Ionicons.font,
  })
  const [restored, setRestored] = useState<{ session: Session | null }>()
  useEffect(() => void restoreSession().then((session) => setRestored({ session })), [])

  // The splash stays until the stored theme is known, so the first frame has the right colours.
  const ready = restored && (fontsLoaded || !!fontFailure)
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync()
  }, [ready])
  if (!ready) return null

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <LookProvider>
          <SessionProvider restored={restored.session}>
            <CrashBoundary>
              <AppNavigator />
            </CrashBoundary>
          </SessionProvider>
        </LookProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
