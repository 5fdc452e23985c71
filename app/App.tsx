import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect, useState, type ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { openCard } from './src/accounts/openedCard'
import { restoreSession, type Session } from './src/api/session'
import { watchOpenedLinks } from './src/device/openedLinks'
import { Root } from './src/Root'
import { FONT_FILES } from './src/theme/fontFiles'

void SplashScreen.preventAutoHideAsync()

export default function App(): ReactNode {
  const [fontsLoaded, fontFailure] = useFonts(FONT_FILES)
  const [restored, setRestored] = useState<{ session: Session | null }>()
  useEffect(() => void restoreSession().then((session) => setRestored({ session })), [])
  useEffect(() => watchOpenedLinks(openCard), [])

  // The splash stays until the stored theme is known, so the first frame has the right colours.
  const ready = restored && (fontsLoaded || !!fontFailure)
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync()
  }, [ready])
  if (!ready) return null

  return (
    <GestureHandlerRootView>
      <KeyboardProvider preload={false}>
        <Root session={restored.session} />
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
