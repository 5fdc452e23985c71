import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import {
  useEffect,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react'
import { Platform } from 'react-native'
import { useOpenedCard } from '../accounts/openedCard'
import { useSession } from '../api/SessionProvider'
import { useMismatch } from '../api/useMismatch'
import { useAppearance } from '../theme/LookProvider'
import { SheetHost } from '../ui/Sheets'
import { ToastHost } from '../ui/Toasts'
import type { RouteName, Routes } from './routes'
import { SCREENS } from './screenTable'
import { Upgrade } from './Upgrade'
import { homeOf, SIGN_IN_SCREEN, webAddresses } from './webAddresses'

const Stack = createNativeStackNavigator<Routes>()

const withUpgrade = ({ children }: { children: ReactNode }): ReactElement => (
  <>
    {children}
    <Upgrade />
  </>
)

/** An address opens with its whole way back, but those screens need not be drawn yet. */
function OnceSeen({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused()
  const [seen, setSeen] = useState(focused || Platform.OS !== 'web')
  if (focused && !seen) setSeen(true)
  return seen && children
}

/** The one stack. It starts afresh whenever someone signs in or out. */
export function AppNavigator(): ReactNode {
  const { server, session, generation, expired } = useSession()
  const { look, reducedMotion } = useAppearance()
  const audience = useMismatch()
    ? 'mismatched'
    : (session?.role ?? (server ? 'visitor' : 'serverless'))
  const linking = useMemo(() => webAddresses(audience, server), [audience, server])
  const firstScreens = [homeOf(audience), expired && SIGN_IN_SCREEN[expired.role]]
  const navigation = useNavigationContainerRef()
  const [ready, setReady] = useState(false)
  const card = useOpenedCard()
  useEffect(() => {
    if (card && ready) navigation.navigate('Join')
  }, [card, ready, navigation])
  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setReady(true)}
      linking={linking}
      // Only the app's first start follows the browser's address.
      initialState={
        generation > 0
          ? { routes: firstScreens.flatMap((name) => (name ? { name } : [])) }
          : undefined
      }
      theme={{
        ...DefaultTheme,
        dark: look.dark,
        colors: { ...DefaultTheme.colors, background: look.ground[0] },
      }}
      // Titles hold classmates' names, which must not reach a shared browser's history.
      documentTitle={{
        formatter: (options) =>
          audience === 'teacher' && options?.title ? `${options.title} · Classround` : 'Classround',
      }}
    >
      <ToastHost>
        <SheetHost>
          <Stack.Navigator
            key={audience}
            layout={withUpgrade}
            screenLayout={({ children }) => <OnceSeen>{children}</OnceSeen>}
            screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'default' }}
          >
            {Object.entries(SCREENS[audience]).map(([name, [, screen]]) => (
              <Stack.Screen
                key={name}
                name={name as RouteName}
                component={screen as ComponentType}
              />
            ))}
          </Stack.Navigator>
        </SheetHost>
      </ToastHost>
    </NavigationContainer>
  )
}
