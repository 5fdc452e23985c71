// Runs when the web app is built, to draw what a page shows before any script has arrived.
import type { WebPage } from '@classround/core'
import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ComponentType, ReactNode } from 'react'
import { renderToStaticMarkup } from 'react-dom/server'
import { AppRegistry } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { SessionProvider } from '../src/api/SessionProvider'
import { ComingScreen } from '../src/navigation/ComingScreen'
import { CodeEntryScreen } from '../src/screens/visitor/CodeEntryScreen'
import { WelcomeScreen } from '../src/screens/visitor/WelcomeScreen'
import { FixedLook } from '../src/theme/LookProvider'
import { LOOK_RULES, VARIABLE_LOOK } from './variableLook'

const SCREENS = {
  index: WelcomeScreen,
  code: CodeEntryScreen,
  student: ComingScreen,
  teacher: ComingScreen,
}

const UNMEASURED = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
}

// Without a script nothing can fill the code's cells, so the field over them shows what is typed.
const FIRST_RULES = `
  #first { position: absolute; inset: 0; display: flex }
  [data-signed-in] #first[data-signs-in] { display: none }
  #first > a { display: none }
  [data-cut-off] #first > a {
    display: block; position: absolute; inset: auto 0 0; z-index: 1; padding: 28px 14px; text-align: center;
    font: 700 16px system-ui; background: var(--inks-card-dangerTint); color: var(--inks-card-danger);
  }
  #first [data-pressed] { opacity: 0.6; cursor: progress }
  #first input:not(:placeholder-shown) {
    opacity: 1; outline: 0; border: 2px solid var(--inks-card-accent); border-radius: 10px;
    background: var(--inks-card-field); color: var(--inks-card-text);
    font-size: 21px; font-weight: 700; letter-spacing: 0.5em; text-align: center; text-transform: uppercase;
  }`

/** What react-native-web adds to React Native's registry. */
interface WebRegistry {
  getApplication(name: string): { element: ReactNode; getStyleElement(): ReactNode }
}

const Stack = createNativeStackNavigator()

export function drawFirstScreen(page: WebPage): { styles: string; screen: string } {
  const FirstScreen = (): ReactNode => (
    <SafeAreaProvider initialMetrics={UNMEASURED}>
      <FixedLook look={VARIABLE_LOOK}>
        <SessionProvider restored={null}>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name={page} component={SCREENS[page] as ComponentType} />
            </Stack.Navigator>
          </NavigationContainer>
        </SessionProvider>
      </FixedLook>
    </SafeAreaProvider>
  )
  AppRegistry.registerComponent(page, () => FirstScreen)
  const { element, getStyleElement } = (AppRegistry as unknown as WebRegistry).getApplication(page)
  const signsIn = SCREENS[page] === ComingScreen ? undefined : ''
  return {
    screen: renderToStaticMarkup(
      <div id="first" data-signs-in={signsIn}>
        {element}
        <a href="">This could not be loaded. Check your connection, and tap to try again.</a>
      </div>,
    ),
    styles: `${renderToStaticMarkup(getStyleElement())}<style>${LOOK_RULES}${FIRST_RULES}</style>`,
  }
}
